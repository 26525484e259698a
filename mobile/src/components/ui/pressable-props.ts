import type { Ref } from 'react';
import type { PressableProps as NativeProps, StyleProp, View, ViewStyle } from 'react-native';

export interface PressableProps extends Omit<NativeProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
  /** Shared by controls that replace each other and mean the same, so that quick taps carry on. */
  tapId?: string;
}
