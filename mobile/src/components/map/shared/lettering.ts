/** Text on a map keeps its size when text is enlarged, as street names do, or it would hide the map. */
export const MAP_LETTERING = {
  variant: 'tiny',
  allowFontScaling: false,
  style: { fontSize: 11, lineHeight: 15 },
} as const;
