const palettes = require('./src/theme/palettes.json');

// Class names carry only a role; ThemeRoot gives each variable its value for the theme in use.
const colors = Object.fromEntries(
  Object.keys(palettes.dark).map((role) => [role, `var(--${role})`]),
);

module.exports = {
  content: { relative: true, files: ['./App.tsx', './src/**/*.tsx'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { ...colors, transparent: 'transparent' },
    fontSize: {
      tiny: ['11px', '16px'],
      small: ['13px', '18px'],
      base: ['15px', '22px'],
      strong: ['16px', '22px'],
      heading: ['22px', '28px'],
      title: ['28px', '34px'],
    },
  },
};
