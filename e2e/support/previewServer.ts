import type { Browser } from 'playwright-core';
import { launchChromium } from '../../scripts/browser/launchChromium';

export interface PreviewHost {
  browser: Browser;
  origin: string;
  close(): Promise<void>;
}

/** Serves the output of `npm run preview:build` on a free loopback port, and launches Chromium. */
export async function startPreviewHost(): Promise<PreviewHost> {
  const { preview } = await import('vite');
  const server = await preview({
    configFile: 'dev/vite.config.mjs',
    logLevel: 'silent',
    preview: { port: 0 },
  });
  const browser = await launchChromium();
  return {
    browser,
    origin: new URL(server.resolvedUrls?.local[0] ?? '').origin,
    async close() {
      await browser.close();
      await server.close();
    },
  };
}
