import { View, type ViewProps } from 'react-native';

/** A CSS animation needs no script, which is busy with whatever is loading. */
export const Pulse = (props: ViewProps) => <View {...props} className="pulse" />;
