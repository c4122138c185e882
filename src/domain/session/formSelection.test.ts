import { selectForm } from './formSelection';

const FORMS = ['first', 'second', 'third'].map(id => ({
  id,
  section: 'RW',
  route: 'none',
  questionIds: [`${id}-question`],
}));

function selectFormId(formStartTimes, seenIds = [], runningIds = []) {
  return selectForm('RW', 'none', {
    forms: FORMS,
    formStartTimes,
    isSeen: id => seenIds.includes(id),
    isRunning: id => runningIds.includes(id),
  }).id;
}

test('a form never taken comes first, even with seen questions', () => {
  expect(selectFormId({ first: 1, second: 2 }, ['third-question'])).toBe(
    'third',
  );
});

test('among forms never taken, the one with the fewest seen questions is selected', () => {
  expect(selectFormId({}, ['first-question'])).toBe('second');
});

test('a form that shares a question with an active session comes last', () => {
  expect(
    selectFormId({ first: 30, second: 10, third: 20 }, [], ['second-question']),
  ).toBe('third');
});

test('when all were taken, the least recent is selected', () => {
  expect(selectFormId({ first: 30, second: 10, third: 20 })).toBe('second');
});
