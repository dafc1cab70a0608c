module.exports = {
  dependencies: {
    // iOS recognises text with the Vision framework. ML Kit's pod has no arm64 simulator slice.
    '@react-native-ml-kit/text-recognition': { platforms: { ios: null } },
  },
};
