import { Path, Text } from 'react-native-svg';
import {
  buildGrid,
  LABEL_CHARACTER_WIDTH,
  type GridLine,
} from '../../domain/calculator/buildGrid';
import { clampNumber } from '../../domain/calculator/numbers';
import {
  convertToPixel,
  type Projection,
} from '../../domain/calculator/viewport';
import { useThemeColors } from '../../theme/appearance';
import { FONTS, SPACING, TEXT_VARIANTS } from '../../theme/tokens';

const LABEL_FONT_SIZE = TEXT_VARIANTS.footnote.fontSize;
/** Clears a marked point on the axis. */
const LABEL_OFFSET = 6;

interface GraphGridProps {
  projection: Projection;
  /** The width of the border of `projection` that is out of view. */
  hiddenMargin: number;
}

/** Grid lines, axes and labels. The labels of an axis that is out of view stay at the nearest edge. */
export function GraphGrid({ projection, hiddenMargin }: GraphGridProps) {
  const colors = useThemeColors();
  const { width, height } = projection.size;
  const grid = buildGrid(projection);
  const origin = convertToPixel(projection, { x: 0, y: 0 });
  const inset = hiddenMargin + SPACING.xs;

  const formatLines = (isIncluded: (line: GridLine) => boolean) =>
    [
      ...grid.x.filter(isIncluded).map(({ pixel }) => `M${pixel} 0V${height}`),
      ...grid.y.filter(isIncluded).map(({ pixel }) => `M0 ${pixel}H${width}`),
    ].join('');
  const isLabeled = ({ label, value }: GridLine) =>
    label !== null && value !== 0;
  const getLabelWidth = ({ label }: GridLine) =>
    (label?.length ?? 0) * LABEL_CHARACTER_WIDTH;
  const isClipped = (pixel: number, extent: number, length: number) =>
    [hiddenMargin, length - hiddenMargin].some(
      edge => Math.abs(pixel - edge) < extent / 2,
    );
  const xLabels = grid.x.filter(
    line =>
      isLabeled(line) && !isClipped(line.pixel, getLabelWidth(line), width),
  );
  const yLabels = grid.y.filter(
    line => isLabeled(line) && !isClipped(line.pixel, LABEL_FONT_SIZE, height),
  );
  const baselineBelowAxis = origin.y + LABEL_OFFSET + LABEL_FONT_SIZE;
  const xLabelBaseline = clampNumber(
    baselineBelowAxis > height - inset
      ? origin.y - LABEL_OFFSET
      : baselineBelowAxis,
    inset + LABEL_FONT_SIZE,
    height - inset,
  );
  const labelProps = {
    fill: colors.textMuted,
    fontFamily: FONTS.medium,
    fontSize: LABEL_FONT_SIZE,
  };

  return (
    <>
      <Path
        d={formatLines(line => line.label === null)}
        stroke={colors.border}
        strokeOpacity={0.5}
      />
      <Path d={formatLines(isLabeled)} stroke={colors.border} />
      <Path
        d={formatLines(line => line.value === 0)}
        stroke={colors.textMuted}
      />
      {xLabels.map(({ pixel, label }) => (
        <Text
          key={label}
          x={pixel}
          y={xLabelBaseline}
          textAnchor="middle"
          {...labelProps}
        >
          {label}
        </Text>
      ))}
      {yLabels.map(line => (
        <Text
          key={line.label}
          x={clampNumber(
            origin.x - LABEL_OFFSET,
            inset + getLabelWidth(line),
            width - inset,
          )}
          y={line.pixel + LABEL_FONT_SIZE / 3}
          textAnchor="end"
          {...labelProps}
        >
          {line.label}
        </Text>
      ))}
    </>
  );
}
