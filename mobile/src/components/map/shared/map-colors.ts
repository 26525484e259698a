import { useScheme } from '@/theme/use-colors';

const light = {
  land: '#E9EDF3',
  building: '#DDE3EC',
  park: '#CDEBD0',
  water: '#B7D9F8',
  path: '#F6F8FB',
  street: '#FFFFFF',
  major: '#FFFFFF',
  casing: '#D8DFE9',
  streetName: '#55647A',
  parkName: '#166534',
  waterName: '#1E4FAF',
};

const dark: typeof light = {
  land: '#172136',
  building: '#1E2A42',
  park: '#1A3C2F',
  water: '#16365C',
  path: '#27334B',
  street: '#303D56',
  major: '#42506C',
  casing: '#172136',
  streetName: '#C3CDDC',
  parkName: '#86D9A5',
  waterName: '#9CC5F7',
};

export const useMapColors = () => (useScheme() === 'dark' ? dark : light);
