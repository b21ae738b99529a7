const { expo } = require('../app.json');

module.exports = {
  name: expo.name,
  slug: expo.slug,
  scheme: expo.scheme,
  icon: '../assets/icon.png',
  userInterfaceStyle: expo.userInterfaceStyle,
  experiments: expo.experiments,
  platforms: ['android', 'ios', 'web'],
};
