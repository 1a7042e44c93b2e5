const { readFileSync } = require('node:fs');
const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const { copyOcrAssets } = require('./copyOcrAssets');

const REPOSITORY_ROOT = path.resolve(__dirname, '..');

/** The Metro configuration of both Expo projects: the repository root and dev/. */
function createMetroConfig(projectRoot) {
  copyOcrAssets(projectRoot);
  const config = getDefaultConfig(projectRoot);

  // backend/src/domain is bundled into the app, and must resolve the app's copy of each package.
  config.resolver.blockList = [
    ...config.resolver.blockList,
    /[\\/]backend[\\/](node_modules|dist|dist-dev|data)([\\/]|$)/,
  ];
  config.resolver.assetExts.push('wasm');

  // Both change the transformed code, but neither is part of Metro's cache key.
  config.cacheVersion = JSON.stringify([
    Object.entries(process.env)
      .filter(([name]) => name.startsWith('EXPO_PUBLIC_'))
      .sort(),
    readFileSync(path.join(REPOSITORY_ROOT, 'babel.config.js'), 'utf8'),
  ]);

  // Inline requires evaluate a module at its first use instead of at startup.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });

  return withNativeWind(config, {
    input: path.join(REPOSITORY_ROOT, 'global.css'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
}

module.exports = { createMetroConfig };
