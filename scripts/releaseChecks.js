const { existsSync, readdirSync } = require('node:fs');
const path = require('node:path');

const MAX_BYTECODE_BYTES = 3_500_000;
const NEVER_SHIPPED = /^(dev|test)\/|(^|\/)node_modules\/react-native-web\//;
const INNERMOST_PACKAGE = /^(?:.*\/)?node_modules\/((?:@[^/]+\/)?[^/]+)/;

const HAS_NATIVE_CODE = {
  android: folder =>
    ['build.gradle', 'build.gradle.kts'].some(file =>
      existsSync(path.join(folder, 'android', file)),
    ),
  ios: folder => readdirSync(folder).some(file => file.endsWith('.podspec')),
};

const formatBytes = bytes => `${bytes.toLocaleString('en-US')} bytes`;

// Autolinking sees only package.json's own dependencies, so the packages that
// they pull into the bundle are checked as well.
function findUnlinkedPackages(
  { root, platform, dependencies, autolinked },
  files,
) {
  const folders = new Map(
    [...dependencies.map(name => `node_modules/${name}`), ...files]
      .map(file => file.match(INNERMOST_PACKAGE))
      .filter(Boolean)
      .map(([folder, name]) => [name, path.join(root, folder)]),
  );
  folders.delete('react-native');

  return [...folders.keys()].filter(
    name =>
      HAS_NATIVE_CODE[platform](folders.get(name)) &&
      !autolinked[name]?.platforms[platform],
  );
}

/**
 * @param {object} release
 * @param {string} release.root The project's folder.
 * @param {'android' | 'ios'} release.platform
 * @param {number} release.bytes The size of the Hermes bytecode.
 * @param {string[]} release.sources The absolute paths in Metro's source map.
 * @param {string[]} release.dependencies The names in package.json.
 * @param {object} release.autolinked The `dependencies` that `react-native config` prints.
 * @returns {string[]} Each reason why the release must not ship.
 */
function findReleaseFaults(release) {
  const { root, bytes, sources } = release;
  const files = sources.map(source =>
    path.relative(root, source).replaceAll(path.sep, '/'),
  );

  return [
    ...(bytes > MAX_BYTECODE_BYTES
      ? [`the bytecode is over ${formatBytes(MAX_BYTECODE_BYTES)}`]
      : []),
    ...files
      .filter(file => NEVER_SHIPPED.test(file))
      .map(file => `${file} must not ship`),
    ...findUnlinkedPackages(release, files).map(
      name => `${name} has native code but is not autolinked`,
    ),
  ];
}

module.exports = { findReleaseFaults, formatBytes };
