import type { NavigationState } from 'expo-router/react-navigation';
import type { ReactNode } from 'react';

/** What a navigator hands to its `layout`. */
export interface NavigatorViewProps {
  state: NavigationState;
  descriptors: Record<string, { render: () => ReactNode }>;
  /** The navigator's own view of its pages. */
  children: ReactNode;
}

/** On a phone the navigator's own view is a native one, with its gestures and transitions. */
export function NavigatorView({ children }: NavigatorViewProps) {
  return children;
}
