import { useState, type ReactNode } from 'react';
import { OUTCOMES } from '@/domain/result';
import { today, type LocalDate } from '@/domain/time';
import { useApp } from '@/engine/app';
import { t } from '@/i18n';
import { formatDate } from '@/i18n/format';
import { Column, Line } from '@/ui/box';
import { DayNumber, Month, monthOf } from '@/ui/month';
import { OutcomeMark } from '@/ui/outcome';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';

export function ResultsCalendar(): ReactNode {
  const app = useApp();
  const [month, setMonth] = useState(monthOf(today(app)));
  const since = app.history.since(month);
  const shown = since.filter(({ date }) => monthOf(date) === month);

  const renderDay = (date: LocalDate): ReactNode => {
    const outcomes = shown.filter((result) => result.date === date).map(({ outcome }) => outcome);
    if (outcomes.length === 0) return <DayNumber aria-hidden date={date} colour="muted" />;
    const label = t('common.pair', {
      first: formatDate(date),
      second: outcomes.map((outcome) => t(`outcome.${outcome}`)).join(' · '),
    });
    return (
      <Column centred gap="none" accessible role="img" aria-label={label}>
        <DayNumber date={date} />
        <Line gap="none">
          {outcomes.map((outcome, index) => (
            <OutcomeMark key={index} outcome={outcome} points={20} />
          ))}
        </Line>
      </Column>
    );
  };

  return (
    <Section title={t('progress.calendar')}>
      <Month
        month={month}
        onMonth={setMonth}
        hasEarlier={since.length < app.history.tally.count}
        hasLater={month < monthOf(today(app))}
        renderDay={renderDay}
      />
      <Line wrap aria-hidden>
        {OUTCOMES.map((outcome) => (
          <Line key={outcome} gap="xs">
            <OutcomeMark outcome={outcome} points={16} />
            <Text variant="small" colour="muted">
              {t(`outcome.${outcome}`)}
            </Text>
          </Line>
        ))}
      </Line>
    </Section>
  );
}
