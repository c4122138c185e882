import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { parseArgs } from 'node:util';
import { stringify } from 'yaml';
import { SECTIONS } from '../../src/domain/bank/taxonomy';
import { FORM_COUNT_PER_ROUTE } from './blueprint';
import { assembleSection } from './forms/assembleSection';
import { getFormFilePath, loadLocatedQuestions } from './loadContent';
import { runCommand } from './runCommand';

runCommand(() => {
  const { values } = parseArgs({ options: { count: { type: 'string' } } });
  const countPerRoute = Number(values.count ?? FORM_COUNT_PER_ROUTE);
  if (!Number.isInteger(countPerRoute) || countPerRoute < 1) {
    throw new Error(
      `--count must be a positive integer, but is "${values.count}"`,
    );
  }
  const bankQuestions = loadLocatedQuestions();
  // Both sections are assembled before either is written, so a failure changes no file.
  const files = SECTIONS.map(section => ({
    section,
    forms: assembleSection(section, bankQuestions, countPerRoute).map(
      ({ id, route, questions }) => ({
        id,
        route,
        questionIds: questions.map(question => question.id),
      }),
    ),
  }));
  for (const file of files) {
    const path = getFormFilePath(file.section);
    mkdirSync(dirname(path), { recursive: true });
    writeFileSync(path, stringify(file));
    console.log(`${path}: ${file.forms.length} forms`);
  }
});
