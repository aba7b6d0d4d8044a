import type { ReactNode } from 'react';
import { t } from '@/i18n';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';

export function PrivacyScreen(): ReactNode {
  return (
    <Screen title={t('privacy.title')}>
      <Text variant="strong">{t('privacy.lead')}</Text>
      {(['what', 'where', 'how', 'limit'] as const).map((topic) => (
        <Section key={topic} title={t(`privacy.${topic}Title`)}>
          <Text colour="muted">{t(`privacy.${topic}`)}</Text>
        </Section>
      ))}
    </Screen>
  );
}
