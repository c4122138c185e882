import type { Figure } from '../../../src/domain/bank/figureSchema';
import type { MathTable } from '../../../src/domain/bank/mathLayout';
import type {
  BankContent,
  BankManifest,
  Question,
} from '../../../src/domain/bank/types';
import { SECTIONS } from '../../../src/domain/bank/taxonomy';
import {
  buildSearchIndex,
  type SearchIndex,
} from '../../../src/domain/search/searchIndex';
import {
  createBank,
  type Bank,
  type BundledContent,
} from '../../../src/services/bankLoader';
import { FORM_ROUTES } from '../blueprint';
import { buildMathTable } from './buildMathTable';
import { collectTex } from './collectTex';
import { sampleCurve } from './sampleCurve';

function addPolylines(figure: Figure): Figure {
  if (!('curves' in figure)) {
    return figure;
  }
  const curves = figure.curves.map(curve => ({
    ...curve,
    polylines: sampleCurve(curve, figure.x, figure.y),
  }));
  return { ...figure, curves };
}

/** Adds what the app cannot compute: sampled curves, typeset math and the search index. */
export async function compileContent(
  source: BundledContent,
): Promise<{ content: BundledContent; math: MathTable; search: SearchIndex }> {
  const content = {
    ...source,
    questions: source.questions.map(question => ({
      ...question,
      figure: question.figure && addPolylines(question.figure),
      choiceFigures: question.choiceFigures?.map(addPolylines),
    })),
    referenceSheet: source.referenceSheet.map(entry => ({
      ...entry,
      figure: entry.figure && addPolylines(entry.figure),
    })),
  };
  const math = await buildMathTable(collectTex(content));
  return { content, math, search: buildSearchIndex(content.questions, math) };
}

/** Returns a bank of only `questions`, without writing the bundled files. */
export async function buildQuestionBank(questions: Question[]): Promise<Bank> {
  const { content, math, search } = await compileContent({
    questions,
    forms: [],
    flashcards: [],
    referenceSheet: [],
  });
  return createBank(content, math, search);
}

export function createManifest({
  questions,
  forms,
  flashcards,
}: BankContent): BankManifest {
  const formCounts = SECTIONS.flatMap(section =>
    FORM_ROUTES.map(
      route =>
        forms.filter(form => form.section === section && form.route === route)
          .length,
    ),
  );
  return {
    questionCount: questions.length,
    flashcardCount: flashcards.length,
    fullTestCount: Math.min(...formCounts),
  };
}
