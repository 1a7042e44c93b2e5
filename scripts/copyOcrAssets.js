const { mkdirSync, readFileSync, writeFileSync } = require('node:fs');
const path = require('node:path');

const SOURCE_BY_ASSET_NAME = {
  worker: 'tesseract.js/dist/worker.min.js',
  core: 'tesseract.js-core/tesseract-core-simd-lstm.wasm.js',
  eng: '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz',
  chi_sim: '@tesseract.js-data/chi_sim/4.0.0_best_int/chi_sim.traineddata.gz',
  chi_tra: '@tesseract.js-data/chi_tra/4.0.0_best_int/chi_tra.traineddata.gz',
};

/**
 * Installs tesseract.js's runtime files in public/, which Expo bundles beside DOM components. Each
 * becomes a script that stores the file's data URI on its own element: see ocrAssets.ts.
 */
function copyOcrAssets(projectRoot) {
  const outputDirectory = path.join(projectRoot, 'public', 'ocr');
  mkdirSync(outputDirectory, { recursive: true });
  for (const [name, source] of Object.entries(SOURCE_BY_ASSET_NAME)) {
    const mimeType = source.endsWith('.js') ? 'text/javascript' : 'application/octet-stream';
    const dataUri = `data:${mimeType};base64,${readFileSync(require.resolve(source), 'base64')}`;
    writeFileSync(
      path.join(outputDirectory, `${name}.js`),
      `document.currentScript.dataset.uri = '${dataUri}';\n`,
    );
  }
}

module.exports = { copyOcrAssets };
