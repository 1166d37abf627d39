const { withAndroidManifest, withInfoPlist } = require('expo/config-plugins');

const assertProductionVariables = require('./config/assertProductionVariables');
const createAppConfig = require('./config/createAppConfig');

// Development tools read this file too, so the check runs only when native projects are generated.
function checkVariables(config) {
  if (process.env.APP_VARIANT !== 'development') assertProductionVariables();
  return config;
}

module.exports = withAndroidManifest(
  withInfoPlist(createAppConfig(__dirname), checkVariables),
  checkVariables,
);
