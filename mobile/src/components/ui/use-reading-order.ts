import type { RefObject } from 'react';
import type { View } from 'react-native';

/** A phone's screen reader goes by where rows are on the screen. */
export const useReadingOrder: (cell: RefObject<View | null>, index: number) => void = () =>
  undefined;
