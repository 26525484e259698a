import { useWindowDimensions } from 'react-native';

const USUAL_PHONE_WIDTH = 360;

/** On the smallest phones, a control that shares a line has room for its icon or its words. */
export const useNarrow = () => useWindowDimensions().width < USUAL_PHONE_WIDTH;
