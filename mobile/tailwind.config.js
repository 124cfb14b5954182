const colors = require('./constants/colors.json');

const TURNED_OFF = [
  // On phones these need Reanimated, which metro.config.js leaves out.
  'animation',
  'transitionProperty',
  'transitionDuration',
  'transitionDelay',
  'transitionTimingFunction',
  // Used or not, these put variables on every element, and a browser works them out for each.
  'backdropFilter',
  'borderSpacing',
  'boxShadow',
  'contain',
  'filter',
  'fontVariantNumeric',
  'gradientColorStops',
  'ringWidth',
  'scrollSnapType',
  'touchAction',
  'transform',
  // These put one in every colour.
  'backgroundOpacity',
  'borderOpacity',
  'textOpacity',
  // This styles a ::before and an ::after for every element. global.css has what the app needs.
  'preflight',
];

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./app/**/*.tsx', './components/**/*.{ts,tsx}'],
  // The kit makes these classes from a colour's name.
  safelist: Object.keys(colors).flatMap((name) => [`text-${name}`, `bg-${name}`, `border-${name}`]),
  presets: [require('nativewind/preset')],
  // NativeWind throws on the web when the scheme is set while it follows the media query.
  darkMode: 'class',
  corePlugins: Object.fromEntries(TURNED_OFF.map((plugin) => [plugin, false])),
  theme: {
    extend: {
      colors,
      backgroundImage: {
        header: `linear-gradient(to right, ${colors['header-start']}, ${colors['header-end']})`,
      },
    },
  },
};
