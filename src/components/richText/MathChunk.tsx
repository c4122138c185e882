import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { mergeGlyphPaths, UNITS_PER_EM } from '../../domain/bank/mathLayout';
import { useTextMetrics, useThemeColors } from '../../theme/appearance';
import type { GlyphRun } from './inlineRuns';
import { isSentenceHighlighted, type RichTextOptions } from './richTextOptions';

interface MathChunkProps {
  run: GlyphRun;
  options: RichTextOptions;
}

/** Font units. The margin separates tall math from the adjacent lines. */
const VERTICAL_MARGIN = 120;
const SPACE_WIDTH = 230;
const STRIKE_TOP = -310;
const STRIKE_THICKNESS = 55;

/**
 * Draws one unbreakable part of an expression. The box ends at the baseline,
 * which is where a baseline-aligned row places the bottom of a view without
 * in-flow children. The drawing scales down if the row is narrower than the box.
 */
export function MathChunk({ run, options }: MathChunkProps) {
  const colors = useThemeColors();
  const scale = useTextMetrics(options.variant).fontSize / UNITS_PER_EM;
  const { width, ascent, descent, glyphs } = run.chunk;
  const strikePath = options.isStruckThrough
    ? `M0 ${STRIKE_TOP}h${width}v${STRIKE_THICKNESS}H0z`
    : '';
  // react-native-svg truncates a fractional height, which would shrink the drawing.
  const drawingHeight = Math.ceil((ascent + descent) * scale);
  const box = {
    width: width * scale,
    height: ascent * scale,
    marginTop: VERTICAL_MARGIN * scale,
    marginRight: run.hasTrailingSpace ? SPACE_WIDTH * scale : 0,
    marginBottom: (descent + VERTICAL_MARGIN) * scale,
  };
  return (
    <View style={[styles.box, box]}>
      <Svg
        width="100%"
        height={drawingHeight}
        viewBox={`0 ${-ascent} ${width} ${drawingHeight / scale}`}
        style={[
          styles.drawing,
          isSentenceHighlighted(run.sentenceIndex, options) && {
            backgroundColor: colors.highlight,
          },
        ]}
      >
        <Path
          d={mergeGlyphPaths(glyphs) + strikePath}
          fill={colors[options.color]}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { maxWidth: '100%', flexShrink: 1 },
  drawing: { position: 'absolute', top: 0, left: 0 },
});
