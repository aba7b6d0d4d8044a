import { useState, type ReactNode } from 'react';
import { useApp } from '@/engine/app';
import { t } from '@/i18n';
import { Row } from '@/ui/section';
import { lazy } from '../lazy';

const NextAlarmDialog = lazy('NextAlarmDialog');

export function NextAlarmRow(): ReactNode {
  const { next, state } = useApp();
  const [open, setOpen] = useState(false);
  if (next === null || state.open !== null || state.plan?.pause !== null) return null;
  return (
    <>
      <Row icon="calendar" label={t('everyday.change')} onPress={() => setOpen(true)} />
      {open && <NextAlarmDialog next={next} onClose={() => setOpen(false)} />}
    </>
  );
}
