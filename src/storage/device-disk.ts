import { createMMKV } from 'react-native-mmkv';
import type { Disk } from './disk';

const mmkv = createMMKV({ id: 'sleep' });

export const deviceDisk: Disk = {
  ...mmkv,
  set(key: string, value: string): void {
    // Throws where storage is blocked. mmkv would keep the value in memory and say nothing.
    void window.localStorage.length;
    mmkv.set(key, value);
  },
};
