const defaults = require('tailwindcss/defaultTheme');
const { palettes, variableOf } = require('./src/theme/palette.ts');

const mapValues = (object, convert) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, convert(value)]));
const toPixels = (length) => (length.endsWith('rem') ? `${parseFloat(length) * 16}px` : length);
// A phone enlarges text by itself, so there only other lengths are in rem.
const isPhone = ['ios', 'android'].includes(process.env.NATIVEWIND_OS);
const textSize = (points) => (isPhone ? `${points}px` : `${points / 16}rem`);
const type = (size, line) => [textSize(size), textSize(line)];

const roles = Object.keys(palettes.light).map(variableOf);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./src/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    // Only theme roles exist, so a screen cannot name a colour that ignores dark mode.
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(roles.map((role) => [role.slice(2), `var(${role})`])),
    },
    // Text follows the reader's font size and spacing does not, in a browser as on a phone.
    spacing: mapValues(defaults.spacing, toPixels),
    fontSize: {
      tiny: type(11, 15),
      small: type(12, 17),
      label: type(13, 18),
      body: type(14, 20),
      item: type(15, 20),
      row: type(16, 22),
      // No line height: with one, iOS sets the text of an input off-centre.
      input: textSize(16),
      'input-small': textSize(14),
      heading: type(17, 23),
      title: type(20, 26),
      greeting: type(22, 28),
      figure: type(38, 44),
    },
    extend: {
      borderRadius: { tile: '12px', input: '14px', card: '20px', sheet: '24px' },
      maxWidth: { column: '520px' },
    },
  },
};
