import { memo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Figure } from '../../domain/bank/figureSchema';
import { getSpokenText } from '../../domain/bank/spokenText';
import { describeFigure } from '../../domain/figures/describeFigure';
import { useBank } from '../../hooks/useBank';
import { SPACING } from '../../theme/tokens';
import { FigureGraphic } from './FigureGraphic';
import { FigureTable } from './FigureTable';

const MAX_FIGURE_WIDTH = 420;

/** Draws `figure` centered in the width of its container, as one accessible image. */
export const FigureView = memo(function FigureViewContent({
  figure,
}: {
  figure: Figure;
}) {
  const { math } = useBank();
  const windowWidth = useWindowDimensions().width;
  const [measuredWidth, setMeasuredWidth] = useState(0);
  // The page width is correct for most figures, which then need no second layout.
  const width = Math.min(
    MAX_FIGURE_WIDTH,
    measuredWidth || windowWidth - 2 * SPACING.lg,
  );
  return (
    <View
      accessible
      role="img"
      aria-label={describeFigure(figure, cell => getSpokenText(cell, math))}
      style={styles.container}
      onLayout={event =>
        setMeasuredWidth(Math.floor(event.nativeEvent.layout.width))
      }
    >
      <View aria-hidden style={styles.content}>
        {figure.kind === 'table' ? (
          <FigureTable figure={figure} width={width} />
        ) : (
          <FigureGraphic figure={figure} width={width} />
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  container: { alignSelf: 'stretch', alignItems: 'center' },
  content: { width: '100%', maxWidth: MAX_FIGURE_WIDTH },
});
