/** @jest-environment node */
import {
  DOMAINS_BY_SECTION,
  getSubskills,
  SECTIONS,
} from '../../../src/domain/bank/taxonomy';
import { FORM_DIFFICULTY_COUNTS, MIN_QUESTION_COUNTS } from '../blueprint';
import { FORM_RULES } from '../lint/formRules/formRules';
import { selectGroup } from '../lint/locatedBank';
import { countDifficulties } from '../lint/measurements';
import { createBlueprintBank } from '../lint/testFixtures';
import { assembleSection } from './assembleSection';

const BANK = createBlueprintBank();

describe.each(SECTIONS)('%s', section => {
  const forms = assembleSection(section, BANK, 8);
  const usedQuestions = forms.flatMap(form => form.questions);

  test('assembles 24 forms that satisfy the form rules', () => {
    expect(forms).toHaveLength(24);
    expect(
      forms.flatMap(form =>
        FORM_RULES.flatMap(rule => rule.findViolations(form)),
      ),
    ).toEqual([]);
  });

  test('uses no question twice', () => {
    expect(new Set(usedQuestions).size).toBe(usedQuestions.length);
  });

  test('meets the difficulty mix exactly', () => {
    for (const { route, questions } of forms) {
      expect(
        Object.fromEntries(
          countDifficulties(questions).map(({ difficulty, count }) => [
            difficulty,
            count,
          ]),
        ),
      ).toEqual(FORM_DIFFICULTY_COUNTS[section][route]);
    }
  });

  test('uses each subskill in proportion to the blueprint', () => {
    for (const subskill of DOMAINS_BY_SECTION[section].flatMap(getSubskills)) {
      const expectedCount =
        (usedQuestions.length * MIN_QUESTION_COUNTS[subskill]) / 1100;
      expect(
        Math.abs(selectGroup(usedQuestions, subskill).length - expectedCount),
      ).toBeLessThan(3);
    }
  });

  test('does not depend on the order of the questions', () => {
    expect(assembleSection(section, BANK.toReversed(), 1)).toEqual(
      forms.slice(0, 3),
    );
  });
});

test('names forms by section, route and number', () => {
  expect(assembleSection('MATH', BANK, 1).map(form => form.id)).toEqual([
    'math-m1-1',
    'math-easy-1',
    'math-hard-1',
  ]);
});

test('gives every Reading and Writing form each subskill', () => {
  const subskillCounts = assembleSection('RW', BANK, 8).map(
    form => new Set(form.questions.map(question => question.subskill)).size,
  );
  expect(new Set(subskillCounts)).toEqual(new Set([11]));
});

test('substitutes within the domain for a subskill without questions', () => {
  expect(
    assembleSection(
      'RW',
      BANK.filter(question => question.subskill !== 'Inferences'),
      1,
    ),
  ).toHaveLength(3);
});

test('names the form that the supply cannot fill', () => {
  expect(() =>
    assembleSection('RW', selectGroup(BANK, 'Cross-Text Connections'), 1),
  ).toThrow(/Cannot assemble rw-m1-1.*0 in Information and Ideas/);
});
