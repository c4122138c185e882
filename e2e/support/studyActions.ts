import type { Locator } from 'playwright-core';
import type { AppDriver } from './appDriver';

export async function finishOnboarding(app: AppDriver): Promise<void> {
  await app.tap('Not sure yet');
  await app.tap('Continue');
  await app.tap('Start studying');
}

export function findBrowseRows(app: AppDriver): Locator {
  return app.page.getByRole('button', { name: / · (Easy|Medium|Hard)/ });
}
