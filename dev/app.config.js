const { expo } = require('../mobile/app.json');

// The native settings come from the development build, which is made from mobile/.
module.exports = {
  name: expo.name,
  slug: expo.slug,
  version: expo.version,
  scheme: expo.scheme,
  orientation: expo.orientation,
  userInterfaceStyle: expo.userInterfaceStyle,
  platforms: [...expo.platforms, 'web'],
  ios: { bundleIdentifier: expo.ios.bundleIdentifier },
  android: { package: expo.android.package },
  web: { output: 'single' },
  experiments: { ...expo.experiments, typedRoutes: false },
};
