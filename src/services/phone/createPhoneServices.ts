import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { AccessibilityInfo, Appearance, Platform } from 'react-native';
import { getTimeZone } from 'react-native-localize';
import NativeStoreBilling from '../../../specs/NativeStoreBilling';
import NativeWakeLock from '../../../specs/NativeWakeLock';
import { loadBank } from '../bankLoader';
import type { Clock, Services } from '../types';
import { createPhoneBilling } from './phoneBilling';
import { createPhoneReminders } from './phoneReminders';
import { createPhoneStorage } from './phoneStorage';

/** Call this once, at the top level of the entry module. */
export function createPhoneServices(databaseName = 'upslope'): Services {
  // Hermes caches the time zone until restart, so the zone is read from the system.
  const clock: Clock = { getTimeMs: () => Date.now(), getTimeZone };
  return {
    billing: createPhoneBilling({
      storeModule: NativeStoreBilling,
      storeName: Platform.OS === 'ios' ? 'appStore' : 'playStore',
      clock,
    }),
    clock,
    reminders: createPhoneReminders(clock),
    screenReader: {
      moveFocus: element =>
        AccessibilityInfo.sendAccessibilityEvent(element, 'focus'),
    },
    storage: createPhoneStorage(createAsyncStorage(databaseName)),
    wakeLock: NativeWakeLock,
    loadBank,
    setSystemTheme: theme =>
      Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
  };
}
