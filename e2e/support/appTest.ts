import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { openApp, type AppDriver, type AppOptions } from './appDriver';
import { startPreviewHost, type PreviewHost } from './previewServer';

export const NEW_STUDENT: AppOptions = { sample: 'newStudent' };

let host: PreviewHost;
before(async () => {
  host = await startPreviewHost();
});
after(() => host.close());

/** Defines a test in a fresh app. It also fails on a console error or a request beyond the preview's origin. */
export function testApp(
  name: string,
  options: AppOptions,
  runTest: (app: AppDriver) => Promise<void>,
): void {
  test(name, async () => {
    const app = await openApp(host, options);
    try {
      await runTest(app);
      assert.deepEqual(app.violations, []);
    } catch (error) {
      await app.page.screenshot({
        path: `build/failures/${name.replace(/\W+/g, '-')}.png`,
      });
      throw error;
    } finally {
      await app.close();
    }
  });
}
