import type { Figure } from '../../../../src/domain/bank/figureSchema';
import { findMissingGlyphs } from '../markupRules/glyphCoverage';
import { selectMessages, type Rule } from '../rule';

const LABEL_KEYS = ['label', 'xLabel', 'name', 'text', 'categories'];

function listLabels(value: unknown, key: string): string[] {
  if (typeof value === 'string') {
    return LABEL_KEYS.includes(key) ? [value] : [];
  }
  if (Array.isArray(value)) {
    return value.flatMap(item => listLabels(item, key));
  }
  return typeof value === 'object' && value !== null
    ? Object.entries(value).flatMap(([childKey, child]) =>
        listLabels(child, childKey),
      )
    : [];
}

export const plainLabels: Rule<Figure> = {
  name: 'figure-labels',
  findViolations: figure => [
    ...listLabels(figure, 'figure').flatMap(label => [
      ...selectMessages([
        [
          /[\\*^]|<u>/.test(label),
          `label "${label}" is plain text and takes no markup`,
        ],
      ]),
      ...findMissingGlyphs(label),
    ]),
    ...selectMessages([
      [
        'description' in figure && figure.description.trim() === '',
        'description is empty',
      ],
    ]),
  ],
};
