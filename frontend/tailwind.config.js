const { colors, layout } = require('./src/theme/tokens');

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./src/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    extend: {
      colors,
      borderRadius: { card: `${layout.radius}px` },
      maxWidth: { content: `${layout.maxContentWidth}px` },
    },
  },
};
