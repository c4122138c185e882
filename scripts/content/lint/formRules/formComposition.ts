import { DOMAINS_BY_SECTION } from '../../../../src/domain/bank/taxonomy';
import { SECTION_RULES } from '../../../../src/domain/scoring';
import {
  FORM_DIFFICULTY_COUNTS,
  FORM_DIFFICULTY_TOLERANCE,
  FORM_DOMAIN_RANGES,
  FORM_NUMERIC_ENTRY_RANGES,
  isInRange,
  type Range,
} from '../../blueprint';
import { listFormDomains, type ResolvedForm } from '../../forms/resolvedForm';
import { countDifficulties } from '../measurements';
import { selectMessages, type Rule } from '../rule';

function findCountViolations(
  name: string,
  count: number,
  range: Range,
): string[] {
  return selectMessages([
    [
      !isInRange(count, range),
      `${count} ${name}; expected ${[...new Set(range)].join('–')}`,
    ],
  ]);
}

export const formComposition: Rule<ResolvedForm> = {
  name: 'form-composition',
  findViolations(form) {
    const { section, route, questions } = form;
    const { questionsPerModule } = SECTION_RULES[section];
    const domains = listFormDomains(form);
    return [
      ...findCountViolations('questions', questions.length, [
        questionsPerModule,
        questionsPerModule,
      ]),
      ...DOMAINS_BY_SECTION[section].flatMap(domain =>
        findCountViolations(
          `in ${domain}`,
          domains.filter(other => other === domain).length,
          FORM_DOMAIN_RANGES[domain],
        ),
      ),
      ...countDifficulties(questions).flatMap(({ difficulty, count }) => {
        const expected = FORM_DIFFICULTY_COUNTS[section][route][difficulty];
        return findCountViolations(difficulty, count, [
          expected - FORM_DIFFICULTY_TOLERANCE,
          expected + FORM_DIFFICULTY_TOLERANCE,
        ]);
      }),
      ...findCountViolations(
        'numeric entry',
        questions.filter(question => question.answers).length,
        FORM_NUMERIC_ENTRY_RANGES[section],
      ),
    ];
  },
};
