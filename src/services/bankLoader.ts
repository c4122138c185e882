import type { Figure } from '../domain/bank/figureSchema';
import type { MathTable } from '../domain/bank/mathLayout';
import type { BankContent, Question } from '../domain/bank/types';
import type { SearchIndex } from '../domain/search/searchIndex';

/** One entry of the Math reference sheet. `formulas` is in source markup. */
export interface ReferenceEntry {
  title: string;
  formulas: string;
  figure?: Figure;
}

/** The shape of src/assets/bank/content.json. */
export interface BundledContent extends BankContent {
  referenceSheet: ReferenceEntry[];
}

export interface Bank extends BundledContent {
  questionsById: ReadonlyMap<string, Question>;
  math: MathTable;
  searchIndex: SearchIndex;
}

export function createBank(
  content: BundledContent,
  math: MathTable,
  searchIndex: SearchIndex,
): Bank {
  const questionsById = new Map(
    content.questions.map(question => [question.id, question]),
  );
  return { ...content, questionsById, math, searchIndex };
}

/** Evaluates the generated bank modules, which the content build has already validated. */
export async function loadBank(): Promise<Bank> {
  const [contentModule, mathModule, searchModule] = await Promise.all([
    import('../assets/bank/content.json'),
    import('../assets/bank/math.json'),
    import('../assets/bank/search.json'),
  ]);
  // TypeScript widens the literals and tuples of a JSON module.
  const content: unknown = contentModule.default;
  return createBank(
    content as BundledContent,
    mathModule.default,
    searchModule.default,
  );
}
