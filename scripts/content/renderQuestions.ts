import { mkdirSync, readdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import type { Page } from 'playwright-core';
import { z } from 'zod';
import type { GalleryRequest } from '../../dev/questionGallery/galleryApi';
import { launchChromium } from '../browser/launchChromium';
import { buildQuestionBank } from './bankBuild/compileBank';
import { formatFinding } from './lint/finding';
import { openGalleryPage } from './render/galleryPage';
import { getSheetName, selectQuestions } from './render/selectQuestions';
import { runCommand } from './runCommand';

const OUTPUT_DIRECTORY = 'build/questions';
const QUESTIONS_PER_PAGE = 60;

function parseOptions() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      figures: { type: 'boolean', default: false },
      dark: { type: 'boolean', default: false },
      rationales: { type: 'boolean', default: false },
      'check-only': { type: 'boolean', default: false },
      width: { type: 'string', default: '390' },
    },
  });
  const width = z.coerce
    .number()
    .int()
    .min(240)
    .max(1592)
    .safeParse(values.width);
  if (!width.success) {
    throw new Error(
      `--width must be an integer from 240 to 1592, but is "${values.width}"`,
    );
  }
  return { ...values, width: width.data, inputs: positionals };
}

/** Deletes the sheets of an earlier run, and returns a function that saves the page's sheets under `sheetName`. */
function createSheetWriter(page: Page, sheetName: string, width: number) {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  readdirSync(OUTPUT_DIRECTORY)
    .filter(name => name.replace(/-\d+\.png$/, '') === sheetName)
    .forEach(name => rmSync(join(OUTPUT_DIRECTORY, name), { force: true }));
  let sheetCount = 0;
  return async function saveSheets() {
    const regions = await page.evaluate(
      cardWidth => window.questionGallery.arrangeSheets(cardWidth),
      width,
    );
    for (const clip of regions) {
      sheetCount += 1;
      const path = join(OUTPUT_DIRECTORY, `${sheetName}-${sheetCount}.png`);
      await page.screenshot({ path, clip, fullPage: true });
      console.log(path);
    }
  };
}

runCommand(async () => {
  const { inputs, width, ...options } = parseOptions();
  const { entries, findings } = selectQuestions(inputs);
  const pathsById = new Map(
    entries.map(({ path, question }) => [question.id, path]),
  );
  const bank = await buildQuestionBank(
    entries
      .map(entry => entry.question)
      .filter(
        question =>
          !options.figures || question.figure || question.choiceFigures,
      ),
  );
  const { questions } = bank;

  const browser = await launchChromium();
  try {
    const page = await openGalleryPage(browser, width);
    const sheetName = getSheetName(inputs) + (options.dark ? '-dark' : '');
    const saveSheets = options['check-only']
      ? undefined
      : createSheetWriter(page, sheetName, width);
    for (let start = 0; start < questions.length; start += QUESTIONS_PER_PAGE) {
      const request: GalleryRequest = {
        bank: {
          ...bank,
          questions: questions.slice(start, start + QUESTIONS_PER_PAGE),
        },
        width,
        colorScheme: options.dark ? 'dark' : 'light',
        showsRationales: options.rationales,
      };
      // Playwright serializes one string much faster than a large object.
      const layoutFindings = await page.evaluate(
        json => window.questionGallery.renderQuestions(JSON.parse(json)),
        JSON.stringify(request),
      );
      for (const finding of layoutFindings) {
        findings.push({ ...finding, path: pathsById.get(finding.id) ?? '' });
      }
      await saveSheets?.();
    }
  } finally {
    await browser.close();
  }

  findings.forEach(finding => console.log(formatFinding(finding)));
  console.log(`${questions.length} questions, ${findings.length} findings`);
  process.exitCode = findings.length > 0 ? 1 : 0;
});
