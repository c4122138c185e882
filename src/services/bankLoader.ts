import type { Figure } from '../domain/bank/figureSchema';
import type { MathTable } from '../domain/bank/mathLayout';
import type { BankContent, Question } from '../domain/bank/types';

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
}

export function createBank(content: BundledContent, math: MathTable): Bank {
  const questionsById = new Map(
    content.questions.map(question => [question.id, question]),
  );
  return { ...content, questionsById, math };
}

/** Evaluates the generated bank modules, which the content build has already validated. */
export async function loadBank(): Promise<Bank> {
  const [contentModule, mathModule] = await Promise.all([
    import('../assets/bank/content.json'),
    import('../assets/bank/math.json'),
  ]);
  // TypeScript widens the literals and tuples of a JSON module.
  const content: unknown = contentModule.default;
  return createBank(content as BundledContent, mathModule.default);
}
