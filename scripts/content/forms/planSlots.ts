import {
  DIFFICULTIES,
  DOMAINS_BY_SECTION,
  getSubskillDomain,
  getSubskills,
  SUBSKILLS,
  type Difficulty,
  type Section,
  type Subskill,
} from '../../../src/domain/bank/taxonomy';
import { sumValues } from '../../../src/domain/collections';
import type { RandomSource } from '../../../src/domain/random';
import { SECTION_RULES } from '../../../src/domain/scoring';
import { FORM_DOMAIN_RANGES, MIN_QUESTION_COUNTS } from '../blueprint';
import { findMinimum } from '../collections';

/**
 * Returns the subskill of each slot of a form, grouped by subskill. Each slot goes to the
 * subskill that is furthest below its blueprint share, counting `previousSubskills`.
 */
export function planSubskills(
  section: Section,
  previousSubskills: readonly Subskill[],
): Subskill[] {
  const { questionsPerModule } = SECTION_RULES[section];
  const subskills = DOMAINS_BY_SECTION[section].flatMap(getSubskills);
  const totalSlotCount = previousSubskills.length + questionsPerModule;
  const blueprintCount = sumValues(
    subskills.map(subskill => MIN_QUESTION_COUNTS[subskill]),
  );
  const planned: Subskill[] = section === 'RW' ? [...subskills] : [];
  const computeSurplus = (subskill: Subskill) =>
    [...previousSubskills, ...planned].filter(other => other === subskill)
      .length -
    (totalSlotCount * MIN_QUESTION_COUNTS[subskill]) / blueprintCount;
  const listSubskillsBelow = (boundIndex: 0 | 1) =>
    DOMAINS_BY_SECTION[section]
      .filter(
        domain =>
          planned.filter(subskill => getSubskillDomain(subskill) === domain)
            .length < FORM_DOMAIN_RANGES[domain][boundIndex],
      )
      .flatMap(getSubskills);
  while (planned.length < questionsPerModule) {
    const belowMinimum = listSubskillsBelow(0);
    planned.push(
      findMinimum(
        belowMinimum.length > 0 ? belowMinimum : listSubskillsBelow(1),
        computeSurplus,
      ),
    );
  }
  return planned.sort(
    (first, second) => SUBSKILLS.indexOf(first) - SUBSKILLS.indexOf(second),
  );
}

/** Spaces each difficulty evenly over the slots, so that every subskill gets a mix. */
export function planDifficulties(
  counts: Record<Difficulty, number>,
  random: RandomSource,
): Difficulty[] {
  return DIFFICULTIES.flatMap(difficulty =>
    Array.from({ length: counts[difficulty] }, (_, index) => ({
      difficulty,
      position: (index + random()) / counts[difficulty],
    })),
  )
    .sort((first, second) => first.position - second.position)
    .map(slot => slot.difficulty);
}
