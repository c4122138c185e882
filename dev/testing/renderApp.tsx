import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { UpslopeApp } from '../../src/UpslopeApp';
import { createTestPhone, type TestPhoneOptions } from './storeHarness';

export type TestPhone = ReturnType<typeof createTestPhone>;

/** Advances Jest's fake timers and lets the resulting promises and renders finish. */
export async function advanceTimers(durationMs = 0): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function renderApp(phone: TestPhone): Promise<void> {
  render(
    <SafeAreaProvider>
      <UpslopeApp services={phone.services} fontScale={1} />
    </SafeAreaProvider>,
  );
  await advanceTimers();
}

/** A phone whose student has paid and finished Onboarding. */
export async function createOnboardedPhone(
  options?: TestPhoneOptions,
): Promise<TestPhone> {
  const phone = createTestPhone(options);
  const { actions } = await phone.launchApp();
  actions.updateSettings({ onboarded: true });
  await actions.saveNow();
  return phone;
}

export async function pressControl(
  name: string | RegExp,
  role = 'button',
): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTimers();
}

export function readStoredRecord(phone: TestPhone, key: string): unknown {
  return JSON.parse(phone.memory.entries.get(key) ?? 'null');
}
