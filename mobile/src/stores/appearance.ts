import { z } from 'zod';
import { persistedStore } from './persisted';

export const APPEARANCES = ['system', 'light', 'dark'] as const;
type AppearanceChoice = (typeof APPEARANCES)[number];

export const useAppearance = persistedStore({
  name: 'appearance',
  keptFor: 'device',
  schema: z.object({ choice: z.enum(APPEARANCES) }),
  initial: { choice: 'system' },
});

export const chooseAppearance = (choice: AppearanceChoice) => useAppearance.setState({ choice });
