import { FORM_MAX_RUN_LENGTH } from '../../blueprint';
import { listAdjacentPairs, listRunLengths } from '../../collections';
import {
  compareFormOrder,
  INTERLEAVED_SUBSKILLS,
  listFormDomains,
  type ResolvedForm,
} from '../../forms/resolvedForm';
import { selectMessages, type Rule } from '../rule';

export const formOrder: Rule<ResolvedForm> = {
  name: 'form-order',
  findViolations(form) {
    const conventionsRuns = listRunLengths(
      form.questions
        .map(question => question.subskill)
        .filter(subskill => INTERLEAVED_SUBSKILLS.includes(subskill)),
    );
    return selectMessages([
      ...listAdjacentPairs(form.questions).map(
        ([question, next]) =>
          [
            compareFormOrder(question, next) > 0,
            `${next.id} must precede ${question.id}`,
          ] as const,
      ),
      [
        conventionsRuns.length === 2,
        'the two Conventions subskills are not interleaved',
      ],
      [
        form.section === 'MATH' &&
          listRunLengths(listFormDomains(form)).some(
            length => length > FORM_MAX_RUN_LENGTH,
          ),
        `one domain runs more than ${FORM_MAX_RUN_LENGTH} times`,
      ],
    ]);
  },
};
