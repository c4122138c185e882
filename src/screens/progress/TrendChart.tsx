import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, {
  Circle,
  G,
  Line,
  Path,
  Rect,
  Text as SvgText,
} from 'react-native-svg';
import type { LocalDate } from '../../domain/calendar';
import { formatLocalDate } from '../../domain/format';
import { useThemeColors } from '../../theme/appearance';
import { FONTS } from '../../theme/tokens';

const CHART_HEIGHT = 170;
const PLOT_TOP = 22;
const PLOT_BOTTOM = CHART_HEIGHT - 24;
const SIDE_MARGIN = 24;
const MIN_SCORE_MARGIN = 40;
const MIN_LABEL_SPACING = 56;
const MIN_MARKER_SPACING = 14;

export interface TrendPoint {
  date: LocalDate;
  score: number;
}

function describeTrend(points: readonly TrendPoint[], target: number): string {
  const scores = points.map(point => point.score);
  const latest = `Latest score ${scores[scores.length - 1]}. Target ${target}.`;
  return points.length === 1
    ? latest
    : `Scores on ${points.length} tests, starting at ${scores[0]}, with a best of ${Math.max(...scores)}. ${latest}`;
}

export function TrendChart({
  points,
  target,
}: {
  points: readonly TrendPoint[];
  target: number;
}) {
  const colors = useThemeColors();
  const [width, setWidth] = useState(0);
  const scores = points.map(point => point.score);
  const maxScore = Math.max(target, ...scores);
  const lowestScore = Math.min(target, ...scores);
  const minScore =
    lowestScore - Math.max(MIN_SCORE_MARGIN, (maxScore - lowestScore) / 4);
  const spacing = (width - 2 * SIDE_MARGIN) / Math.max(1, points.length - 1);
  const getX = (index: number) =>
    points.length === 1 ? width / 2 : SIDE_MARGIN + index * spacing;
  const getY = (score: number) =>
    PLOT_BOTTOM -
    ((score - minScore) / (maxScore - minScore)) * (PLOT_BOTTOM - PLOT_TOP);
  const linePath = scores
    .map(
      (score, index) =>
        `${index === 0 ? 'M' : 'L'}${getX(index)},${getY(score)}`,
    )
    .join('');
  // Counting from the end guarantees that the latest test is labelled.
  const labelStride = Math.max(1, Math.ceil(MIN_LABEL_SPACING / spacing));
  // Labels would cross a dense line, so they move above the plot.
  const isDense = labelStride > 1;
  const isLabelled = (index: number) =>
    (points.length - 1 - index) % labelStride === 0;
  const plottedPoints = points.map((point, index) => ({
    ...point,
    index,
    x: getX(index),
    y: getY(point.score),
    labelY: (isDense ? PLOT_TOP : getY(point.score)) - 11,
  }));
  const labelFont = {
    fontFamily: FONTS.semiBold,
    fontSize: 11,
    textAnchor: 'middle',
  } as const;

  return (
    <View
      accessible
      role="img"
      aria-label={describeTrend(points, target)}
      style={styles.chart}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 && (
        <Svg width={width} height={CHART_HEIGHT}>
          <Path
            d={`${linePath}V${PLOT_BOTTOM}H${getX(0)}Z`}
            fill={colors.accentMuted}
          />
          <Line
            x1={0}
            x2={width}
            y1={PLOT_BOTTOM}
            y2={PLOT_BOTTOM}
            stroke={colors.border}
          />
          <Line
            x1={0}
            x2={width}
            y1={getY(target)}
            y2={getY(target)}
            stroke={colors.borderStrong}
            strokeDasharray={[4, 4]}
          />
          <Path
            d={linePath}
            fill="none"
            stroke={colors.text}
            strokeWidth={2.2}
            strokeLinejoin="round"
          />
          {plottedPoints
            .filter(
              ({ index }) => spacing >= MIN_MARKER_SPACING || isLabelled(index),
            )
            .map(({ index, x, y }) => (
              <Circle
                key={index}
                cx={x}
                cy={y}
                r={4.5}
                fill={colors.accent}
                stroke={colors.text}
                strokeWidth={2}
              />
            ))}
          {plottedPoints
            .filter(({ index }) => isLabelled(index))
            .map(({ index, x, y, labelY, score, date }) => (
              <G key={index}>
                {isDense && (
                  <Line
                    x1={x}
                    x2={x}
                    y1={PLOT_TOP - 4}
                    y2={y - 6}
                    stroke={colors.border}
                  />
                )}
                {/* The backing keeps the score legible where a line passes behind it. */}
                <Rect
                  x={x - 16}
                  y={labelY - 10}
                  width={32}
                  height={13}
                  rx={4}
                  fill={colors.surface}
                />
                <SvgText {...labelFont} x={x} y={labelY} fill={colors.text}>
                  {score}
                </SvgText>
                <SvgText
                  {...labelFont}
                  x={x}
                  y={CHART_HEIGHT - 6}
                  fill={colors.textMuted}
                >
                  {formatLocalDate(date, 'short')}
                </SvgText>
              </G>
            ))}
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ chart: { height: CHART_HEIGHT } });
