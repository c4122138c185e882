import { View } from 'react-native';
import { createThemedStyles, useTextMetrics } from '../../theme/appearance';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../AppText';

interface FractionPreviewProps {
  entry: string;
}

const MINUS_SIGN = '−';
/** The denominator is empty while the student is still typing it. */
const FRACTION_PATTERN = /^(−?)([\d.]+)\/([\d.]*)$/;
const TERM_LINE_HEIGHT_EM = 1.15;
const BAR_THICKNESS_EM = 0.07;

/** Typesets a numeric entry. Any entry other than a fraction appears as typed. */
export function FractionPreview({ entry }: FractionPreviewProps) {
  const styles = useStyles();
  const { fontSize } = useTextMetrics('reading');
  const text = entry.trim().replaceAll('-', MINUS_SIGN);
  const [, sign, numerator, denominator] = FRACTION_PATTERN.exec(text) ?? [];
  if (numerator === undefined) {
    return <AppText variant="reading">{text}</AppText>;
  }
  const lineHeight = fontSize * TERM_LINE_HEIGHT_EM;
  const termStyle = [styles.term, { lineHeight, minHeight: lineHeight }];
  return (
    <View
      accessible
      role="math"
      aria-label={`${sign ? 'negative ' : ''}${numerator} over ${denominator}`.trim()}
      style={styles.row}
    >
      {sign ? <AppText variant="reading">{sign}</AppText> : null}
      <View>
        <AppText variant="reading" align="center" style={termStyle}>
          {numerator}
        </AppText>
        <View style={[styles.bar, { height: fontSize * BAR_THICKNESS_EM }]} />
        <AppText variant="reading" align="center" style={termStyle}>
          {denominator}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  term: { paddingHorizontal: SPACING.xs },
  bar: { backgroundColor: colors.text },
}));
