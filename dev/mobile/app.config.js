const { expo } = require('@evenhand/mobile/app.json');
const { publishRecognizer } = require('./publishRecognizer');

// Every Expo command reads this file first, before it serves or copies the public folder.
publishRecognizer();

// Asset paths are relative to the project that names them.
const app = JSON.parse(JSON.stringify(expo).replaceAll('./assets/', '../../apps/mobile/assets/'));

module.exports = {
  ...app,
  name: 'Evenhand Dev',
  slug: 'evenhand-dev',
  scheme: 'evenhand-dev',
  platforms: [...app.platforms, 'web'],
  ios: { ...app.ios, bundleIdentifier: `${app.ios.bundleIdentifier}.dev` },
  android: { ...app.android, package: `${app.android.package}.dev` },
  web: { name: app.name, favicon: app.icon },
};
