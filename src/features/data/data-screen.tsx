import { useState, type ReactNode } from 'react';
import { today } from '@/domain/time';
import { act, useApp } from '@/engine/app';
import { saveBackup } from '@/engine/save-backup';
import { t } from '@/i18n';
import { pickFile, shareFile } from '@/phone/files';
import { readBackup, type Backup } from '@/storage/backup';
import { historyCsv } from '@/storage/history-csv';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { Row, Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { RestoreDialog } from './restore-dialog';

export function DataScreen(): ReactNode {
  const app = useApp();
  const [backup, setBackup] = useState<Backup | null>(null);
  const [notice, setNotice] = useState<{ tone: 'good' | 'bad'; text: string } | null>(null);
  const locked = app.state.open !== null;
  const fail = (text: string): void => setNotice({ tone: 'bad', text });
  const attempt = (job: () => Promise<void>, failure: string) => (): void => {
    setNotice(null);
    job().catch(() => fail(failure));
  };

  const choose = async (): Promise<void> => {
    const file = await pickFile();
    if (file === null) return;
    const read = await readBackup(file);
    if (!('problem' in read)) setBackup(read);
    else fail(read.problem === 'invalid' ? t('data.invalid', read) : t(`data.${read.problem}`));
  };
  const restore = ({ madeOn, ...belongings }: Backup): void => {
    if (act({ type: 'restore', belongings })) setNotice({ tone: 'good', text: t('data.restored') });
    else fail(t('data.notSaved'));
  };
  const exportCsv = (): Promise<void> =>
    shareFile({
      name: `sleep-alarm-history-${today(app)}.csv`,
      mimeType: 'text/csv',
      text: historyCsv(app.history.all()),
    });

  return (
    <Screen title={t('data.title')}>
      <Text colour="muted">{t('data.intro')}</Text>
      {locked && <Notice text={t('common.locked')} />}
      {notice && <Notice {...notice} />}
      <Section>
        <Row
          icon="save"
          label={t('data.backup')}
          hint={t('data.backupHint')}
          onPress={attempt(saveBackup, t('data.shareFailed'))}
        />
        <Row
          icon="load"
          label={t('data.restore')}
          hint={t('data.restoreHint')}
          disabled={locked}
          onPress={attempt(choose, t('data.unreadable'))}
        />
        <Row
          icon="chart"
          label={t('data.csv')}
          hint={t('data.csvHint')}
          onPress={attempt(exportCsv, t('data.shareFailed'))}
        />
      </Section>
      {backup && (
        <RestoreDialog backup={backup} onRestore={() => restore(backup)} onClose={() => setBackup(null)} />
      )}
    </Screen>
  );
}
