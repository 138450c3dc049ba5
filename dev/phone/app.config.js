const { web, ...shared } = require('../app.config');

module.exports = {
  ...shared,
  platforms: ['ios', 'android'],
  // Expo Go runs no config plugin; it reads the direction from here.
  extra: { supportsRTL: true, forcesRTL: true },
};
