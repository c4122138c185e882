import { createMemoryStorage } from '../../../dev/storage.fake';
import { sessionSchema } from '../../domain/session/sessionSchema';
import format1 from './fixtures/format1.json';
import { loadStoredData, rebuildDerivedData } from './loadStoredData';
import { createRecordReader } from './recordReader';
import { KEY_PREFIXES, SINGLETON_KEYS } from './storageFormat';

const FIXTURE_KEYS = Object.keys(format1);
const SESSION_KEYS = FIXTURE_KEYS.filter(key =>
  key.startsWith(KEY_PREFIXES.session),
);

function openFixture() {
  const storage = createMemoryStorage(
    Object.entries(format1).map(([key, record]) => [
      key,
      JSON.stringify(record),
    ]),
  );
  return { storage, reader: createRecordReader(storage.getMany) };
}

describe('the fixture of storage format 1', () => {
  test('loads without data loss', async () => {
    const { storage, reader } = openFixture();
    expect(await loadStoredData(storage, reader)).toEqual({
      status: 'loaded',
      unsavedRecords: {},
      data: {
        ...Object.fromEntries(SINGLETON_KEYS.map(key => [key, format1[key]])),
        activity: { '2027-03': format1['activity/2027-03'] },
        history: { 0: format1['history/0'] },
        activeSessions: [format1[SESSION_KEYS[2]]],
      },
    });
    expect(reader.getDamagedKeys()).toEqual([]);
  });

  test('has sessions that load without data loss', async () => {
    const sessions = await openFixture().reader.readRecords(
      SESSION_KEYS,
      sessionSchema,
    );
    expect([...sessions.values()]).toEqual(
      SESSION_KEYS.map(key => format1[key]),
    );
  });

  test('has summaries that equal a rebuild', async () => {
    expect(
      (await rebuildDerivedData(openFixture().reader, FIXTURE_KEYS)).summaries,
    ).toEqual(format1.summaries);
  });
});

describe('migrations', () => {
  const changeGoal = convertGoal => entries => {
    const settings = JSON.parse(entries.settings);
    return {
      settings: JSON.stringify({
        ...settings,
        dailyGoal: convertGoal(settings.dailyGoal),
      }),
    };
  };
  const MIGRATIONS = [
    changeGoal(goal => goal + 1),
    changeGoal(goal => goal * 2),
  ];

  test('run in order, once', async () => {
    const { storage, reader } = openFixture();
    await loadStoredData(storage, reader, MIGRATIONS);
    expect(
      (await loadStoredData(storage, reader, MIGRATIONS)).data.settings
        .dailyGoal,
    ).toBe(62);
  });

  test('write nothing when one of them throws', async () => {
    const { storage, reader } = openFixture();
    await expect(
      loadStoredData(storage, reader, [...MIGRATIONS, () => JSON.parse('{')]),
    ).rejects.toThrow(SyntaxError);
    expect(storage.entries).toEqual(openFixture().storage.entries);
  });
});
