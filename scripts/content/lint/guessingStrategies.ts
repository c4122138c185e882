import { convertToPlainText } from '../../../src/domain/bank/markup';
import { sumValues } from '../../../src/domain/collections';
import type { SourceQuestion } from '../sourceSchema';
import { countWords, listLowercaseWords } from './text';

const MIN_SENTENCE_WORD_COUNT = 8;
const HEDGES = new Set(
  'may might could can some sometimes somewhat often likely perhaps possibly possible potentially partly partially probably generally typically usually largely relatively suggest suggests tend tends tended appear appears seem seems necessarily'.split(
    ' ',
  ),
);
const ABSOLUTES = new Set(
  'always only never all none no every any entirely completely solely exclusively wholly totally must cannot impossible certainly definitively prove proves'.split(
    ' ',
  ),
);

function countMatches(text: string, vocabulary: Set<string>): number {
  return listLowercaseWords(text).filter(word => vocabulary.has(word)).length;
}

/** Each strategy selects the choice with the highest score. */
const SCORE_FUNCTIONS = {
  longest: (text: string) => text.length,
  shortest: (text: string) => -text.length,
  'most hedged': (text: string) => countMatches(text, HEDGES),
  'fewest absolutes': (text: string) => -countMatches(text, ABSOLUTES),
};

export type Strategy = keyof typeof SCORE_FUNCTIONS;
export const STRATEGIES = Object.keys(SCORE_FUNCTIONS) as Strategy[];

export function hasSentenceChoices({ choices }: SourceQuestion): boolean {
  return (
    choices !== undefined &&
    sumValues(choices.map(choice => countWords(choice.text ?? ''))) >=
      MIN_SENTENCE_WORD_COUNT * choices.length
  );
}

/** Choices that tie for the highest score share the credit. */
function computeCredit(
  { choices = [] }: SourceQuestion,
  strategy: Strategy,
): number {
  const scores = choices.map(choice =>
    SCORE_FUNCTIONS[strategy](
      convertToPlainText(choice.text ?? '', tex => tex),
    ),
  );
  const selected = choices.filter(
    (_, index) => scores[index] === Math.max(...scores),
  );
  return selected.some(choice => choice.correct) ? 1 / selected.length : 0;
}

/** Returns the expected share of the multiple-choice `questions` that `strategy` answers correctly. */
export function computeStrategyRate(
  questions: readonly SourceQuestion[],
  strategy: Strategy,
): number {
  return (
    sumValues(questions.map(question => computeCredit(question, strategy))) /
    questions.length
  );
}
