import { StyleSheet, View } from 'react-native';
import { PAN_STEP, type SurfaceProps } from './surface-props';

const MOVES = [
  { name: 'north', label: 'Move north', right: 0, down: -PAN_STEP },
  { name: 'south', label: 'Move south', right: 0, down: PAN_STEP },
  { name: 'west', label: 'Move west', right: -PAN_STEP, down: 0 },
  { name: 'east', label: 'Move east', right: PAN_STEP, down: 0 },
];

/** A screen reader moves the map by named actions. */
export function Surface({ still, onPan, children }: SurfaceProps) {
  return (
    <View style={StyleSheet.absoluteFill}>
      <View
        style={StyleSheet.absoluteFill}
        accessible={!still}
        aria-label="Map"
        accessibilityActions={MOVES.map(({ name, label }) => ({ name, label }))}
        onAccessibilityAction={({ nativeEvent }) => {
          const move = MOVES.find(({ name }) => name === nativeEvent.actionName);
          if (move) onPan(move.right, move.down);
        }}
      />
      {children}
    </View>
  );
}
