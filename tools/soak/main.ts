// npm run soak [-- --mornings N --seed N | --replay FILE]
import { fork } from 'node:child_process';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';
import { main } from '../commands/run';
import { live } from './live';
import { ALL_ZONES } from './lives';
import { search, type Finding } from './search';

const LIVES_PER_BATCH = 20;
const FAILURE_FILE = '.cache/failed-life.json';

const { values } = parseArgs({
  options: {
    mornings: { type: 'string', default: '1000000' },
    seed: { type: 'string', default: '1' },
    replay: { type: 'string' },
    'no-shrink': { type: 'boolean' },
  },
});

/** Each batch begins its lives in the next zone, so a run goes through them all in turn. */
function runBatch(batch: number): Promise<Finding> {
  const zone = ALL_ZONES[batch % ALL_ZONES.length] ?? 'UTC';
  return search(Number(values.seed) * 100_003 + batch, LIVES_PER_BATCH, [zone], !values['no-shrink']);
}

async function soak(wanted: number): Promise<void> {
  const started = performance.now();
  const total = { batches: 0, lives: 0, mornings: 0 };
  let failure: Finding['failure'];
  const work = async (): Promise<void> => {
    const worker = fork(__filename, process.argv.slice(2));
    while (total.mornings < wanted && failure === undefined) {
      const found = await new Promise<Finding>((resolve, reject) => {
        worker
          .removeAllListeners()
          .once('message', resolve)
          .once('exit', () => reject(new Error('A worker died.')));
        worker.send(total.batches++);
      });
      total.lives += found.lives;
      total.mornings += found.mornings;
      failure ??= found.failure;
    }
    worker.removeAllListeners().kill();
  };
  await Promise.all(Array.from({ length: availableParallelism() }, work));
  if (failure !== undefined) {
    mkdirSync('.cache', { recursive: true });
    writeFileSync(FAILURE_FILE, JSON.stringify(failure.life));
    throw new Error(
      `${failure.message}\n${JSON.stringify(failure.life)}\nReplay it: npm run soak -- --replay ${FAILURE_FILE}`,
    );
  }
  const zones = Math.min(total.batches, ALL_ZONES.length);
  const seconds = Math.round((performance.now() - started) / 1000);
  console.log(
    `${total.mornings} mornings in ${total.lives} lives, begun in ${zones} of ${ALL_ZONES.length} zones, in ${seconds} s: every promise held.`,
  );
}

main(async () => {
  if (process.send) process.on('message', async (batch: number) => process.send?.(await runBatch(batch)));
  else if (values.replay)
    console.log(
      `${await live(JSON.parse(readFileSync(values.replay, 'utf8')))} mornings: every promise held.`,
    );
  else if (/^\d+ \d+$/.test(`${values.mornings} ${values.seed}`)) await soak(Number(values.mornings));
  else throw new Error('--mornings and --seed take whole numbers.');
});
