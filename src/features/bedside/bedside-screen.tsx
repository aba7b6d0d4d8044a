import { use, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { wallTimeAt } from '@/domain/time';
import { useApp } from '@/engine/app';
import { t } from '@/i18n';
import { formatWhen } from '@/i18n/format';
import { phone } from '@/phone';
import { BigTime } from '@/ui/big';
import { Column, Line } from '@/ui/box';
import { Covered, goBack, Title } from '@/ui/screen';
import { Tap } from '@/ui/tap';
import { Text } from '@/ui/text';
import { BEDSIDE, size, space } from '@/ui/theme';
import { useKeepAwake, usePreview } from '@/ui/use-phone';

function DimButton({ label, onPress }: { readonly label: string; readonly onPress: () => void }): ReactNode {
  return (
    <Tap label={label} onPress={onPress} style={styles.button}>
      <Text centred style={styles.dim}>
        {label}
      </Text>
    </Tap>
  );
}

export function BedsideScreen(): ReactNode {
  const app = useApp();
  const { next, checks, alarmSet } = app;
  const [playing, setPlaying] = usePreview(app.state.settings.soundId);
  useKeepAwake();
  if (use(Covered)) return null;
  const failing = checks.filter(({ state }) => state !== 'ok').map(({ id }) => id);
  const lines = [
    next === null ? t('home.notSet') : t('bedside.alarm', { when: formatWhen(next.target, app) }),
    alarmSet && t('bedside.armed'),
    failing.includes('wakeLock') && t('bedside.mayLock'),
  ].filter((line) => line !== false);
  return (
    <ScrollView role="main" style={styles.night} contentContainerStyle={styles.page}>
      <Column centred gap="s" style={styles.face}>
        <Title variant="small" centred style={styles.dim}>
          {t('bedside.title')}
        </Title>
        <BigTime minute={wallTimeAt(app.now, app.zone).minute} points={84} color={BEDSIDE.text} />
        {lines.map((line, index) => (
          <Text key={line} variant={index === 0 ? 'body' : 'small'} centred style={styles.dim}>
            {line}
          </Text>
        ))}
        {failing.includes('sound') && (
          <DimButton label={t('bedside.arm')} onPress={() => void phone.fix('sound')} />
        )}
      </Column>
      <Line wrap centred>
        <DimButton
          label={t(playing ? 'settings.stopPreview' : 'bedside.testSound')}
          onPress={() => setPlaying(!playing)}
        />
        <DimButton label={t('bedside.exit')} onPress={goBack} />
      </Line>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  night: { backgroundColor: BEDSIDE.ground },
  page: { flexGrow: 1, padding: space.page, paddingVertical: space.huge },
  face: { flexGrow: 1, justifyContent: 'center' },
  dim: { color: BEDSIDE.text },
  button: {
    minHeight: size.button,
    maxWidth: '100%',
    paddingHorizontal: space.page,
    borderRadius: 26,
    borderWidth: 1,
    borderColor: BEDSIDE.line,
  },
});
