const REQUIRED_VARIABLES = [
  'EXPO_PUBLIC_API_URL',
  'GOOGLE_MAPS_IOS_KEY',
  'GOOGLE_MAPS_ANDROID_KEY',
];

/** Without a map key a build would succeed but omit Google Maps, and the map tabs would crash. */
module.exports = function assertProductionVariables() {
  const missingVariables = REQUIRED_VARIABLES.filter((name) => !process.env[name]);
  if (missingVariables.length > 0) {
    throw new Error(`A production build needs ${missingVariables.join(', ')}; see .env.example`);
  }
};
