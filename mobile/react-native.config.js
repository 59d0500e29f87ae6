const firebase = require('./firebase.config');

// Linked in without its config file, Firebase fails the build or the launch.
const platforms = Object.fromEntries(
    Object.entries(firebase.files)
        .filter(([, file]) => !file)
        .map(([platform]) => [platform, null]),
);

module.exports = {
    dependencies: {
        '@react-native-firebase/app': { platforms },
        '@react-native-firebase/crashlytics': { platforms },
    },
};
