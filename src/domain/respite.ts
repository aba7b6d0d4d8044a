import { MINUTE, SECOND } from './time';

const AFTER_PROGRESS = 15 * SECOND;
const PER_RING = 2 * MINUTE;

/** The quiet that working on the task has bought during one ring. */
export interface Respite {
  /** Counting what is granted but still to come. */
  readonly spentMs: number;
  readonly until: number;
}

export const NO_RESPITE: Respite = { spentMs: 0, until: 0 };

/** Gives back what was granted but not used. */
export function endedRespite({ spentMs, until }: Respite, now: number): Respite {
  return { spentMs: spentMs - Math.max(0, until - now), until: now };
}

export function afterProgress(respite: Respite, now: number): Respite {
  const { spentMs } = endedRespite(respite, now);
  const granted = Math.min(AFTER_PROGRESS, PER_RING - spentMs);
  return { spentMs: spentMs + granted, until: now + granted };
}
