import { en } from './en';
import type { Translation } from './types';

export const ar: Translation = en;
