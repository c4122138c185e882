import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { findBundleErrors } from './bundleRules';
import {
  PROJECT_DIRECTORY,
  runExecutable,
  runReactNativeCli,
} from './runExecutable';

const OUTPUT_DIRECTORY = join(PROJECT_DIRECTORY, 'build');
const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** Returns the compiler that matches React Native's Hermes runtime. */
function getHermescPath(): string {
  const executablePath = HERMESC_PATHS[process.platform];
  if (!executablePath) {
    throw new Error(`hermesc has no build for platform ${process.platform}.`);
  }
  const manifestPath = require.resolve('hermes-compiler/package.json', {
    paths: [require.resolve('react-native/package.json')],
  });
  return join(dirname(manifestPath), 'hermesc', executablePath);
}

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

function buildBundle(platform: 'ios' | 'android'): string[] {
  const bundlePath = join(OUTPUT_DIRECTORY, `${platform}.js`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = join(OUTPUT_DIRECTORY, `${platform}.hbc`);
  // Gradle and Xcode also leave minification to Hermes.
  runReactNativeCli([
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${join(OUTPUT_DIRECTORY, `${platform}-assets`)}`,
  ]);
  runExecutable(getHermescPath(), [
    '-emit-binary',
    '-O',
    '-w',
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);

  const bytecodeByteCount = statSync(bytecodePath).size;
  console.log(
    `${platform}: ${formatMegabytes(statSync(bundlePath).size)} of JavaScript, ${formatMegabytes(bytecodeByteCount)} of bytecode`,
  );
  const sourceMap: { sources: string[] } = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  return findBundleErrors({
    projectDirectory: PROJECT_DIRECTORY,
    sourcePaths: sourceMap.sources,
    bytecodeByteCount,
  }).map(error => `${platform}: ${error}`);
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
const errors = [...buildBundle('ios'), ...buildBundle('android')];
errors.forEach(error => console.error(error));
process.exitCode = errors.length > 0 ? 1 : 0;
