const path = require('node:path');
const { getDefaultConfig } = require('@react-native/metro-config');

// The workspace is the project root, and so the server root, because debug builds request
// dev/phone/index.bundle. Metro resolves a relative entry path against it, so Xcode and Gradle
// pass absolute ones.
module.exports = getDefaultConfig(path.resolve(__dirname, '../..'));
