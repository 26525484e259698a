import type { ColorRole } from './palette';

/** A tone such as success or warning: the colours of its text, its icon and their background. */
export const TONES = {
  neutral: { ink: 'muted', icon: 'muted', wash: 'quiet' },
  brand: { ink: 'brandInk', icon: 'brand', wash: 'brandWash' },
  success: { ink: 'success', icon: 'success', wash: 'successWash' },
  danger: { ink: 'danger', icon: 'danger', wash: 'dangerWash' },
  warning: { ink: 'warning', icon: 'warning', wash: 'warningWash' },
  info: { ink: 'info', icon: 'info', wash: 'infoWash' },
  age: { ink: 'alcoholInk', icon: 'alcohol', wash: 'alcoholWash' },
} as const satisfies Record<string, Record<'ink' | 'icon' | 'wash', ColorRole>>;

export type Tone = keyof typeof TONES;
