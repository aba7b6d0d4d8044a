import { useRef } from 'react';
import { afterProgress, endedRespite, NO_RESPITE, type Respite } from '@/domain/respite';
import type { Instant } from '@/domain/time';
import { phone } from '@/phone';

/** Lowers the sound while the sleeper works. `ring` is when the present one began, and each has its own allowance. */
export function useRespite(ring: Instant | null): { work: () => void; stop: () => void } {
  const latest = useRef({ ring, respite: NO_RESPITE });
  const apply = (change: (respite: Respite, now: number) => Respite): void => {
    if (ring === null) return;
    const now = performance.now();
    const respite = change(latest.current.ring === ring ? latest.current.respite : NO_RESPITE, now);
    latest.current = { ring, respite };
    phone.soften(Math.round(respite.until - now));
  };
  return { work: () => apply(afterProgress), stop: () => apply(endedRespite) };
}
