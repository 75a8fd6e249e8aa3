const { THEME_COLOURS, getColourVariableName } = require('./src/shared/ui/theme/themeColours');

const colors = Object.fromEntries(
  Object.keys(THEME_COLOURS.light).map(token => {
    const variableName = getColourVariableName(token);
    return [variableName.slice('--'.length), `rgb(var(${variableName}) / <alpha-value>)`];
  }),
);

/** @type {import('tailwindcss').Config} */
module.exports = {
  darkMode: 'class',
  presets: [require('nativewind/preset')],
  content: ['./App.tsx', './src/**/*.{ts,tsx}'],
  theme: {
    // Android ignores `fontWeight` for asset fonts, so `font-bold` selects a font file instead.
    fontWeight: {},
    extend: {
      colors,
      // Outside `extend`, NativeWind's preset would replace `sans` on devices.
      fontFamily: {
        sans: 'Inter-Regular',
        medium: 'Inter-Medium',
        semibold: 'Inter-SemiBold',
        bold: 'Inter-Bold',
      },
      borderRadius: { inner: '9px', control: '12px', card: '16px' },
    },
  },
};
