import {
  parseMarkup,
  type InlineSpan,
  type MarkupBlock,
  type TextStyleName,
} from '../../domain/bank/markup';
import {
  getMathLayout,
  type GlyphChunk,
  type MathTable,
} from '../../domain/bank/mathLayout';
import { splitSentences } from '../../domain/bank/sentences';
import { getSpokenBlockText } from '../../domain/bank/spokenText';
import { sumValues } from '../../domain/collections';

interface RunBase {
  sentenceIndex?: number;
}

export interface TextRun extends RunBase {
  kind: 'text';
  text: string;
  styles: readonly TextStyleName[];
  isMath: boolean;
}

export interface GlyphRun extends RunBase {
  kind: 'glyphs';
  chunk: GlyphChunk;
  hasTrailingSpace?: boolean;
}

export type InlineRun = TextRun | GlyphRun;

export interface RichBlock {
  kind: MarkupBlock['kind'];
  runs: InlineRun[];
  /** Undefined if a screen reader can read the visible text as it is. */
  spokenText: string | undefined;
}

const NO_BREAK_SPACE = '\u00a0';
/** Stands for a math run during sentence splitting. It can start a sentence and is not an initial. */
const MATH_PLACEHOLDER = '0';
/** No longer than a common long word, so that merging leaves the line ends about as even. */
const MAX_MERGED_LENGTH = 12;

function createMathTextRuns(text: string): TextRun[] {
  // split() alternates upright text (even index) and italic text (odd index).
  return text
    .split('*')
    .map((part, index): TextRun => ({
      kind: 'text',
      text: part,
      styles: index % 2 === 0 ? [] : ['italic'],
      isMath: true,
    }))
    .filter(run => run.text !== '');
}

function createMathRuns(tex: string, math: MathTable): InlineRun[] {
  const layout = getMathLayout(tex, math);
  if (layout.kind === 'text') {
    return createMathTextRuns(
      layout.chunks
        .map(chunk => chunk.replaceAll(' ', NO_BREAK_SPACE))
        .join(' '),
    );
  }
  return layout.chunks.flatMap((chunk, index): InlineRun[] => [
    ...(index === 0 ? [] : createMathTextRuns(' ')),
    { kind: 'glyphs', chunk },
  ]);
}

function createSpanRuns(span: InlineSpan, math: MathTable): InlineRun[] {
  return span.kind === 'math'
    ? createMathRuns(span.tex, math)
    : [{ ...span, isMath: false }];
}

export function isTextRun(run: InlineRun): run is TextRun {
  return run.kind === 'text';
}

export function createRichBlocks(markup: string, math: MathTable): RichBlock[] {
  return parseMarkup(markup).map(block => {
    const runs =
      block.kind === 'displayMath'
        ? createMathRuns(block.tex, math)
        : block.spans.flatMap(span => createSpanRuns(span, math));
    const spokenText = getSpokenBlockText(block, math);
    const isReadable =
      runs.every(isTextRun) &&
      runs.map(run => run.text).join('') === spokenText;
    return {
      kind: block.kind,
      runs,
      spokenText: isReadable ? undefined : spokenText,
    };
  });
}

function getProseText(run: InlineRun): string {
  return isTextRun(run) && !run.isMath ? run.text : MATH_PLACEHOLDER;
}

/** Splits runs at sentence ends and numbers the sentences from 0. A sentence never spans blocks. */
export function assignSentenceIndexes(blocks: RichBlock[]): RichBlock[] {
  let sentenceIndex = -1;
  return blocks.map(block => {
    const sentences = splitSentences(block.runs.map(getProseText).join(''));
    const runs: InlineRun[] = [];
    let remainingLength = 0;
    for (const run of block.runs) {
      for (let text = getProseText(run); text !== '';) {
        if (remainingLength === 0) {
          remainingLength = sentences.shift()?.length ?? text.length;
          sentenceIndex++;
        }
        const part = text.slice(0, remainingLength);
        runs.push(
          isTextRun(run) && !run.isMath
            ? { ...run, text: part, sentenceIndex }
            : { ...run, sentenceIndex },
        );
        remainingLength -= part.length;
        text = text.slice(part.length);
      }
    }
    return { ...block, runs };
  });
}

/**
 * Groups runs into words at breaking spaces, which keeps punctuation attached to
 * adjacent math. A word keeps its space, so that underlines and highlights are continuous.
 */
export function groupIntoWords(runs: InlineRun[]): InlineRun[][] {
  const words: InlineRun[][] = [];
  let word: InlineRun[] = [];
  for (const run of runs) {
    if (!isTextRun(run)) {
      word.push(run);
      continue;
    }
    for (const text of run.text.match(/[^ ]* |[^ ]+/g) ?? []) {
      const lastRun = word.at(-1);
      if (text === ' ' && lastRun?.kind === 'glyphs') {
        word.splice(-1, 1, { ...lastRun, hasTrailingSpace: true });
      } else {
        word.push({ ...run, text: text.replace(' ', NO_BREAK_SPACE) });
      }
      if (text.endsWith(' ')) {
        words.push(word);
        word = [];
      }
    }
  }
  return word.length > 0 ? [...words, word] : words;
}

/** Infinite if `word` has drawn math, which cannot share a native text. */
function getTextLength(word: InlineRun[]): number {
  return sumValues(
    word.map(run => (isTextRun(run) ? run.text.length : Infinity)),
  );
}

/** Lets a merged word wrap after `word` in a container that is too narrow for it. */
function restoreBreakingSpace(word: InlineRun[]): InlineRun[] {
  return word.map((run, index) =>
    isTextRun(run) && index === word.length - 1
      ? { ...run, text: run.text.replace(/\u00a0$/, ' ') }
      : run,
  );
}

/** Joins adjacent short words, because each element of the result costs a native view. */
export function mergeShortWords(words: InlineRun[][]): InlineRun[][] {
  const merged: InlineRun[][] = [];
  for (const word of words) {
    const previous = merged.at(-1);
    if (
      previous !== undefined &&
      getTextLength(previous) + getTextLength(word) <= MAX_MERGED_LENGTH
    ) {
      merged.splice(-1, 1, [...restoreBreakingSpace(previous), ...word]);
    } else {
      merged.push(word);
    }
  }
  return merged;
}
