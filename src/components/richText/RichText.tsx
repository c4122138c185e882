import { memo } from 'react';
import { useBank } from '../../hooks/useBank';
import type { ColorName } from '../../theme/colors';
import type { TextVariant } from '../../theme/tokens';
import { createRichBlocks } from './inlineRuns';
import { RichBlocks } from './RichBlocks';

interface RichTextProps {
  markup: string;
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
  isStruckThrough?: boolean;
}

/** Renders source markup. Each TeX expression in `markup` must be in the bank's math table. */
export const RichText = memo(function RichTextContent({
  markup,
  variant = 'reading',
  color = 'text',
  align,
  isStruckThrough,
}: RichTextProps) {
  const blocks = createRichBlocks(markup, useBank().math);
  return (
    <RichBlocks
      blocks={blocks}
      options={{ variant, color, align, isStruckThrough }}
    />
  );
});
