// A browser's gestures need no root, so Sign-in loads without their library.
export { View as GestureRoot } from 'react-native';
