import {
  formatSectionTable,
  formatSubskillTable,
} from './lint/statisticsTables';
import {
  listQuestionFiles,
  loadFlashcards,
  loadForms,
  loadLocatedQuestions,
} from './loadContent';
import { runCommand } from './runCommand';
import { loadSolveRecords } from './solves/recordFiles';

runCommand(() => {
  const paths = listQuestionFiles();
  const questions = loadLocatedQuestions(paths);
  const sectionTable = formatSectionTable({
    questions,
    forms: loadForms(),
    flashcards: loadFlashcards(),
    solveRecords: loadSolveRecords(paths),
  });
  console.log(`${sectionTable}\n\n${formatSubskillTable(questions)}`);
});
