import {
  applyStoreAnswer,
  entitlementRecordSchema,
  estimateRenewalTime,
  isUnlocked,
  observeTime,
  type EntitlementRecord,
  type StoreEntitlement,
  type StoreName,
} from './entitlement';

const getTimeMs = (dayIndex: number) => Date.UTC(2027, 0, 1 + dayIndex);

const MONTHLY: StoreEntitlement = {
  plan: 'monthly',
  active: true,
  expiresAt: getTimeMs(31),
  isExpiryEstimated: false,
  transactionId: '1',
};
const LIFETIME: StoreEntitlement = {
  ...MONTHLY,
  plan: 'lifetime',
  expiresAt: null,
};

type DatedAnswer = [dayIndex: number, answer: StoreEntitlement | null];

function applyAnswers(
  answers: DatedAnswer[],
  storeName: StoreName = 'appStore',
) {
  return answers.reduce<EntitlementRecord | null>(
    (record, [dayIndex, answer]) =>
      applyStoreAnswer(record, answer, {
        nowMs: getTimeMs(dayIndex),
        storeName,
      }),
    null,
  );
}

const createEmptyAnswers = (...dayIndexes: number[]) =>
  dayIndexes.map((dayIndex): DatedAnswer => [dayIndex, null]);

describe('cached entitlement', () => {
  it('is locked without a purchase', () => {
    expect(isUnlocked(applyAnswers([[0, null]]), getTimeMs(0))).toBe(false);
  });

  it('holds a subscription until expiresAt plus 3 days', () => {
    const record = applyAnswers([[0, MONTHLY]]);
    expect(isUnlocked(record, getTimeMs(34) - 1)).toBe(true);
    expect(isUnlocked(record, getTimeMs(34))).toBe(false);
  });

  it('holds the lifetime plan indefinitely', () => {
    expect(isUnlocked(applyAnswers([[0, LIFETIME]]), getTimeMs(9999))).toBe(
      true,
    );
  });

  it('stays locked after a clock rollback', () => {
    const record = observeTime(applyAnswers([[0, MONTHLY]])!, getTimeMs(40));
    expect(isUnlocked(observeTime(record, getTimeMs(5)), getTimeMs(5))).toBe(
      false,
    );
  });

  it('round-trips through JSON and the schema', () => {
    const record = applyAnswers(
      [
        [0, LIFETIME],
        [1, null],
      ],
      'playStore',
    );
    expect(
      entitlementRecordSchema.parse(JSON.parse(JSON.stringify(record))),
    ).toEqual(record);
  });
});

describe('store answers', () => {
  it.each([MONTHLY, LIFETIME])(
    'locks at once when $plan is inactive',
    answer => {
      const record = applyAnswers([
        [0, answer],
        [1, { ...answer, active: false }],
      ]);
      expect(isUnlocked(record, getTimeMs(1))).toBe(false);
    },
  );

  it('does not extend or end a subscription when nothing is listed', () => {
    const record = applyAnswers(
      [
        [0, MONTHLY],
        [33, null],
      ],
      'playStore',
    );
    expect(isUnlocked(record, getTimeMs(33))).toBe(true);
    expect(isUnlocked(record, getTimeMs(34))).toBe(false);
  });

  it('unlocks in billing grace, when expiresAt is in the past', () => {
    expect(isUnlocked(applyAnswers([[45, MONTHLY]]), getTimeMs(45))).toBe(true);
  });

  it('unlocks after a wrong forward clock is corrected', () => {
    const record = applyAnswers([
      [0, MONTHLY],
      [900, null],
      [2, MONTHLY],
    ]);
    expect(isUnlocked(record, getTimeMs(2))).toBe(true);
  });

  it('keeps the lifetime plan when only an ended subscription is listed', () => {
    const record = applyAnswers([
      [0, LIFETIME],
      [40, { ...MONTHLY, active: false }],
    ]);
    expect(record).toMatchObject({ plan: 'lifetime', active: true });
  });
});

describe('an omitted lifetime purchase', () => {
  it.each<[string, StoreName, DatedAnswer[], boolean]>([
    [
      'is revoked after 30 days of omissions',
      'playStore',
      createEmptyAnswers(1, 15, 31),
      false,
    ],
    ['holds for 29 days', 'playStore', createEmptyAnswers(1, 15, 30), true],
    [
      'counts one omission per 24 hours',
      'playStore',
      createEmptyAnswers(1, 60, 60, 60.5),
      true,
    ],
    [
      'restarts the period when listed',
      'playStore',
      [
        [1, null],
        [15, null],
        [20, LIFETIME],
        [31, null],
      ],
      true,
    ],
    [
      'unlocks when listed after revocation',
      'playStore',
      [...createEmptyAnswers(1, 15, 31), [32, LIFETIME]],
      true,
    ],
    [
      'holds on the App Store',
      'appStore',
      createEmptyAnswers(1, 15, 31, 90),
      true,
    ],
  ])('%s', (_, storeName, answers, expected) => {
    const record = applyAnswers([[0, LIFETIME], ...answers], storeName);
    expect(isUnlocked(record, getTimeMs(90))).toBe(expected);
  });
});

describe('estimateRenewalTime', () => {
  const purchasedAt = new Date(2027, 0, 31, 12).getTime();

  it.each([
    ['monthly', new Date(2027, 0, 31, 12), new Date(2027, 1, 28, 12)],
    ['monthly', new Date(2027, 1, 28, 12), new Date(2027, 2, 31, 12)],
    ['yearly', new Date(2028, 5, 1), new Date(2029, 0, 31, 12)],
  ] as const)(
    'returns the next %s anniversary after %s',
    (plan, now, expected) => {
      expect(estimateRenewalTime(plan, purchasedAt, now.getTime())).toBe(
        expected.getTime(),
      );
    },
  );
});
