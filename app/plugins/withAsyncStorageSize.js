const {withGradleProperties} = require('expo/config-plugins');

const PROPERTY_KEY = 'AsyncStorage_db_size_in_MB';

/** Android's default of 6 MB cannot hold a large catalog and a long outage's queued sales. */
module.exports = function withAsyncStorageSize(appConfig, {sizeMb}) {
  return withGradleProperties(appConfig, config => ({
    ...config,
    modResults: [
      ...config.modResults.filter(item => item.key !== PROPERTY_KEY),
      {type: 'property', key: PROPERTY_KEY, value: String(sizeMb)},
    ],
  }));
};
