import type { ReactNode } from 'react';
import { EverydayNotices } from '@/features/everyday/everyday-notices';
import { NextAlarmRow } from '@/features/everyday/next-alarm-row';
import { HomeScreen } from '@/features/home/home-screen';
import { HomeWarnings, ReadinessRows } from '@/features/warnings/home-warnings';

export default function Home(): ReactNode {
  return (
    <HomeScreen
      notices={
        <>
          <HomeWarnings />
          <EverydayNotices />
        </>
      }
      rows={
        <>
          <NextAlarmRow />
          <ReadinessRows />
        </>
      }
    />
  );
}
