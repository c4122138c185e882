import { getCurrentModule } from '../../src/domain/session/sessionQueries';
import {
  sessionSchema,
  type Session,
} from '../../src/domain/session/sessionSchema';
import { createStudyStore } from '../../src/store/createStudyStore';
import { KEY_PREFIXES } from '../../src/store/persistence/storageFormat';
import type { FakeBillingOptions } from '../billing.fake';
import { createFakeClock } from '../clock.fake';
import { createFakeServices, LIFETIME_PURCHASE } from '../services.fake';
import { createSimulatedStudent } from '../simulatedStudent';
import {
  createMemoryStorage,
  injectStorageFaults,
  type StorageMode,
} from '../storage.fake';

export interface TestPhoneOptions {
  startTime?: string;
  timeZone?: string;
  entries?: Iterable<readonly [string, string]>;
  billingOptions?: Omit<FakeBillingOptions, 'clock'>;
}

/** A phone whose storage, clock and store outlive the app. The clock moves only on request. */
export function createTestPhone({
  startTime = '2027-03-01T15:00:00Z',
  timeZone = 'America/New_York',
  entries,
  billingOptions = { initialPurchase: LIFETIME_PURCHASE },
}: TestPhoneOptions = {}) {
  const memory = createMemoryStorage(entries);
  const faults: { storageMode: StorageMode } = { storageMode: 'working' };
  const clock = createFakeClock(() => Date.parse(startTime), timeZone);
  const services = createFakeServices({
    clock,
    storage: injectStorageFaults(memory, () => faults.storageMode),
    billingOptions,
  });

  /** Starts a new app process. Whatever an earlier one has not written is lost. */
  async function launchApp() {
    const studyStore = createStudyStore(services);
    await studyStore.actions.launch();
    if (studyStore.store.getState().loadStatus === 'ready') {
      await studyStore.actions.refreshEntitlement();
    }
    const student = createSimulatedStudent(studyStore);
    return {
      ...student,
      actions: studyStore.actions,
      getState: studyStore.store.getState,
      getModule: (sessionId: string) =>
        getCurrentModule(student.requireSession(sessionId)),
      startQuick10: () =>
        student.startSession(studyStore.actions.planDrill({ kind: 'quick10' })),
    };
  }

  function readStoredSessions(): Session[] {
    return [...memory.entries]
      .filter(([key]) => key.startsWith(KEY_PREFIXES.session))
      .map(([, text]) => sessionSchema.parse(JSON.parse(text)));
  }

  return { memory, faults, clock, services, launchApp, readStoredSessions };
}
