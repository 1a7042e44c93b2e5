const path = require('node:path');

/** @type {import('tailwindcss').Config} */
module.exports = {
  // Absolute, because Tailwind also runs with dev/ as its working directory.
  content: [path.join(__dirname, 'src/**/*.{ts,tsx}'), path.join(__dirname, 'dev/**/*.tsx')],
  presets: [require('nativewind/preset')],
};
