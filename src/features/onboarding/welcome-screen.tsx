import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { act } from '@/engine/app';
import { t } from '@/i18n';
import { layout, Line } from '@/ui/box';
import { Button } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { Notice } from '@/ui/notice';
import { SkyScreen, Title } from '@/ui/screen';
import { Text } from '@/ui/text';

const PROMISES = [
  ['steps', 'welcome.steps'],
  ['bell', 'welcome.task'],
  ['shield', 'welcome.private'],
] as const;

function accept(): void {
  act({ type: 'acceptNotice' });
  router.navigate('/plan/edit');
}

export function WelcomeScreen(): ReactNode {
  return (
    <SkyScreen tall dawn={0.55} hero={<Title centred>{t('welcome.title')}</Title>}>
      {PROMISES.map(([icon, text]) => (
        <Line key={icon}>
          <Icon name={icon} colour="dawn" />
          <Text style={layout.fill}>{t(text)}</Text>
        </Line>
      ))}
      <Notice text={`${t('app.notMedical')} ${t('welcome.doctor')}`} />
      <Button label={t('welcome.accept')} onPress={accept} />
    </SkyScreen>
  );
}
