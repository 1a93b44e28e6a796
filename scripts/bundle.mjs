import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import { findReleaseFaults, formatBytes } from './releaseChecks.js';

const HERMESC_BY_HOST = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const cli = createRequire(import.meta.url).resolve('react-native/cli.js');
const hermesc = createRequire(cli).resolve(
  `hermes-compiler/hermesc/${HERMESC_BY_HOST[process.platform]}`,
);

const reactNative = args =>
  execFileSync(process.execPath, [cli, ...args], { encoding: 'utf8' });
const readJson = file => JSON.parse(readFileSync(file, 'utf8'));

// Both sets of flags are those of the Gradle and Xcode release builds.
function buildRelease(platform) {
  const script = `build/${platform}.js`;
  const sourceMap = `${script}.map`;
  const bytecode = `build/${platform}.hbc`;

  reactNative([
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${script}`,
    `--sourcemap-output=${sourceMap}`,
    `--assets-dest=build/${platform}-assets`,
  ]);
  execFileSync(hermesc, [
    '-w',
    '-emit-binary',
    '-O',
    '-output-source-map',
    `-out=${bytecode}`,
    script,
  ]);

  return {
    bytes: statSync(bytecode).size,
    sources: readJson(sourceMap).sources,
  };
}

const { root, dependencies: autolinked } = JSON.parse(reactNative(['config']));
const dependencies = Object.keys(readJson('package.json').dependencies);

mkdirSync('build', { recursive: true });
for (const platform of ['android', 'ios']) {
  const { bytes, sources } = buildRelease(platform);
  console.log(`${platform}: ${formatBytes(bytes)} of Hermes bytecode`);

  const release = { root, platform, bytes, sources, dependencies, autolinked };
  for (const fault of findReleaseFaults(release)) {
    console.error(`${platform}: ${fault}`);
    process.exitCode = 1;
  }
}
