import type { Question } from '../bank/types';
import { groupItems } from '../collections';
import { sampleItems, type RandomSource } from '../random';
import { isQuestionSeen, type QuestionProgress } from './questionFilter';

/** Unseen questions outside the test forms come first, so that practice does not expose test questions. */
const DRAW_ORDER = ['unseenOutsideForms', 'unseenInForm', 'seen'] as const;

function getDrawGroup(
  question: Question,
  progress: QuestionProgress,
): (typeof DRAW_ORDER)[number] {
  if (isQuestionSeen(progress, question.id)) {
    return 'seen';
  }
  return question.moduleForms.length === 0
    ? 'unseenOutsideForms'
    : 'unseenInForm';
}

/** Takes one question from each domain in turn until `count` are drawn. */
function drawAcrossDomains(
  questions: readonly Question[],
  count: number,
  random: RandomSource,
): Question[] {
  const domainGroups = [
    ...groupItems(questions, question => question.domain).values(),
  ];
  const samples = sampleItems(domainGroups, domainGroups.length, random).map(
    group => sampleItems(group, count, random),
  );
  return Array.from({ length: count }, (_, roundIndex) =>
    samples.flatMap(sample => sample[roundIndex] ?? []),
  )
    .flat()
    .slice(0, count);
}

/** Returns `count` of `candidates` in random order, or all of them if there are fewer. */
export function drawQuestions(
  candidates: readonly Question[],
  count: number,
  progress: QuestionProgress,
  random: RandomSource,
): Question[] {
  const groups = groupItems(candidates, question =>
    getDrawGroup(question, progress),
  );
  const drawn: Question[] = [];
  for (const groupName of DRAW_ORDER) {
    if (drawn.length < count) {
      drawn.push(
        ...drawAcrossDomains(
          groups.get(groupName) ?? [],
          count - drawn.length,
          random,
        ),
      );
    }
  }
  return sampleItems(drawn, count, random);
}
