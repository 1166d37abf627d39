const { GOOGLE_MAPS_IOS_KEY, GOOGLE_MAPS_ANDROID_KEY } = process.env;

module.exports = {
  ...require('../../config/createAppConfig')(__dirname),
  extra: {
    hasMapKey: { ios: Boolean(GOOGLE_MAPS_IOS_KEY), android: Boolean(GOOGLE_MAPS_ANDROID_KEY) },
  },
};
