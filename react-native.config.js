module.exports = {
  dependencies: {
    // Only Android's exact alarms need it.
    'react-native-permissions': { platforms: { ios: null } },
  },
};
