import { basename, dirname } from 'node:path';
import { groupItems } from '../../../src/domain/collections';
import { MAX_GUESSING_RATES } from '../blueprint';
import {
  locateQuestions,
  parseQuestionFile,
  type LocatedQuestion,
  type QuestionFile,
} from '../loadContent';
import { parseYamlFile } from '../parseYaml';
import { flashcardFileSchema } from '../sourceSchema';
import { listFigureFields, listMarkupFields, type Field } from './fields';
import { axisRange } from './figureRules/axisRange';
import { dataShape } from './figureRules/dataShape';
import { geometryScale } from './figureRules/geometryScale';
import { plainLabels } from './figureRules/plainLabels';
import { pointNames } from './figureRules/pointNames';
import { visibleCurves } from './figureRules/visibleCurves';
import { NO_ID, type Finding } from './finding';
import { explanationLength } from './groupRules/explanationLength';
import { createGuessingRateRule } from './groupRules/guessingRate';
import { keyBalance } from './groupRules/keyBalance';
import type { LocatedFlashcard } from './locatedBank';
import { balancedMarkup } from './markupRules/balancedMarkup';
import { curlyQuotes } from './markupRules/curlyQuotes';
import { glyphCoverage } from './markupRules/glyphCoverage';
import { hardWrap } from './markupRules/hardWrap';
import { createValidTexRule } from './markupRules/validTex';
import { selectMultipleChoice } from './measurements';
import { ascendingChoices } from './questionRules/ascendingChoices';
import { choiceReference } from './questionRules/choiceReference';
import { computedCheck } from './questionRules/computedCheck';
import { distinctChoices } from './questionRules/distinctChoices';
import { doubledWord } from './questionRules/doubledWord';
import { enterableAnswers } from './questionRules/enterableAnswers';
import { parsableChoices } from './questionRules/parsableChoices';
import { passageLength } from './questionRules/passageLength';
import { rationaleLength } from './questionRules/rationaleLength';
import { requiredFields } from './questionRules/requiredFields';
import { stemReferences } from './questionRules/stemReferences';
import { applyRules, type FindingLocation } from './rule';

export interface FileLintResult {
  questionFiles: QuestionFile[];
  flashcards: LocatedFlashcard[];
  findings: Finding[];
}

const QUESTION_RULES = [
  requiredFields,
  stemReferences,
  doubledWord,
  choiceReference,
  rationaleLength,
  passageLength,
  enterableAnswers,
  parsableChoices,
  distinctChoices,
  ascendingChoices,
  computedCheck,
];
const FIGURE_RULES = [
  dataShape,
  axisRange,
  visibleCurves,
  pointNames,
  geometryScale,
  plainLabels,
];
const MARKUP_RULES = [balancedMarkup, curlyQuotes, hardWrap, glyphCoverage];
const GROUP_RULES = [
  keyBalance,
  createGuessingRateRule(MAX_GUESSING_RATES.group),
  explanationLength,
];
const MIN_GROUP_SIZE = 15;

/** Applies the statistical rules to a file or subskill that has enough multiple-choice questions. */
export function lintQuestionGroup(
  questions: LocatedQuestion[],
  location: FindingLocation,
): Finding[] {
  return selectMultipleChoice(questions).length >= MIN_GROUP_SIZE
    ? applyRules(GROUP_RULES, questions, location)
    : [];
}

function lintQuestion(question: LocatedQuestion): Finding[] {
  return [
    ...applyRules(QUESTION_RULES, question, question),
    ...listFigureFields(question).flatMap(([name, figure]) =>
      applyRules(FIGURE_RULES, figure, question, name),
    ),
  ];
}

async function lintMarkup(
  items: { location: FindingLocation; fields: Field<string>[] }[],
  cachedTex?: ReadonlySet<string>,
): Promise<Finding[]> {
  const markups = items.flatMap(item =>
    item.fields.map(([, markup]) => markup),
  );
  const rules = [...MARKUP_RULES, await createValidTexRule(markups, cachedTex)];
  return items.flatMap(({ location, fields }) =>
    fields.flatMap(([name, markup]) =>
      applyRules(rules, markup, location, name),
    ),
  );
}

function isFlashcardPath(path: string): boolean {
  return basename(dirname(path)) === 'flashcards';
}

/** Lints the question and flashcard files at `paths`, and reads no other content. */
export async function lintFiles(
  paths: readonly string[],
  cachedTex?: ReadonlySet<string>,
): Promise<FileLintResult> {
  const questionResults = paths
    .filter(path => !isFlashcardPath(path))
    .map(parseQuestionFile);
  const flashcardResults = paths
    .filter(isFlashcardPath)
    .map(path => ({ path, ...parseYamlFile(path, flashcardFileSchema) }));
  const questionFiles = questionResults.flatMap(result => result.data ?? []);
  const questions = questionFiles.flatMap(locateQuestions);
  const flashcards = flashcardResults.flatMap(
    ({ path, data }) =>
      data?.flashcards.map(card => ({ ...card, domain: data.domain, path })) ??
      [],
  );
  const findings = [
    ...[...questionResults, ...flashcardResults].flatMap(
      result => result.findings,
    ),
    ...questions.flatMap(lintQuestion),
    ...(await lintMarkup(
      [
        ...questions.map(question => ({
          location: question,
          fields: listMarkupFields(question),
        })),
        ...flashcards.map(card => ({
          location: card,
          fields: Object.entries({ front: card.front, back: card.back }),
        })),
      ],
      cachedTex,
    )),
    ...[...groupItems(questions, question => question.path)].flatMap(
      ([path, group]) => lintQuestionGroup(group, { path, id: NO_ID }),
    ),
  ];
  return { questionFiles, flashcards, findings };
}
