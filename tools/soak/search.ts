import * as fc from 'fast-check';
import { live } from './live';
import { ALL_ZONES, lives, type LifeCase } from './lives';

export interface Finding {
  readonly lives: number;
  readonly mornings: number;
  /** Shrunk as far as it will go. */
  readonly failure?: { readonly message: string; readonly life: LifeCase };
}

export async function search(
  seed: number,
  numRuns: number,
  zones: readonly string[] = ALL_ZONES,
  shrink = true,
): Promise<Finding> {
  let mornings = 0;
  const property = fc.asyncProperty(lives(fc.noBias(fc.constantFrom(...zones))), async (life) => {
    mornings += await live(life);
  });
  const run = await fc.check(property, { seed, numRuns, unbiased: true, endOnFailure: !shrink });
  const failure = run.counterexample && { message: String(run.errorInstance), life: run.counterexample[0] };
  return { lives: run.numRuns, mornings, failure: failure ?? undefined };
}
