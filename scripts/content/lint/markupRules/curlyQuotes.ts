import type { Rule } from '../rule';
import { extractProse, quoteMatches } from '../text';

export const curlyQuotes: Rule<string> = {
  name: 'curly-quotes',
  findViolations: markup =>
    quoteMatches(extractProse(markup), /['"]/g).map(
      quote => `straight quote in ${quote}; use “ ” ‘ ’`,
    ),
};
