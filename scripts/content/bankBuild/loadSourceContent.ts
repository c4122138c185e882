import { join } from 'node:path';
import { z } from 'zod';
import { figureSchema } from '../../../src/domain/bank/figureSchema';
import type {
  BundledContent,
  ReferenceEntry,
} from '../../../src/services/bankLoader';
import {
  CONTENT_DIRECTORY,
  listQuestionFiles,
  loadBankContent,
  loadQuestionFile,
  type QuestionFile,
} from '../loadContent';
import { parseYamlFile, requireValidData } from '../parseYaml';
import { hashFiles, readCache, writeCache } from './fileCache';

const CACHE_NAME = 'questionFiles';
const REFERENCE_PATH = join(CONTENT_DIRECTORY, 'reference.yaml');

const referenceFileSchema = z.array(
  z.strictObject({
    title: z.string().trim().min(1),
    formulas: z.string().trim().min(1),
    figure: figureSchema.optional(),
  }),
);

function loadReferenceSheet(): ReferenceEntry[] {
  return requireValidData(parseYamlFile(REFERENCE_PATH, referenceFileSchema));
}

function loadCachedQuestionFiles(codeFingerprint: string): QuestionFile[] {
  const cachedFiles =
    readCache<Record<string, QuestionFile>>(CACHE_NAME, codeFingerprint) ?? {};
  const filesByHash = Object.fromEntries(
    listQuestionFiles().map(path => {
      const hash = hashFiles([path]);
      return [hash, cachedFiles[hash] ?? loadQuestionFile(path)];
    }),
  );
  writeCache(CACHE_NAME, codeFingerprint, filesByHash);
  return Object.values(filesByHash);
}

/** Loads the YAML source, parsing only the question files that changed since the last call with `codeFingerprint`. */
export function loadSourceContent(codeFingerprint: string): BundledContent {
  return {
    ...loadBankContent(loadCachedQuestionFiles(codeFingerprint)),
    referenceSheet: loadReferenceSheet(),
  };
}
