const reactNativeResolver = require('@react-native/jest-preset/jest/resolver');

/** Worklets' native files need a second JavaScript runtime, so Jest gets its plain ones. */
module.exports = (request, options) => {
  const isWorklets = [options.basedir, request].some((path) =>
    path.includes('react-native-worklets'),
  );
  const extensions = options.extensions?.filter((name) => !isWorklets || !name.includes('native'));
  return reactNativeResolver(request, { ...options, extensions });
};
