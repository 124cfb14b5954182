const colors = require('./constants/colors.json');

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./app/**/*.tsx', './components/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  // NativeWind throws on the web when the scheme is set while it follows the media query.
  darkMode: 'class',
  theme: { extend: { colors } },
};
