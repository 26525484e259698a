/** Lays `amount` of one #RRGGBB colour over another. The result is opaque, so contrast holds. */
export function mix(color: string, ground: string, amount: number): string {
  const channel = (hex: string, at: number) => parseInt(hex.slice(at, at + 2), 16);
  const blended = [1, 3, 5].map((at) =>
    Math.round(channel(color, at) * amount + channel(ground, at) * (1 - amount)),
  );
  return `#${blended.map((value) => value.toString(16).padStart(2, '0')).join('')}`;
}

const light = {
  page: '#F1F5F9',
  card: '#FFFFFF',
  quiet: '#F1F5F9',
  track: '#E3E9F1',
  trackInk: '#4B5A70',
  outline: '#E1E7EF',
  divider: '#F1F5F9',
  control: '#8492A6',
  ink: '#0F1729',
  muted: '#5B6B82',
  brand: '#F97015',
  brandLight: '#FDB155',
  brandInk: '#C2410C',
  onBrand: '#0F1729',
  success: '#15803D',
  danger: '#C81E1E',
  warning: '#A14A06',
  info: '#2563EB',
  star: '#F59E0B',
  food: '#F97015',
  medicine: '#3C83F6',
  grocery: '#21C45D',
  alcohol: '#7C3BED',
  alcoholInk: '#7C3BED',
  onAlcohol: '#FFFFFF',
  white: '#FFFFFF',
  dangerFill: '#C81E1E',
  toast: '#232323',
  scrim: '#0F172980',
};

const dark: typeof light = {
  ...light,
  page: '#0F1729',
  card: '#1D283A',
  quiet: '#384252',
  track: '#384252',
  trackInk: '#B4C0D1',
  outline: '#384252',
  divider: '#2A3546',
  ink: '#F8FAFC',
  muted: '#A9B6C9',
  brandInk: '#FC9843',
  success: '#4ADE80',
  danger: '#F87171',
  warning: '#FBBF24',
  info: '#61A6FA',
  medicine: '#61A6FA',
  grocery: '#4ADE80',
  alcohol: '#9B6AF1',
  alcoholInk: '#C4A7FA',
  onAlcohol: '#0F1729',
  toast: '#384252',
  scrim: '#00000099',
};

function withWashes(base: typeof light) {
  const wash = (color: string, amount = 0.1) => mix(color, base.card, amount);
  return {
    ...base,
    brandWash: wash(base.brand, 0.12),
    brandTint: wash(base.brand, 0.04),
    successWash: wash(base.grocery),
    dangerWash: wash(base.danger, 0.08),
    warningWash: wash(base.star, 0.12),
    infoWash: wash(base.medicine),
    alcoholWash: wash(base.alcohol, 0.12),
  };
}

export const palettes = { light: withWashes(light), dark: withWashes(dark) };

export type Scheme = keyof typeof palettes;
type Palette = (typeof palettes)[Scheme];
export type ColorRole = keyof Palette;

/** `brandInk` is the variable `--brand-ink`, and so the classes `bg-brand-ink` and the like. */
export const variableOf = (role: string) =>
  `--${role.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`)}`;

export const variablesOf = (scheme: Scheme): Record<string, string> =>
  Object.fromEntries(
    Object.entries(palettes[scheme]).map(([role, color]) => [variableOf(role), color]),
  );
