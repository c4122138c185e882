import type { HostInstance } from 'react-native';
import type { StoreEntitlement } from '../src/domain/entitlement';
import { loadBank } from '../src/services/bankLoader';
import type { KeyValueStorage, Services } from '../src/services/types';
import { createFakeBilling, type FakeBillingOptions } from './billing.fake';
import type { FakeClock } from './clock.fake';
import { createFakeReminders } from './reminders.fake';

export const LIFETIME_PURCHASE: StoreEntitlement = {
  plan: 'lifetime',
  active: true,
  expiresAt: null,
  isExpiryEstimated: false,
  transactionId: 'fake-lifetime',
};

interface FakeServicesOptions<Storage> {
  clock: FakeClock;
  storage: Storage;
  billingOptions?: Omit<FakeBillingOptions, 'clock'>;
}

/** Every service as a stand-in, with the real bank. */
export function createFakeServices<Storage extends KeyValueStorage>({
  clock,
  storage,
  billingOptions,
}: FakeServicesOptions<Storage>) {
  const wakeLock = {
    isEnabled: false,
    setEnabled(isEnabled: boolean) {
      wakeLock.isEnabled = isEnabled;
    },
  };
  const screenReader = {
    focusedElement: null as HostInstance | null,
    moveFocus(element: HostInstance) {
      screenReader.focusedElement = element;
    },
  };
  const billing = createFakeBilling({ clock, ...billingOptions });
  return {
    billing,
    clock,
    storage,
    reminders: createFakeReminders(),
    screenReader,
    wakeLock,
    loadBank,
    // A stand-in has no system interface to theme.
    setSystemTheme: () => {},
  } satisfies Services;
}
