import type { Services } from '../services/types';
import { createClockActions } from './clockActions';
import { createHistoryActions } from './historyActions';
import { loadStoredData } from './persistence/loadStoredData';
import { createRecordReader } from './persistence/recordReader';
import { createPurchaseActions } from './purchaseActions';
import { createSessionActions } from './sessionActions';
import { createStoreCore } from './storeCore';
import { createStudyActions } from './studyActions';

export function createStudyStore(services: Services) {
  const core = createStoreCore(services);
  const { store } = core;
  const sessionActions = createSessionActions(core);
  const clockActions = createClockActions(core, sessionActions);
  const purchaseActions = createPurchaseActions(core, () =>
    clockActions.synchronizeClock({ wasAppClosed: true }),
  );

  /** Reads the stored data and applies the cached entitlement. After a failure it can be called again. */
  async function launch(): Promise<void> {
    store.setState({ loadStatus: 'loading' });
    const reader = createRecordReader(keys => services.storage.getMany(keys));
    const result = await loadStoredData(services.storage, reader).catch(() => ({
      status: 'failed' as const,
    }));
    if (result.status !== 'loaded') {
      store.setState({ loadStatus: result.status });
      return;
    }
    store.setState(result.data);
    core.commitRepairs(reader, result.unsavedRecords);
    await purchaseActions.applyCachedAccess();
    store.setState({ loadStatus: 'ready' });
  }

  const actions = {
    launch,
    ...sessionActions,
    ...clockActions,
    ...purchaseActions,
    ...createStudyActions(core),
    ...createHistoryActions(core),
  };
  return { store, actions, services };
}

export type StudyStore = ReturnType<typeof createStudyStore>;
export type StudyActions = StudyStore['actions'];
