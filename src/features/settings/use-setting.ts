import type { Settings } from '@/domain/settings';
import { act, useApp } from '@/engine/app';

interface Binding<Value> {
  readonly value: Value;
  readonly disabled: boolean;
  readonly onChange: (value: Value) => void;
}

/** Gives the props that tie a control to one setting, which saves as it changes. */
export function useSetting(): <Name extends keyof Settings>(name: Name) => Binding<Settings[Name]> {
  const { settings, open } = useApp().state;
  return (name) => ({
    value: settings[name],
    disabled: open !== null,
    onChange: (value) => act({ type: 'settings', change: { [name]: value } }),
  });
}
