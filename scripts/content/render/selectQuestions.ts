import { readFileSync } from 'node:fs';
import { basename, dirname } from 'node:path';
import type { Question } from '../../../src/domain/bank/types';
import type { Finding } from '../lint/finding';
import {
  convertToQuestion,
  listQuestionFiles,
  parseQuestionFile,
  QUESTION_DIRECTORY,
} from '../loadContent';

export interface Selection {
  entries: { path: string; question: Question }[];
  findings: Finding[];
}

function isFilePath(input: string): boolean {
  return input.endsWith('.yaml');
}

function selectFile(path: string): Selection {
  const { data, findings } = parseQuestionFile(path);
  const entries = data?.questions.map(source => ({
    path,
    question: convertToQuestion(source, data.subskill, []),
  }));
  return { entries: entries ?? [], findings };
}

/** Parses only the files that mention `id`, so that an invalid file elsewhere has no effect. */
function selectId(id: string): Selection {
  const files = listQuestionFiles()
    .filter(path => readFileSync(path, 'utf8').includes(id))
    .map(selectFile);
  const entries = files
    .flatMap(file => file.entries)
    .filter(entry => entry.question.id === id);
  if (entries.length > 0) {
    return { entries, findings: [] };
  }
  const message = 'no valid question has this id';
  return {
    entries,
    findings: [
      ...files.flatMap(file => file.findings),
      { path: QUESTION_DIRECTORY, id, rule: 'input', message },
    ],
  };
}

/** Loads the questions of `inputs`, which are file paths or question ids. No inputs selects the whole bank. */
export function selectQuestions(inputs: readonly string[]): Selection {
  const selections = (inputs.length > 0 ? inputs : listQuestionFiles()).map(
    input => (isFilePath(input) ? selectFile(input) : selectId(input)),
  );
  return {
    entries: selections.flatMap(selection => selection.entries),
    findings: selections.flatMap(selection => selection.findings),
  };
}

/** Returns the base name of the contact sheets of `inputs`. */
export function getSheetName(inputs: readonly string[]): string {
  const [first = 'bank', ...others] = inputs.map(input =>
    isFilePath(input)
      ? `${basename(dirname(input))}-${basename(input, '.yaml')}`
      : input,
  );
  return others.length === 0 ? first : `${first}-and-${others.length}-more`;
}
