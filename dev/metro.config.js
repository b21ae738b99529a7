const appConfig = require('../metro.config');

module.exports = {
  ...appConfig,
  projectRoot: __dirname,
  watchFolders: [appConfig.projectRoot],
};
