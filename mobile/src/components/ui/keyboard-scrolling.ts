import type { ScrollView } from 'react-native';

/** A phone scrolls by touch, and its screen reader by itself. */
export const keepKeyboardScrollable = (_scroller: ScrollView | null): void => undefined;
