const path = require('node:path');

// ThemeProvider defines a variable for each key of the theme's `colors` and `radii`.
const COLOR_NAMES = [
  'background',
  'surface',
  'text',
  'textMuted',
  'border',
  'outline',
  'primary',
  'primaryTint',
  'primarySoft',
  'primaryMedium',
  'success',
  'successTint',
  'warning',
  'warningTint',
  'danger',
  'dangerTint',
  'inverse',
  'inverseTint',
  'highlight',
  'media',
  'scrim',
];
const RADIUS_NAMES = ['card', 'hero', 'button', 'tile', 'chip', 'sheet'];

/** Maps each name, in kebab case, to its variable: `primary-tint` to `--color-primaryTint`. */
function mapToVariables(prefix, names) {
  return Object.fromEntries(
    names.map((name) => [
      name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`),
      `var(--${prefix}-${name})`,
    ]),
  );
}

/** @type {import('tailwindcss').Config} */
module.exports = {
  // Absolute, because Tailwind also runs with dev/ as its working directory.
  content: [path.join(__dirname, 'src/**/*.{ts,tsx}'), path.join(__dirname, 'dev/**/*.tsx')],
  presets: [require('nativewind/preset')],
  theme: {
    // Replaces Tailwind's palette, so that every colour class follows the theme.
    colors: { transparent: 'transparent', ...mapToVariables('color', COLOR_NAMES) },
    extend: { borderRadius: mapToVariables('radius', RADIUS_NAMES) },
  },
};
