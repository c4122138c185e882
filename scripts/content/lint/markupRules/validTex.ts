import { findTexError } from '../../typeset/typesetTex';
import { selectMessages, type Rule } from '../rule';
import { listTexExpressions } from '../text';

/**
 * Typesets the TeX in `markups` in advance, because typesetting is asynchronous.
 * The expressions in `cachedTex` are known to typeset.
 */
export async function createValidTexRule(
  markups: readonly string[],
  cachedTex?: ReadonlySet<string>,
): Promise<Rule<string>> {
  const errorsByTex = new Map<string, string | null>();
  for (const tex of new Set(markups.flatMap(listTexExpressions))) {
    errorsByTex.set(tex, cachedTex?.has(tex) ? null : await findTexError(tex));
  }
  return {
    name: 'valid-tex',
    findViolations: markup =>
      listTexExpressions(markup).flatMap(tex =>
        selectMessages([
          [
            Boolean(errorsByTex.get(tex)),
            `"${tex}" does not typeset: ${errorsByTex.get(tex)}`,
          ],
          [/(?<!\\)[%$]/.test(tex), `"${tex}" has an unescaped % or $`],
        ]),
      ),
  };
}
