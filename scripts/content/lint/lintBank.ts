import { SUBSKILLS } from '../../../src/domain/bank/taxonomy';
import { MAX_GUESSING_RATES } from '../blueprint';
import {
  CONTENT_DIRECTORY,
  convertToForms,
  listFlashcardFiles,
  listFormFiles,
  listQuestionFiles,
  locateQuestions,
} from '../loadContent';
import { parseYamlFile } from '../parseYaml';
import { loadSolveRecords } from '../solves/recordFiles';
import { formFileSchema } from '../sourceSchema';
import { currentSolves } from './bankRules/currentSolves';
import { difficultyShares } from './bankRules/difficultyShares';
import { formMembership } from './bankRules/formMembership';
import { mathShares } from './bankRules/mathShares';
import { minimumCounts } from './bankRules/minimumCounts';
import { nearDuplicates } from './bankRules/nearDuplicates';
import { passageMedians } from './bankRules/passageMedians';
import { topicRepeats } from './bankRules/topicRepeats';
import { uniqueIds } from './bankRules/uniqueIds';
import { vocabularyRepeats } from './bankRules/vocabularyRepeats';
import { NO_ID, type Finding } from './finding';
import { FORM_RULES } from './formRules/formRules';
import { createGuessingRateRule } from './groupRules/guessingRate';
import { lintFiles, lintQuestionGroup, type FileLintResult } from './lintFiles';
import { getGroupLocation, selectGroup, type LocatedBank } from './locatedBank';
import { applyBankRules, applyRules } from './rule';

const BANK_RULES = [
  uniqueIds,
  topicRepeats,
  minimumCounts,
  difficultyShares,
  passageMedians,
  mathShares,
  nearDuplicates,
  vocabularyRepeats,
  formMembership,
  currentSolves,
];

function lintForms({ questions, forms }: LocatedBank): Finding[] {
  const questionsById = new Map(
    questions.map(question => [question.id, question]),
  );
  return forms.flatMap(form =>
    applyRules(
      FORM_RULES,
      {
        ...form,
        questions: form.questionIds.flatMap(id => questionsById.get(id) ?? []),
      },
      form,
    ),
  );
}

/** Lints every content file, then the rules that span files. */
export async function lintBank(
  cachedTex?: ReadonlySet<string>,
): Promise<FileLintResult> {
  const questionPaths = listQuestionFiles();
  const fileResult = await lintFiles(
    [...questionPaths, ...listFlashcardFiles()],
    cachedTex,
  );
  const formResults = listFormFiles().map(path => ({
    path,
    ...parseYamlFile(path, formFileSchema),
  }));
  const bank: LocatedBank = {
    questions: fileResult.questionFiles.flatMap(locateQuestions),
    flashcards: fileResult.flashcards,
    forms: formResults.flatMap(({ path, data }) =>
      data ? convertToForms(data).map(form => ({ ...form, path })) : [],
    ),
    solveRecords: loadSolveRecords(questionPaths),
  };
  const findings = [
    ...fileResult.findings,
    ...formResults.flatMap(result => result.findings),
    ...SUBSKILLS.flatMap(subskill =>
      lintQuestionGroup(
        selectGroup(bank.questions, subskill),
        getGroupLocation(subskill),
      ),
    ),
    ...applyRules(
      [createGuessingRateRule(MAX_GUESSING_RATES.bank)],
      bank.questions,
      { path: CONTENT_DIRECTORY, id: NO_ID },
    ),
    ...applyBankRules<LocatedBank>(BANK_RULES, bank),
    ...lintForms(bank),
  ];
  return { ...fileResult, findings };
}
