import type { ReactNode } from 'react';
import { reasonOf, type Outcome, type Result } from '@/domain/result';
import { t } from '@/i18n';
import { formatDuration } from '@/i18n/format';
import { Icon, type IconName } from './icon';
import type { Colour } from './theme';

export const OUTCOME_LOOKS: Record<Outcome, { readonly name: IconName; readonly colour: Colour }> = {
  success: { name: 'done', colour: 'good' },
  late: { name: 'clock', colour: 'warn' },
  missed: { name: 'dash', colour: 'muted' },
  confirm_failed: { name: 'question', colour: 'muted' },
};

export function OutcomeMark({
  outcome,
  points,
}: {
  readonly outcome: Outcome;
  readonly points?: number;
}): ReactNode {
  return <Icon {...OUTCOME_LOOKS[outcome]} points={points} />;
}

export function reasonText(result: Result): string {
  const reason = reasonOf(result);
  switch (reason.kind) {
    case 'alreadyUp':
      return t('reason.alreadyUp', { duration: formatDuration(reason.minutesEarly) });
    case 'afterRing':
    case 'rangLate':
      return reason.minutes === 0
        ? t('reason.atOnce')
        : t(`reason.${reason.kind}`, { duration: formatDuration(reason.minutes) });
    default:
      return t(`reason.${reason.kind}`);
  }
}
