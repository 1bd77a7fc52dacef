const path = require('node:path');

const { getConfig } = require('expo/config');

const rootDirectory = path.dirname(__dirname);
const { exp: rootConfig } = getConfig(rootDirectory, { skipPlugins: true });

// Config plugins only affect native projects, which are generated from the root.
module.exports = {
  name: rootConfig.name,
  slug: rootConfig.slug,
  scheme: rootConfig.scheme,
  version: rootConfig.version,
  userInterfaceStyle: rootConfig.userInterfaceStyle,
  backgroundColor: rootConfig.backgroundColor,
  extra: rootConfig.extra,
  platforms: [...rootConfig.platforms, 'web'],
  web: { output: 'single', lang: 'fr' },
};
