import { FORM_MAX_RUN_LENGTH } from '../../blueprint';
import { listRunLengths } from '../../collections';
import type { ResolvedForm } from '../../forms/resolvedForm';
import { getCorrectAnswer } from '../../loadContent';
import { selectMultipleChoice } from '../measurements';
import type { Rule } from '../rule';

export const formKeyRuns: Rule<ResolvedForm> = {
  name: 'form-key-runs',
  findViolations: ({ questions }) =>
    listRunLengths(selectMultipleChoice(questions).map(getCorrectAnswer))
      .filter(length => length > FORM_MAX_RUN_LENGTH)
      .map(
        length =>
          `one key letter runs ${length} times; the maximum is ${FORM_MAX_RUN_LENGTH}`,
      ),
};
