const { createMetroConfig } = require('./scripts/createMetroConfig');

const config = createMetroConfig(__dirname);

// A DOM component's transform holds its absolute path, so checkouts cannot share release output.
module.exports = { ...config, cacheVersion: `${config.cacheVersion}${__dirname}` };
