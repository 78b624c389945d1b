const firebaseFiles = require('./firebase-files');

// Firebase's native build steps fail without its file, so there it is not linked at all.
const unlinked = Object.keys(firebaseFiles).filter((platform) => !firebaseFiles[platform]);
const firebase = { platforms: Object.fromEntries(unlinked.map((platform) => [platform, null])) };

module.exports = {
  dependencies: {
    '@react-native-firebase/app': firebase,
    '@react-native-firebase/crashlytics': firebase,
  },
};
