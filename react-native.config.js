module.exports = {
  dependencies: {
    // ML Kit reports usage to Google, and its iOS build has no way to stop that. iOS uses Vision.
    "@react-native-ml-kit/text-recognition": { platforms: { ios: null } },
  },
};
