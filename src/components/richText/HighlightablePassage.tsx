import { memo, useMemo } from 'react';
import { useBank } from '../../hooks/useBank';
import { assignSentenceIndexes, createRichBlocks } from './inlineRuns';
import { RichBlocks } from './RichBlocks';

interface HighlightablePassageProps {
  markup: string;
  /** Indexes that count the sentences of the whole passage from 0. */
  highlightedSentences: readonly number[];
  /** Without it, the passage is read-only. */
  onToggleSentence?: (sentenceIndex: number) => void;
}

export const HighlightablePassage = memo(function HighlightablePassageContent({
  markup,
  highlightedSentences,
  onToggleSentence,
}: HighlightablePassageProps) {
  const { math } = useBank();
  const blocks = useMemo(
    () => assignSentenceIndexes(createRichBlocks(markup, math)),
    [markup, math],
  );
  return (
    <RichBlocks
      blocks={blocks}
      options={{
        variant: 'reading',
        color: 'text',
        highlightedSentences,
        onToggleSentence,
      }}
    />
  );
});
