import { View, type ViewProps } from 'react-native';

/** A CSS animation leaves the page's script to whatever is loading. */
export const Pulse = (props: ViewProps) => <View {...props} className="pulse" />;
