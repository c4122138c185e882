import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

// Run after `npm run bundle`: the source maps name the packages that ship.
const SOURCE_MAP_PATHS = ['build/ios.js.map', 'build/android.js.map'];
const OUTPUT_PATH = 'src/assets/licenses.json';
const FONT_NOTICES = [
  {
    name: 'Metropolis',
    license: 'Unlicense',
    path: 'src/assets/fonts/LICENSE-Metropolis.txt',
  },
  {
    name: 'Source Serif 4',
    license: 'OFL-1.1',
    path: 'src/assets/fonts/LICENSE-SourceSerif4.md',
  },
];
/** Its glyph outlines are in the bank, although its code is not in the bundle. */
const TYPESETTING_PACKAGE_DIRECTORY = 'node_modules/@mathjax/src';

function listBundledPackageDirectories(): string[] {
  const sourcePaths: string[] = SOURCE_MAP_PATHS.flatMap(
    path => JSON.parse(readFileSync(path, 'utf8')).sources,
  );
  const directories = sourcePaths.flatMap(
    path => /^.*node_modules\/(@[^/]+\/)?[^/]+/.exec(path)?.[0] ?? [],
  );
  return [...new Set(directories)];
}

function readPackageNotice(directory: string) {
  const { name, license } = JSON.parse(
    readFileSync(join(directory, 'package.json'), 'utf8'),
  );
  const texts = readdirSync(directory)
    .filter(fileName => /^(licen[sc]e|notice)/i.test(fileName))
    .map(fileName => readFileSync(join(directory, fileName), 'utf8').trim());
  return {
    name,
    license,
    text:
      texts.join('\n\n') ||
      `${name} is distributed under the ${license} license.`,
  };
}

const packageNotices = [
  ...listBundledPackageDirectories(),
  TYPESETTING_PACKAGE_DIRECTORY,
].map(readPackageNotice);
const notices = [
  ...FONT_NOTICES.map(({ path, ...notice }) => ({
    ...notice,
    text: readFileSync(path, 'utf8').trim(),
  })),
  ...[
    ...new Map(packageNotices.map(notice => [notice.name, notice])).values(),
  ].sort((first, second) => first.name.localeCompare(second.name)),
];
writeFileSync(OUTPUT_PATH, JSON.stringify(notices, null, 2) + '\n');
