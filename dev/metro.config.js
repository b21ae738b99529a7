const createMetroConfig = require('../metro.base');

// NativeWind leaves the styles out of a native bundle unless it runs in the project root.
process.chdir(__dirname);

module.exports = createMetroConfig(__dirname);
