const { existsSync } = require('node:fs');
const path = require('node:path');

const hasFirebaseProject = existsSync(
  path.join(__dirname, 'ios/GoogleService-Info.plist'),
);

// The Crashlytics build phase uploads symbols, and fails without a Firebase project.
module.exports = {
  dependencies: hasFirebaseProject
    ? {}
    : {
        '@react-native-firebase/crashlytics': {
          platforms: { ios: { scriptPhases: [] } },
        },
      },
};
