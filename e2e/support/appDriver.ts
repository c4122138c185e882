import type { Locator, Page } from 'playwright-core';
import type { PreviewControls } from '../../dev/preview/previewControls';
import {
  DEVICES,
  SETTINGS_KEY,
  type PreviewSettings,
} from '../../dev/preview/previewSettings';
import type { SampleName } from '../../dev/sampleHistories';
import type { PreviewHost } from './previewServer';

const ACTION_TIMEOUT_MS = 30_000;
/** 10:00 on Monday 1 March 2027 in New York. */
const DEFAULT_START_TIME = '2027-03-01T15:00:00Z';

type Role = Parameters<Page['getByRole']>[0];
type ControlMethod = {
  [Name in keyof PreviewControls]: PreviewControls[Name] extends (
    ...parameters: never[]
  ) => unknown
    ? Name
    : never;
}[keyof PreviewControls];

export interface AppOptions extends Partial<PreviewSettings> {
  /** Without it the app starts as a fresh install. */
  sample?: SampleName;
  colorScheme?: 'light' | 'dark';
  startTime?: string;
  deviceScaleFactor?: number;
}

/** Opens the phone page in its own browser context. */
export async function openApp(
  host: PreviewHost,
  {
    sample,
    colorScheme,
    startTime = DEFAULT_START_TIME,
    deviceScaleFactor,
    ...overrides
  }: AppOptions = {},
) {
  const settings = {
    timeZone: 'America/New_York',
    clockOffsetMs: Date.parse(startTime) - Date.now(),
    ...overrides,
  };
  const { width, height } = DEVICES[settings.device ?? 'phone'];
  const context = await host.browser.newContext({
    viewport: { width, height },
    deviceScaleFactor,
    colorScheme,
    hasTouch: true,
    timezoneId: settings.timeZone,
    storageState: {
      cookies: [],
      origins: [
        {
          origin: host.origin,
          localStorage: [
            { name: SETTINGS_KEY, value: JSON.stringify(settings) },
          ],
        },
      ],
    },
  });
  const page = await context.newPage();
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);

  /** Console errors, uncaught exceptions and requests beyond the preview's origin. */
  const violations: string[] = [];
  page.on(
    'console',
    message => message.type() === 'error' && violations.push(message.text()),
  );
  page.on('pageerror', error => violations.push(error.message));
  page.on(
    'request',
    request =>
      !request.url().startsWith(host.origin) &&
      violations.push(`Request to ${request.url()}`),
  );

  const findRole = (role: Role, name: string | RegExp): Locator =>
    page.getByRole(role, { name, exact: true }).last();
  const findText = (text: string | RegExp): Locator =>
    page.getByText(text, { exact: true }).filter({ visible: true });

  async function runControl<Name extends ControlMethod>(
    name: Name,
    ...parameters: Parameters<PreviewControls[Name]>
  ) {
    await page.evaluate(
      ([methodName, values]) =>
        Reflect.apply(window.previewControls[methodName], undefined, values),
      [name, parameters] as const,
    );
  }

  async function loadPhonePage() {
    await page.goto(`${host.origin}/phone.html`);
    await page.getByRole('button').first().waitFor();
  }

  /** Resolves once the database holds every write that the app has started. */
  async function readStoredData(): Promise<Record<string, string | null>> {
    return page.evaluate(async () => {
      const { database } = window.previewControls;
      return database.getMany(await database.getAllKeys());
    });
  }

  await loadPhonePage();
  if (sample !== undefined) {
    await runControl('loadSample', sample);
    await loadPhonePage();
  }

  return {
    page,
    violations,
    findRole,
    findText,
    runControl,
    readStoredData,
    tap: (name: string | RegExp, role: Role = 'button') =>
      findRole(role, name).click(),
    openTab: (name: string) => findRole('tab', name).click(),
    waitForText: (text: string | RegExp) => findText(text).first().waitFor(),
    /** Kills the app and reopens it `closedMs` later. */
    async relaunch(closedMs = 0) {
      await readStoredData();
      await runControl('addClosedTime', closedMs);
      await loadPhonePage();
    },
    close: () => context.close(),
  };
}

export type AppDriver = Awaited<ReturnType<typeof openApp>>;
