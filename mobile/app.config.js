const { ios: englishPermissionTexts } = require('./locales/en.json');

// Info.plist needs each permission text itself, as the fallback for the files in locales/.
module.exports = ({ config }) => ({
  ...config,
  ios: { ...config.ios, infoPlist: { ...englishPermissionTexts } },
});
