import { readFileSync } from 'node:fs';
import { groupItems } from '../../src/domain/collections';
import { formatFinding } from './lint/finding';
import { currentSolves } from './lint/bankRules/currentSolves';
import { applyBankRules } from './lint/rule';
import {
  listQuestionFiles,
  locateQuestions,
  parseQuestionFile,
} from './loadContent';
import { runCommand } from './runCommand';
import { parseAnswers } from './solves/parseAnswers';
import { loadSolveRecords, writeSolveRecords } from './solves/recordFiles';
import { createSolveRecord } from './solves/solveRecord';

runCommand(() => {
  const [answersPath, ...extraArguments] = process.argv.slice(2);
  if (answersPath === undefined || extraArguments.length > 0) {
    throw new Error('Usage: npm run content:record -- ANSWERS_FILE');
  }
  // A schema error in an unrelated file must not block recording; the lint reports it.
  const questions = listQuestionFiles()
    .flatMap(path => parseQuestionFile(path).data ?? [])
    .flatMap(locateQuestions);
  const { solvedQuestions, errors } = parseAnswers(
    readFileSync(answersPath, 'utf8'),
    questions,
  );
  const findings = [
    ...groupItems(solvedQuestions, ({ question }) => question.path),
  ].flatMap(([path, group]) => {
    const solveRecords = loadSolveRecords([path]);
    for (const { question, solve } of group) {
      solveRecords.set(
        question.id,
        createSolveRecord(question, solve, solveRecords.get(question.id)),
      );
    }
    writeSolveRecords(path, solveRecords);
    return applyBankRules([currentSolves], {
      questions: group.map(({ question }) => question),
      solveRecords,
    });
  });
  const lines = [
    ...errors.map(error => `${answersPath}: ${error}`),
    ...findings.map(formatFinding).sort(),
    `${solvedQuestions.length} solves recorded, ${errors.length} lines refused, ${findings.length} findings`,
  ];
  console.log(lines.join('\n'));
  process.exitCode = errors.length + findings.length > 0 ? 1 : 0;
});
