import type { BundledContent } from '../../../src/services/bankLoader';
import { listTexExpressions } from '../lint/text';

function listStrings(value: unknown): string[] {
  if (typeof value === 'string') {
    return [value];
  }
  return typeof value === 'object' && value !== null
    ? Object.values(value).flatMap(listStrings)
    : [];
}

/** Maps each TeX expression in any text field of `content` to the id of the first item that has it. */
export function collectTex({
  questions,
  flashcards,
  referenceSheet,
}: BundledContent): Map<string, string> {
  const itemIdsByTex = new Map<string, string>();
  for (const item of [...questions, ...flashcards, ...referenceSheet]) {
    for (const tex of listStrings(item)
      .filter(text => text.includes('\\'))
      .flatMap(listTexExpressions)) {
      if (!itemIdsByTex.has(tex)) {
        itemIdsByTex.set(tex, 'id' in item ? item.id : item.title);
      }
    }
  }
  return itemIdsByTex;
}
