const colors = require('./constants/colors.json');

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./app/**/*.tsx', './components/**/*.{ts,tsx}'],
  // The kit makes these classes from a colour's name.
  safelist: Object.keys(colors).flatMap((name) => [`text-${name}`, `bg-${name}`, `border-${name}`]),
  presets: [require('nativewind/preset')],
  // NativeWind throws on the web when the scheme is set while it follows the media query.
  darkMode: 'class',
  // On phones these classes need Reanimated, which metro.config.js leaves out.
  corePlugins: {
    animation: false,
    transitionProperty: false,
    transitionDuration: false,
    transitionDelay: false,
    transitionTimingFunction: false,
  },
  theme: { extend: { colors } },
};
