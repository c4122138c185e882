import { existsSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { basename, join } from 'node:path';
import { PROJECT_DIRECTORY, runReactNativeCli } from './runExecutable';
import { findSyntaxErrors, hasSyntaxCheck } from './syntaxErrors';
import { getBuildInputPaths } from './xcodeProject';

const CODEGEN_DIRECTORY = 'build/codegen';
const APPLICATION_ID = 'app.upslope.study';
const MODULE_NAMES = ['StoreBilling', 'WakeLock'];

function listFiles(directory: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' }).map(
    path => join(directory, path),
  );
}

function readFileByName(paths: string[], fileName: string): string {
  const path = paths.find(candidate => basename(candidate) === fileName);
  if (!path) {
    throw new Error(`No file is named ${fileName}.`);
  }
  return readFileSync(path, 'utf8');
}

function findMissingMethods(nativePaths: string[]): string[] {
  rmSync(CODEGEN_DIRECTORY, { recursive: true, force: true });
  runReactNativeCli([
    'codegen',
    '--platform=all',
    `--outputPath=${CODEGEN_DIRECTORY}`,
  ]);
  const generatedPaths = listFiles(CODEGEN_DIRECTORY);
  // Codegen exits with code 0 after an error; these reads fail if it stopped early.
  readFileByName(generatedPaths, 'ReactCodegen.podspec');
  return MODULE_NAMES.flatMap(moduleName => {
    const spec = readFileByName(generatedPaths, `Native${moduleName}Spec.java`);
    const methodNames = [...spec.matchAll(/abstract void (\w+)\(/g)].map(
      match => match[1],
    );
    const declarations = methodNames.flatMap(name => [
      { fileName: `${moduleName}Module.kt`, text: `override fun ${name}(` },
      { fileName: `${moduleName}Module.mm`, text: `- (void)${name}:` },
    ]);
    return declarations
      .filter(
        ({ fileName, text }) =>
          !readFileByName(nativePaths, fileName).includes(text),
      )
      .map(({ fileName, text }) => `${fileName} lacks "${text}".`);
  });
}

function findAutolinkingErrors(): string[] {
  const {
    project,
  }: { project: { ios?: object; android?: { applicationId: string } } } =
    JSON.parse(runReactNativeCli(['config']));
  const errors = project.ios
    ? []
    : ['react-native config found no iOS project.'];
  if (project.android?.applicationId !== APPLICATION_ID) {
    errors.push(
      `The applicationId is ${project.android?.applicationId}; expected ${APPLICATION_ID}.`,
    );
  }
  return errors;
}

function findXcodeErrors(nativePaths: string[]): string[] {
  const inputPaths = getBuildInputPaths(
    readFileByName(nativePaths, 'project.pbxproj'),
  ).map(path => join('ios', path));
  const sourcePaths = nativePaths.filter(path => /\.(swift|mm)$/.test(path));
  const fontPaths = listFiles('src/assets/fonts').filter(path =>
    /\.[ot]tf$/.test(path),
  );
  const infoPlist = readFileByName(nativePaths, 'Info.plist');
  return [
    ...inputPaths
      .filter(path => !existsSync(path))
      .map(path => `${path} is in the Xcode target but does not exist.`),
    ...[...sourcePaths, ...fontPaths]
      .filter(path => !inputPaths.includes(path))
      .map(path => `${path} is not in the Xcode target.`),
    ...fontPaths
      .filter(path => !infoPlist.includes(`>${basename(path)}<`))
      .map(path => `${path} is not in UIAppFonts.`),
  ];
}

process.chdir(PROJECT_DIRECTORY);
const projectPaths = [
  'ios/Upslope',
  'ios/Upslope.xcodeproj',
  'android/app/src',
].flatMap(listFiles);
const parsedPaths = projectPaths.filter(hasSyntaxCheck);
const allErrors = [
  ...parsedPaths.flatMap(path =>
    findSyntaxErrors(path, readFileSync(path, 'utf8')),
  ),
  ...findXcodeErrors(projectPaths),
  ...findMissingMethods(projectPaths),
  ...findAutolinkingErrors(),
];
allErrors.forEach(error => console.error(error));
console.log(
  `Checked codegen, autolinking, the Xcode target and the syntax of ${parsedPaths.length} files: ${allErrors.length} errors.`,
);
process.exitCode = allErrors.length > 0 ? 1 : 0;
