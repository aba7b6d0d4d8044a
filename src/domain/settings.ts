export const TASK_TYPES = ['hold', 'math', 'barcode'] as const;
export const MATH_DIFFICULTIES = ['easy', 'medium', 'hard'] as const;
/** From gentle to harsh. */
export const SOUND_IDS = ['dawn', 'chimes', 'pulse', 'klaxon'] as const;
export const SNOOZE_LENGTHS = [5, 10] as const;
export const MIN_VOLUMES = [0, 25, 50, 75, 100] as const;

export type TaskType = (typeof TASK_TYPES)[number];
export type MathDifficulty = (typeof MATH_DIFFICULTIES)[number];
export type SoundId = (typeof SOUND_IDS)[number];

export interface Range {
  readonly min: number;
  readonly max: number;
}

export const SETTING_RANGES = {
  holdSeconds: { min: 5, max: 30 },
  mathCount: { min: 1, max: 5 },
  maxSnoozes: { min: 0, max: 3 },
  confirmDelayMin: { min: 5, max: 15 },
} as const satisfies Record<string, Range>;

export interface SoundSettings {
  readonly soundId: SoundId;
  readonly vibrate: boolean;
  readonly rampUp: boolean;
  /** Each ring only vibrates at first, to spare someone else in the bed. */
  readonly vibrateFirst: boolean;
  /** The phone's alarm volume is raised to this for a ring. 0 leaves it alone. */
  readonly minVolumePct: (typeof MIN_VOLUMES)[number];
}

export interface Settings extends SoundSettings {
  readonly taskType: TaskType;
  readonly holdSeconds: number;
  readonly mathDifficulty: MathDifficulty;
  readonly mathCount: number;
  readonly barcodeId: string | null;
  readonly snoozeMin: (typeof SNOOZE_LENGTHS)[number];
  readonly maxSnoozes: number;
  readonly confirmEnabled: boolean;
  readonly confirmDelayMin: number;
}

export const DEFAULT_SETTINGS: Settings = {
  taskType: 'hold',
  holdSeconds: 10,
  mathDifficulty: 'medium',
  mathCount: 3,
  barcodeId: null,
  soundId: 'chimes',
  vibrate: true,
  rampUp: true,
  vibrateFirst: false,
  minVolumePct: 0,
  snoozeMin: 5,
  maxSnoozes: 2,
  confirmEnabled: false,
  confirmDelayMin: 5,
};

export function isWithin(value: number, { min, max }: Range): boolean {
  return Number.isInteger(value) && value >= min && value <= max;
}

export function areValidSettings(settings: Settings): boolean {
  const ranged = Object.keys(SETTING_RANGES) as (keyof typeof SETTING_RANGES)[];
  return (
    ranged.every((name) => isWithin(settings[name], SETTING_RANGES[name])) &&
    SNOOZE_LENGTHS.includes(settings.snoozeMin)
  );
}
