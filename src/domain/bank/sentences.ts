/** Abbreviations that do not end a sentence even before a capital letter or a digit. */
const ABBREVIATION_PATTERN =
  /(?:^|[^A-Za-z’])(?:Mrs?|Ms|Dr|Prof|St|Mt|Ft|Gen|Capt|Col|Lt|Rev|Sen|Gov|vs?|ca?|cf|e\.g|i\.e)$/;
/** Abbreviations that are also words, or that can end a sentence, unless a number follows. */
const NUMBER_PREFIX_PATTERN = /\b(?:[Nn]o|[Vv]ol|[Ff]ig|pp?|approx|al)$/;
const INITIAL_PATTERN = /(?:^|[\s(“.-])[A-ZÀ-Þ]$/;
/** After a capital letter and a period, these words show that the letter was not an initial. */
const SENTENCE_OPENER_PATTERN =
  /^(?:An?|The|This|That|These|Those|It|Its|He|She|They|We|His|Her|Their|In|On|At|As|By|For|If|But|Yet|When|While|However|Although|Because)[ ,]/;
const TERMINATOR_PATTERN = /[.?!…][”’)\]]*\s+/g;
const SENTENCE_START_PATTERN = /^[“‘([]*[^a-zß-ÿ.…\s“‘([]/;

function isAbbreviation(textBefore: string, textAfter: string): boolean {
  return (
    ABBREVIATION_PATTERN.test(textBefore) ||
    (NUMBER_PREFIX_PATTERN.test(textBefore) && /^\(?\d/.test(textAfter)) ||
    (INITIAL_PATTERN.test(textBefore) &&
      !SENTENCE_OPENER_PATTERN.test(textAfter))
  );
}

/** Splits one paragraph into sentences that keep their trailing space, so that they concatenate to `text`. */
export function splitSentences(text: string): string[] {
  const sentences: string[] = [];
  let startIndex = 0;
  for (const match of text.matchAll(TERMINATOR_PATTERN)) {
    const endIndex = match.index + match[0].length;
    const textAfter = text.slice(endIndex);
    const isBarePeriod = match[0].trim() === '.';
    if (
      SENTENCE_START_PATTERN.test(textAfter) &&
      !(isBarePeriod && isAbbreviation(text.slice(0, match.index), textAfter))
    ) {
      sentences.push(text.slice(startIndex, endIndex));
      startIndex = endIndex;
    }
  }
  return startIndex < text.length
    ? [...sentences, text.slice(startIndex)]
    : sentences;
}
