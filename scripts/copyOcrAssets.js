const { copyFileSync, mkdirSync } = require('node:fs');
const path = require('node:path');

/** Language data gets the extension .bin because Android's packager renames assets ending in .gz. */
const SOURCE_BY_FILE_NAME = {
  'worker.js': 'tesseract.js/dist/worker.min.js',
  'core.js': 'tesseract.js-core/tesseract-core-simd-lstm.wasm.js',
  'eng.bin': '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz',
  'chi_sim.bin': '@tesseract.js-data/chi_sim/4.0.0_best_int/chi_sim.traineddata.gz',
  'chi_tra.bin': '@tesseract.js-data/chi_tra/4.0.0_best_int/chi_tra.traineddata.gz',
};

/** Installs tesseract.js's runtime files in public/, which Expo bundles beside DOM components. */
function copyOcrAssets(projectRoot) {
  const outputDirectory = path.join(projectRoot, 'public', 'ocr');
  mkdirSync(outputDirectory, { recursive: true });
  for (const [fileName, source] of Object.entries(SOURCE_BY_FILE_NAME)) {
    copyFileSync(require.resolve(source), path.join(outputDirectory, fileName));
  }
}

module.exports = { copyOcrAssets };
