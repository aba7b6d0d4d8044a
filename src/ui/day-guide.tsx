import { memo, type ReactNode } from 'react';
import { dayGuide } from '@/domain/everyday';
import type { MinuteOfDay } from '@/domain/time';
import { t } from '@/i18n';
import { formatTime } from '@/i18n/format';
import { layout, Line } from './box';
import { Icon } from './icon';
import { Section } from './section';
import { Text } from './text';

export const DayGuide = memo(function DayGuide({ bedMin }: { readonly bedMin: MinuteOfDay }): ReactNode {
  const { lastCaffeine, dimLights } = dayGuide(bedMin);
  const habits = [
    { icon: 'sun', what: t('guide.daylight'), when: t('guide.afterWaking') },
    { icon: 'coffee', what: t('guide.caffeine'), when: formatTime(lastCaffeine) },
    { icon: 'lamp', what: t('guide.dim'), when: formatTime(dimLights) },
  ] as const;
  return (
    <Section title={t('guide.title')}>
      {habits.map(({ icon, what, when }) => (
        <Line key={icon} accessible>
          <Icon name={icon} colour={icon === 'lamp' ? 'night' : 'dawn'} />
          <Line wrap gap="xs" style={[layout.fill, layout.spread]}>
            <Text style={layout.shrink}>{what}</Text>
            <Text colour="muted" style={layout.shrink}>
              {when}
            </Text>
          </Line>
        </Line>
      ))}
    </Section>
  );
});
