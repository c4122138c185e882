import type { EdgeInsets } from 'react-native-safe-area-context';
import type { StoreEntitlement } from '../../src/domain/entitlement';
import type { FakeStoreOutcome } from '../billing.fake';
import type { StorageMode } from '../storage.fake';

export const SETTINGS_KEY = 'upslopePreview';

export const DEVICES = {
  phone: {
    width: 390,
    height: 844,
    insets: { top: 47, bottom: 34, left: 0, right: 0 },
  },
  smallPhone: {
    width: 320,
    height: 568,
    insets: { top: 20, bottom: 0, left: 0, right: 0 },
  },
  landscapePhone: {
    width: 844,
    height: 390,
    insets: { top: 0, bottom: 21, left: 47, right: 47 },
  },
  tablet: {
    width: 1080,
    height: 810,
    insets: { top: 24, bottom: 20, left: 0, right: 0 },
  },
} satisfies Record<
  string,
  { width: number; height: number; insets: EdgeInsets }
>;

export type DeviceName = keyof typeof DEVICES;

/** The state of the simulated phone and store. It survives a reload, as theirs survives a relaunch. */
export interface PreviewSettings {
  device: DeviceName;
  fontScale: number;
  storeOutcome: FakeStoreOutcome;
  purchase: StoreEntitlement | null;
  clockOffsetMs: number;
  timeZone: string;
  storageMode: StorageMode;
  areNotificationsPermitted: boolean;
}

const DEFAULT_SETTINGS: PreviewSettings = {
  device: 'phone',
  fontScale: 1,
  storeOutcome: 'succeed',
  purchase: null,
  clockOffsetMs: 0,
  timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  storageMode: 'working',
  areNotificationsPermitted: true,
};

export function readPreviewSettings(): PreviewSettings {
  return {
    ...DEFAULT_SETTINGS,
    ...JSON.parse(localStorage.getItem(SETTINGS_KEY) ?? '{}'),
  };
}

export function writePreviewSettings(changes: Partial<PreviewSettings>): void {
  localStorage.setItem(
    SETTINGS_KEY,
    JSON.stringify({ ...readPreviewSettings(), ...changes }),
  );
}
