import { en } from './en';
import type { Translation } from './types';

export const es: Translation = en;
