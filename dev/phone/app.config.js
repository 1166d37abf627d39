module.exports = {
  ...require('../../config/createAppConfig')(__dirname),
  extra: {
    hasMapKey: {
      ios: Boolean(process.env.GOOGLE_MAPS_IOS_KEY),
      android: Boolean(process.env.GOOGLE_MAPS_ANDROID_KEY),
    },
  },
};
