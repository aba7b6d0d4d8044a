import { createMMKV } from 'react-native-mmkv';
import type { Disk } from './disk';

// Left to itself, mmkv answers a failed checksum by discarding the whole file.
export const deviceDisk: Disk = createMMKV({ id: 'sleep', recoveryStrategy: 'recover-on-error' });
