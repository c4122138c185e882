import {
  CHOICE_LETTERS,
  DIFFICULTIES,
  getDomainSection,
  SECTION_NAMES,
  SECTIONS,
  SUBSKILLS,
  type Section,
} from '../../../src/domain/bank/taxonomy';
import type { Flashcard, ModuleForm } from '../../../src/domain/bank/types';
import type { LocatedQuestion } from '../loadContent';
import { findSolveViolations, type SolveRecord } from '../solves/solveRecord';
import {
  computeStrategyRate,
  hasSentenceChoices,
  STRATEGIES,
} from './guessingStrategies';
import { selectGroup } from './locatedBank';
import {
  computeMathShares,
  computeMedianExplanationWordCount,
  computeMedianPassageWordCount,
  countDifficulties,
  countKeyLetters,
} from './measurements';
import { computeShare, formatShare } from './shares';
import {
  computeNearDuplicateShare,
  findNearDuplicatePairs,
} from './similarity';

type Cell = string | number;

export interface MeasuredContent {
  questions: LocatedQuestion[];
  forms: ModuleForm[];
  flashcards: Flashcard[];
  solveRecords: Map<string, SolveRecord>;
}

function formatTable(header: string[], rows: Cell[][]): string {
  const formatRow = (cells: Cell[]) =>
    `| ${cells.map(cell => (Number.isNaN(cell) ? '–' : cell)).join(' | ')} |`;
  return [
    formatRow(header),
    `|${'---|'.repeat(header.length)}`,
    ...rows.map(formatRow),
  ].join('\n');
}

function formatCountedShare<Item>(
  items: readonly Item[],
  predicate: (item: Item) => unknown,
): string {
  return `${formatShare(computeShare(items, predicate), 1)} (${items.filter(predicate).length} of ${items.length})`;
}

function measureSection(
  section: Section,
  {
    questions: bankQuestions,
    forms,
    flashcards,
    solveRecords,
  }: MeasuredContent,
): Record<string, Cell> {
  const questions = selectGroup(bankQuestions, section);
  const sentenceQuestions = questions.filter(hasSentenceChoices);
  const firstPasses = questions.flatMap(
    ({ id }) => solveRecords.get(id)?.firstPass ?? [],
  );
  const shares = computeMathShares(questions);
  const formatMathOnly = (cell: string) => (section === 'MATH' ? cell : '–');
  return {
    Questions: questions.length,
    Forms: forms.filter(form => form.section === section).length,
    Flashcards: flashcards.filter(
      card => getDomainSection(card.domain) === section,
    ).length,
    Hard: formatCountedShare(
      questions,
      question => question.difficulty === 'hard',
    ),
    'Numeric entry': formatMathOnly(formatShare(shares.numericEntry, 1)),
    'In context': formatMathOnly(formatShare(shares.context, 1)),
    'With a figure or table': formatShare(shares.figure, 1),
    'With a computed check': formatMathOnly(
      formatCountedShare(questions, question => question.check),
    ),
    'With a near-duplicate': formatShare(
      computeNearDuplicateShare(
        findNearDuplicatePairs(questions),
        questions.length,
      ),
      1,
    ),
    [`Keys ${CHOICE_LETTERS.join(' / ')}`]: countKeyLetters(questions)
      .map(({ count }) => count)
      .join(' / '),
    'Median words of explanation (multiple choice)':
      computeMedianExplanationWordCount(questions),
    'With sentence-length choices': sentenceQuestions.length,
    ...Object.fromEntries(
      STRATEGIES.map(strategy => [
        `Guessing score: ${strategy}`,
        formatShare(computeStrategyRate(sentenceQuestions, strategy), 1),
      ]),
    ),
    'Current passing blind solve': formatCountedShare(
      questions,
      question =>
        findSolveViolations(question, solveRecords.get(question.id)).length ===
        0,
    ),
    'First pass: disagreed with the key': formatCountedShare(
      firstPasses,
      firstPass => !firstPass.agreed,
    ),
    'First pass: flagged': formatCountedShare(
      firstPasses,
      firstPass => firstPass.flagged,
    ),
    'First pass: written as hard, rated lower': formatCountedShare(
      firstPasses.filter(firstPass => firstPass.authoredDifficulty === 'hard'),
      firstPass => firstPass.ratedDifficulty !== 'hard',
    ),
  };
}

export function formatSectionTable(content: MeasuredContent): string {
  const columns = SECTIONS.map(section => measureSection(section, content));
  return formatTable(
    ['Measure', ...SECTIONS.map(section => SECTION_NAMES[section])],
    Object.keys(columns[0] ?? {}).map(name => [
      name,
      ...columns.map(column => column[name] ?? NaN),
    ]),
  );
}

export function formatSubskillTable(
  questions: readonly LocatedQuestion[],
): string {
  return formatTable(
    [
      'Subskill',
      'Questions',
      `Difficulty (${DIFFICULTIES.join(' / ')})`,
      'Median passage words',
    ],
    SUBSKILLS.map(subskill => {
      const group = selectGroup(questions, subskill);
      return [
        subskill,
        group.length,
        countDifficulties(group)
          .map(({ count }) => count)
          .join(' / '),
        computeMedianPassageWordCount(group),
      ];
    }),
  );
}
