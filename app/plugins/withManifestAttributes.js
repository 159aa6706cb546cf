const {AndroidConfig, withAndroidManifest} = require('expo/config-plugins');

const {getMainActivityOrThrow, getMainApplicationOrThrow} = AndroidConfig.Manifest;

module.exports = function withManifestAttributes(appConfig) {
  return withAndroidManifest(appConfig, config => {
    // A Bluetooth scanner that connects or sleeps changes "navigation". Unless the activity
    // declares that change, Android restarts it, which discards the open form.
    const activityAttributes = getMainActivityOrThrow(config.modResults).$;
    const configChanges = new Set(activityAttributes['android:configChanges'].split('|'));
    activityAttributes['android:configChanges'] = [...configChanges.add('navigation')].join('|');

    // The app is in English. A phone set to Arabic or Hebrew would mirror it, keypad included.
    getMainApplicationOrThrow(config.modResults).$['android:supportsRtl'] = 'false';
    return config;
  });
};
