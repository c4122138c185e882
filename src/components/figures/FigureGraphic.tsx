import { useMemo } from 'react';
import { View } from 'react-native';
import Svg, { Path, Text, TSpan, type PathProps } from 'react-native-svg';
import type { FigureLabel, LayerName } from '../../domain/figures/drawing';
import {
  layoutFigure,
  type GraphicFigure,
} from '../../domain/figures/layoutFigure';
import { useTextMetrics, useThemeColors } from '../../theme/appearance';
import type { ThemeColors } from '../../theme/colors';
import { FONTS, TEXT_VARIANTS } from '../../theme/tokens';

/** Larger text magnifies the drawing until its layout is this narrow. */
const MIN_MAGNIFIED_LAYOUT_WIDTH = 260;

function getLayerProps(colors: ThemeColors): Record<LayerName, PathProps> {
  const thinLine = { fill: 'none', stroke: colors.text, strokeWidth: 1 };
  const line = { ...thinLine, strokeWidth: 1.6 };
  return {
    region: { fill: colors.borderStrong, fillOpacity: 0.32 },
    grid: { ...thinLine, stroke: colors.borderStrong, strokeOpacity: 0.45 },
    thinLine,
    thinDashedLine: { ...line, strokeWidth: 1.2, strokeDasharray: [4, 3.5] },
    line: { ...line, strokeLinecap: 'round' },
    dashedLine: { ...line, strokeDasharray: [6, 4] },
    dottedLine: {
      ...line,
      strokeWidth: 2,
      strokeDasharray: [0.1, 4],
      strokeLinecap: 'round',
    },
    mediumFill: { ...thinLine, fill: colors.borderStrong },
    lightFill: { ...thinLine, fill: colors.surfaceMuted },
    darkFill: { ...thinLine, fill: colors.text },
    dot: { fill: colors.text },
  };
}

function LabelText({ label, color }: { label: FigureLabel; color: string }) {
  const { runs, origin, fontSize, anchor, rotation } = label;
  const [x, y] = origin;
  return (
    <Text
      x={x}
      y={y}
      fill={color}
      fontSize={fontSize}
      textAnchor={anchor}
      transform={rotation === 0 ? undefined : `rotate(${rotation} ${x} ${y})`}
    >
      {runs.map(({ text, italic }, index) => (
        <TSpan
          key={index}
          fontFamily={italic ? FONTS.serifItalic : FONTS.serif}
        >
          {text}
        </TSpan>
      ))}
    </Text>
  );
}

interface FigureGraphicProps {
  figure: GraphicFigure;
  width: number;
}

export function FigureGraphic({ figure, width }: FigureGraphicProps) {
  const colors = useThemeColors();
  const textScale =
    useTextMetrics('reading').fontSize / TEXT_VARIANTS.reading.fontSize;
  const layoutWidth = Math.min(
    width,
    Math.max(MIN_MAGNIFIED_LAYOUT_WIDTH, width / textScale),
  );
  const { viewBox, paths, labels } = useMemo(
    () => layoutFigure(figure, layoutWidth),
    [figure, layoutWidth],
  );
  const layerProps = getLayerProps(colors);
  return (
    <View style={{ aspectRatio: viewBox.width / viewBox.height }}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`${viewBox.x} ${viewBox.y} ${viewBox.width} ${viewBox.height}`}
      >
        {paths.map(({ layer, data }, index) => (
          <Path
            key={`${layer}-${index}`}
            d={data}
            strokeLinejoin="round"
            {...layerProps[layer]}
          />
        ))}
        {labels.map((label, index) => (
          <LabelText key={index} label={label} color={colors.text} />
        ))}
      </Svg>
    </View>
  );
}
