import { useState, type ReactNode } from 'react';
import { t } from '@/i18n';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { goBack, Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { TaskScreen } from './task-screen';

export function PracticeScreen(): ReactNode {
  const [done, setDone] = useState(false);
  if (!done)
    return (
      <TaskScreen onDone={() => setDone(true)} corner={<Text colour="muted">{t('task.practice')}</Text>} />
    );
  return (
    <Screen title={t('task.practice')}>
      <Notice tone="good" icon="done" text={t('task.practiceDone')} />
      <Button label={t('common.done')} onPress={goBack} />
      <Button kind="quiet" label={t('task.again')} onPress={() => setDone(false)} />
    </Screen>
  );
}
