const fs = require('node:fs');
const path = require('node:path');

const hasIosFirebaseFile = fs.existsSync(
  path.join(__dirname, 'ios/GoogleService-Info.plist'),
);

module.exports = {
  assets: ['./src/assets/fonts'],
  // The Crashlytics symbol upload fails the iOS build without the Firebase file.
  dependencies: hasIosFirebaseFile
    ? {}
    : {
        '@react-native-firebase/crashlytics': {
          platforms: { ios: { scriptPhases: [] } },
        },
      },
};
