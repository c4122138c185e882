import type { ColorName } from '../../theme/colors';
import type { TextVariant } from '../../theme/tokens';

export interface RichTextOptions {
  variant: TextVariant;
  color: ColorName;
  align?: 'center' | 'right';
  isStruckThrough?: boolean;
  highlightedSentences?: readonly number[];
  onToggleSentence?: (sentenceIndex: number) => void;
}

export function isSentenceHighlighted(
  sentenceIndex: number | undefined,
  { highlightedSentences }: RichTextOptions,
): boolean {
  return (
    sentenceIndex !== undefined &&
    highlightedSentences?.includes(sentenceIndex) === true
  );
}

export function getSentencePressHandler(
  sentenceIndex: number | undefined,
  { onToggleSentence }: RichTextOptions,
): (() => void) | undefined {
  return sentenceIndex === undefined || onToggleSentence === undefined
    ? undefined
    : () => onToggleSentence(sentenceIndex);
}
