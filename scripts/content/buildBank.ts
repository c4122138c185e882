import { join } from 'node:path';
import {
  hashFiles,
  listFiles,
  readCache,
  writeCache,
  writeFileIfChanged,
} from './bankBuild/fileCache';
import { runCommand } from './runCommand';

const OUTPUT_DIRECTORY = 'src/assets/bank';
const CACHE_NAME = 'outputHash';

function hashOutput(): string {
  return hashFiles(listFiles(OUTPUT_DIRECTORY, '.json'));
}

async function buildBank(): Promise<void> {
  const codeFingerprint = hashFiles([
    ...listFiles('scripts/content', '.ts'),
    ...listFiles('src/domain/bank', '.ts'),
    ...listFiles('src/domain/search', '.ts'),
    ...listFiles('src/assets/fonts', '.ttf'),
    'src/domain/scoring.ts',
    'package-lock.json',
  ]);
  const fingerprint =
    codeFingerprint + hashFiles(listFiles('content', '.yaml'));
  if (readCache(CACHE_NAME, fingerprint) === hashOutput()) {
    return;
  }
  // Imported here, so that an up-to-date bank does not load zod, yaml or mathjs.
  const { loadSourceContent } = await import('./bankBuild/loadSourceContent');
  const { compileContent, createManifest } =
    await import('./bankBuild/compileBank');
  const { content, math, search } = await compileContent(
    loadSourceContent(codeFingerprint),
  );
  const outputs = { math, content, search, manifest: createManifest(content) };
  for (const [name, output] of Object.entries(outputs)) {
    writeFileIfChanged(
      join(OUTPUT_DIRECTORY, `${name}.json`),
      JSON.stringify(output),
    );
  }
  writeCache(CACHE_NAME, fingerprint, hashOutput());
}

runCommand(buildBank);
