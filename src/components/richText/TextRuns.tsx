import { Text, type TextProps, type TextStyle } from 'react-native';
import { useTextMetrics, useThemeColors } from '../../theme/appearance';
import { FONTS } from '../../theme/tokens';
import { AppText } from '../AppText';
import type { TextRun } from './inlineRuns';
import {
  getSentencePressHandler,
  isSentenceHighlighted,
  type RichTextOptions,
} from './richTextOptions';

interface TextRunsProps extends Pick<
  TextProps,
  'style' | 'role' | 'aria-label'
> {
  runs: TextRun[];
  options: RichTextOptions;
}

/** Above this size a chunk of math can be wider than its line, so it may break at any space. */
const MAX_UNBROKEN_FONT_SIZE = 23;
const INNER_NO_BREAK_SPACE_PATTERN = /\u00a0(?!$)/g;

/** Returns undefined where the run has the font of its variant. Only the serif family has an italic. */
function getFontFamily(
  { styles, isMath }: TextRun,
  { variant }: RichTextOptions,
): string | undefined {
  const isSerif = variant === 'reading';
  if (styles.includes('italic')) {
    return FONTS.serifItalic;
  }
  if (styles.includes('bold')) {
    return isSerif ? FONTS.serifBold : FONTS.bold;
  }
  return isMath && !isSerif ? FONTS.serif : undefined;
}

/** Renders `runs` as one native text, with a nested text only for a run that has a style or a press handler. */
export function TextRuns({
  runs,
  options,
  style,
  ...accessibilityProps
}: TextRunsProps) {
  const colors = useThemeColors();
  const { variant, color, align, isStruckThrough } = options;

  const isLargeText = useTextMetrics(variant).fontSize > MAX_UNBROKEN_FONT_SIZE;

  const renderRun = (run: TextRun, index: number) => {
    const text =
      isLargeText && run.isMath
        ? run.text.replace(INNER_NO_BREAK_SPACE_PATTERN, ' ')
        : run.text;
    const fontFamily = getFontFamily(run, options);
    const onPress = getSentencePressHandler(run.sentenceIndex, options);
    const runStyle: TextStyle = {
      ...(fontFamily && { fontFamily }),
      ...(run.styles.includes('underline') && {
        textDecorationLine: isStruckThrough
          ? 'underline line-through'
          : 'underline',
      }),
      ...(isSentenceHighlighted(run.sentenceIndex, options) && {
        backgroundColor: colors.highlight,
      }),
    };
    return onPress === undefined && Object.keys(runStyle).length === 0 ? (
      text
    ) : (
      <Text key={index} style={runStyle} onPress={onPress}>
        {text}
      </Text>
    );
  };

  return (
    <AppText
      variant={variant}
      color={color}
      align={align}
      style={[isStruckThrough && STRUCK_THROUGH_STYLE, style]}
      {...accessibilityProps}
    >
      {runs.map(renderRun)}
    </AppText>
  );
}

const STRUCK_THROUGH_STYLE: TextStyle = { textDecorationLine: 'line-through' };
