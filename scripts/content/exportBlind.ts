import { parseArgs } from 'node:util';
import { listQuestionFiles, loadLocatedQuestions } from './loadContent';
import { runCommand } from './runCommand';
import { ANSWER_INSTRUCTIONS } from './solves/parseAnswers';
import { loadSolveRecords } from './solves/recordFiles';
import { findSolveViolations } from './solves/solveRecord';
import { formatBlindExport } from './solves/solverView';

runCommand(() => {
  const { values, positionals } = parseArgs({
    options: { pending: { type: 'boolean' } },
    allowPositionals: true,
  });
  const paths = positionals.length > 0 ? positionals : listQuestionFiles();
  const records = loadSolveRecords(paths);
  const questions = loadLocatedQuestions(paths).filter(
    question =>
      !values.pending ||
      findSolveViolations(question, records.get(question.id)).length > 0,
  );
  console.log(
    `${questions.length} questions\n${ANSWER_INSTRUCTIONS}\n\n${formatBlindExport(questions)}`,
  );
});
