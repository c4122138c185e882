import {
  buildReviewOutlook,
  scheduleFlashcard,
  scheduleMiss,
  scheduleRecall,
} from './reviewSchedule';

const TODAY = '2027-03-01';

test('a first miss is due tomorrow with no lapses', () => {
  expect(scheduleMiss(undefined, TODAY)).toEqual({
    box: 1,
    dueDate: '2027-03-02',
    lapses: 0,
  });
});

test('a later miss resets to box 1 and adds a lapse', () => {
  expect(scheduleMiss({ box: 4, dueDate: TODAY, lapses: 1 }, TODAY)).toEqual({
    box: 1,
    dueDate: '2027-03-02',
    lapses: 2,
  });
});

test.each([
  [1, '2027-03-04'],
  [2, '2027-03-08'],
  [3, '2027-03-15'],
  [4, '2027-03-31'],
  [5, null],
])('a recall in box %i is next due on %s', (box, dueDate) => {
  expect(
    scheduleRecall({ box, dueDate: TODAY, lapses: 0 }, TODAY).dueDate,
  ).toBe(dueDate);
});

test.each([
  [false, 1],
  [true, 2],
])('a new flashcard with isKnown = %s goes to box %i', (isKnown, box) => {
  expect(scheduleFlashcard(undefined, isKnown, TODAY).box).toBe(box);
});

test('knowing a flashcard that is not due changes nothing', () => {
  const item = { box: 2, dueDate: '2027-03-02', lapses: 0 };
  expect(scheduleFlashcard(item, true, TODAY)).toBe(item);
});

describe('buildReviewOutlook', () => {
  const dueDates = {
    today: TODAY,
    overdue: '2027-02-01',
    soon: '2027-03-03',
    retired: null,
    removed: TODAY,
  };
  const items = Object.fromEntries(
    Object.entries(dueDates).map(([id, dueDate]) => [
      id,
      { box: 1, dueDate, lapses: 0 },
    ]),
  );
  const outlook = buildReviewOutlook(
    ['today', 'overdue', 'soon', 'retired', 'unseen'].map(id => ({ id })),
    items,
    TODAY,
  );

  test('lists due entries, longest overdue first', () => {
    expect(outlook.dueEntries).toEqual([{ id: 'overdue' }, { id: 'today' }]);
  });

  test('finds the next due date', () => {
    expect(outlook.nextDueDate).toBe('2027-03-03');
  });

  test('counts overdue entries toward today', () => {
    expect(outlook.weekLoad.map(day => day.count)).toEqual([
      2, 0, 1, 0, 0, 0, 0,
    ]);
  });
});
