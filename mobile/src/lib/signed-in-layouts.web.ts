export const loadSignedInLayouts = () =>
  Promise.all([import('@/app/(app)/_layout'), import('@/app/(app)/(tabs)/_layout')]);
