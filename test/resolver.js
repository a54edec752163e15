// Resolves gesture-handler and the @gorhom packages to their ES module source,
// as Metro does, because the worklets plugin cannot transform their CommonJS.
const resolveForReanimated = require('react-native-reanimated/jest/resolver');

const SOURCE_PACKAGE_PATTERN = /^(react-native-gesture-handler|@gorhom)/;

function selectSourceEntry(manifest) {
  return { ...manifest, main: manifest['react-native'] ?? manifest.main };
}

module.exports = (request, options) =>
  resolveForReanimated(
    request,
    SOURCE_PACKAGE_PATTERN.test(request)
      ? { ...options, packageFilter: selectSourceEntry }
      : options
  );
