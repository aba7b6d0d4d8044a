import { writeFileSync } from 'node:fs';
import { SOUND_IDS } from '@/domain/settings';
import { samplesOf, wavOf } from './synth';

for (const id of SOUND_IDS) writeFileSync(`assets/sounds/${id}.wav`, wavOf(samplesOf(id)));
