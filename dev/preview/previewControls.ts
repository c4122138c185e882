import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createPhoneStorage } from '../../src/services/phone/phoneStorage';
import type { FakeStoreOutcome } from '../billing.fake';
import { createFakeClock } from '../clock.fake';
import {
  generateHistory,
  SAMPLE_PROFILES,
  type SampleName,
} from '../sampleHistories';
import { createFakeServices, LIFETIME_PURCHASE } from '../services.fake';
import { injectStorageFaults, type StorageMode } from '../storage.fake';
import { readPreviewSettings, writePreviewSettings } from './previewSettings';

/** Builds the preview's services, and the controls with which the dev panel and the end-to-end tests drive them. */
export function createPreview() {
  const settings = readPreviewSettings();
  const clock = createFakeClock(
    () => Date.now() + settings.clockOffsetMs,
    settings.timeZone,
  );
  const database = createPhoneStorage(createAsyncStorage('upslope-preview'));
  let storageMode = settings.storageMode;
  const services = createFakeServices({
    clock,
    storage: injectStorageFaults(database, () => storageMode),
    billingOptions: {
      initialOutcome: settings.storeOutcome,
      initialPurchase: settings.purchase,
      onChange: purchase =>
        writePreviewSettings({
          purchase,
          storeOutcome: services.billing.getOutcome(),
        }),
    },
  });
  services.reminders.isPermitted = settings.areNotificationsPermitted;

  /** Takes effect at the next launch. */
  function addClosedTime(durationMs: number) {
    writePreviewSettings({
      clockOffsetMs: readPreviewSettings().clockOffsetMs + durationMs,
    });
  }

  /** Replaces the stored data. Reload afterward: until then the running app cannot write. */
  async function replaceStoredData(entries: Record<string, string>) {
    storageMode = 'full';
    await database.removeMany(await database.getAllKeys());
    await database.setMany(entries);
  }

  const controls = {
    services,
    database,
    addClosedTime,
    replaceStoredData,
    advanceTime(durationMs: number) {
      clock.advanceTime(durationMs);
      addClosedTime(durationMs);
    },
    setTimeZone(timeZone: string) {
      clock.setTimeZone(timeZone);
      writePreviewSettings({ timeZone });
    },
    setStoreOutcome(storeOutcome: FakeStoreOutcome) {
      services.billing.setOutcome(storeOutcome);
      writePreviewSettings({ storeOutcome });
    },
    setStorageMode(mode: StorageMode) {
      storageMode = mode;
      writePreviewSettings({ storageMode });
    },
    setNotificationsPermitted(areNotificationsPermitted: boolean) {
      services.reminders.isPermitted = areNotificationsPermitted;
      writePreviewSettings({ areNotificationsPermitted });
    },
    /** react-native-web derives AppState from the document's visibility. */
    setForeground(isForeground: boolean) {
      Object.defineProperty(document, 'visibilityState', {
        value: isForeground ? 'visible' : 'hidden',
        configurable: true,
      });
      document.dispatchEvent(new Event('visibilitychange'));
    },
    async loadSample(sampleName: SampleName) {
      await replaceStoredData(
        Object.fromEntries(
          await generateHistory(SAMPLE_PROFILES[sampleName], clock),
        ),
      );
      writePreviewSettings({
        purchase: LIFETIME_PURCHASE,
        storeOutcome: 'succeed',
      });
    },
    async simulateFreshInstall() {
      await replaceStoredData({});
      writePreviewSettings({
        purchase: null,
        storeOutcome: 'succeed',
        clockOffsetMs: 0,
        storageMode: 'working',
      });
    },
  };
  return { services, controls };
}

export type PreviewControls = ReturnType<typeof createPreview>['controls'];

declare global {
  interface Window {
    previewControls: PreviewControls;
  }
}
