import { createPhoneStorage } from './phoneStorage';

function createFixture() {
  const rows = new Map<string, string>();
  const assertVariableLimit = (keys: string[]) =>
    expect(keys.length).toBeLessThan(999);
  const database = {
    getAllKeys: async () => [...rows.keys()],
    async getMany(keys: string[]) {
      assertVariableLimit(keys);
      return Object.fromEntries(keys.map(key => [key, rows.get(key) ?? null]));
    },
    setMany: jest.fn(async (entries: Record<string, string>) => {
      await new Promise(resolve => setTimeout(resolve, 0));
      Object.entries(entries).forEach(([key, value]) => rows.set(key, value));
    }),
    async removeMany(keys: string[]) {
      assertVariableLimit(keys);
      keys.forEach(key => rows.delete(key));
    },
  };
  return { database, storage: createPhoneStorage(database) };
}

const MANY_ENTRIES = Object.fromEntries(
  Array.from({ length: 1201 }, (_, index) => [`key${index}`, `${index}`]),
);

it('runs a read after an earlier, slower write', async () => {
  const { storage } = createFixture();
  const [, values] = await Promise.all([
    storage.setMany({ goal: '20' }),
    storage.getMany(['goal', 'missing']),
  ]);
  expect(values).toEqual({ goal: '20', missing: null });
});

it('reports a failed write and runs the next call', async () => {
  const { storage, database } = createFixture();
  database.setMany.mockRejectedValueOnce(new Error('disk full'));
  const failedWrite = storage.setMany({ first: '1' });
  const nextWrite = storage.setMany({ second: '2' });
  await expect(failedWrite).rejects.toThrow('disk full');
  await nextWrite;
  expect(await storage.getAllKeys()).toEqual(['second']);
});

it('writes all entries in one transaction', async () => {
  const { storage, database } = createFixture();
  await storage.setMany(MANY_ENTRIES);
  expect(database.setMany.mock.calls).toEqual([[MANY_ENTRIES]]);
});

it('reads and removes more keys than SQLite binds at once', async () => {
  const { storage } = createFixture();
  await storage.setMany(MANY_ENTRIES);
  const keys = await storage.getAllKeys();
  expect(await storage.getMany(keys)).toEqual(MANY_ENTRIES);
  await storage.removeMany(keys);
  expect(await storage.getAllKeys()).toEqual([]);
});

it.each([
  ['ASCII', 'a'.repeat(2_000_000)],
  ['multibyte', '√'.repeat(700_000)],
])(
  'writes nothing when a value of %s text is too large to read',
  async (_, value) => {
    const { storage } = createFixture();
    await expect(storage.setMany({ small: '1', large: value })).rejects.toThrow(
      '"large"',
    );
    expect(await storage.getAllKeys()).toEqual([]);
  },
);
