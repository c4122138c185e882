import { groupItems } from '../../../../src/domain/collections';
import type { LocatedBank } from '../locatedBank';
import { locateMessages, selectMessages, type BankRule } from '../rule';

export const formMembership: BankRule<
  Pick<LocatedBank, 'questions' | 'forms'>
> = {
  name: 'form-membership',
  findViolations({ questions, forms }) {
    const sectionsById = new Map(
      questions.map(({ id, section }) => [id, section]),
    );
    const uses = forms.flatMap(form =>
      form.questionIds.map(questionId => ({ form, questionId })),
    );
    return [...groupItems(uses, use => use.questionId).values()].flatMap(
      group =>
        group.flatMap(({ form, questionId }, index) =>
          locateMessages(
            form,
            selectMessages([
              [
                sectionsById.get(questionId) !== form.section,
                `${questionId} is not a question of section ${form.section}`,
              ],
              [index > 0, `${questionId} is already in ${group[0]?.form.id}`],
            ]),
          ),
        ),
    );
  },
};
