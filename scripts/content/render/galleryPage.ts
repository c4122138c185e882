import { resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import { build } from 'esbuild';
import type { Browser, Page } from 'playwright-core';

const GALLERY_DIRECTORY = 'dev/questionGallery';

/** Bundles in memory, so that concurrent runs share no file. */
async function bundleGallery(): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [`${GALLERY_DIRECTORY}/main.tsx`],
    bundle: true,
    write: false,
    jsx: 'automatic',
    alias: { 'react-native': 'react-native-web' },
    resolveExtensions: ['.web.js', '.tsx', '.ts', '.mjs', '.js'],
    // The gallery receives its bank as an argument and never loads the generated one.
    external: ['../assets/bank/*'],
    define: {
      __DEV__: 'false',
      global: 'globalThis',
      'process.env.NODE_ENV': '"production"',
    },
  });
  return outputFiles.map(file => file.text).join('\n');
}

/** Returns a page on which `window.questionGallery` is defined. */
export async function openGalleryPage(
  browser: Browser,
  width: number,
): Promise<Page> {
  const [page, content] = await Promise.all([
    browser.newPage({ viewport: { width, height: 844 } }),
    bundleGallery(),
  ]);
  await page.goto(pathToFileURL(resolve(GALLERY_DIRECTORY, 'index.html')).href);
  await page.addScriptTag({ content });
  return page;
}
