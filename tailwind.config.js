const { colors, fonts } = require('./src/theme/tokens');

module.exports = {
  content: ['./App.tsx', './src/**/*.tsx'],
  presets: [require('nativewind/preset')],
  theme: {
    colors,
    fontFamily: fonts,
    // Each weight is its own family, so `font-bold` selects only the family.
    fontWeight: {},
  },
};
