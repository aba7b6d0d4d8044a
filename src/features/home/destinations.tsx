import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { t } from '@/i18n';
import { Line } from '@/ui/box';
import { Icon } from '@/ui/icon';
import { Tap } from '@/ui/tap';
import { Text } from '@/ui/text';

const DESTINATIONS = [
  ['/plan', 'steps', 'plan.title'],
  ['/progress', 'chart', 'progress.title'],
  ['/settings', 'sliders', 'settings.title'],
] as const;

export const Destinations = memo(function Destinations(): ReactNode {
  return (
    <Line gap="xs" wrap role="navigation">
      {DESTINATIONS.map(([path, icon, label]) => (
        <Tap key={path} label={t(label)} onPress={() => router.navigate(path)} style={styles.destination}>
          <Icon name={icon} colour="primary" />
          <Text variant="small" centred>
            {t(label)}
          </Text>
        </Tap>
      ))}
    </Line>
  );
});

const styles = StyleSheet.create({
  destination: { flexGrow: 1, minWidth: '30%', maxWidth: '100%', alignItems: 'center', gap: 2 },
});
