import { en } from './en';
import type { Translation } from './types';

export const de: Translation = en;
