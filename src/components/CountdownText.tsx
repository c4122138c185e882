import { StyleSheet, View } from 'react-native';
import { formatCountdown } from '../domain/format';
import { useTextMetrics } from '../theme/appearance';
import type { ColorName } from '../theme/colors';
import { AppText } from './AppText';

const DIGIT_WIDTH_EM = 0.68;
const COLON_WIDTH_EM = 0.3;
const MAX_SCALE = 1.15;

/** Gives each character a fixed cell, because Metropolis has no tabular digits. The parent carries the label. */
export function CountdownText({
  remainingMs,
  variant,
  color,
}: {
  remainingMs: number;
  variant: 'heading' | 'score';
  color: ColorName;
}) {
  const { fontSize } = useTextMetrics(variant, MAX_SCALE);
  return (
    <View aria-hidden style={styles.row}>
      {[...formatCountdown(remainingMs)].map((character, index) => (
        <AppText
          key={index}
          variant={variant}
          color={color}
          align="center"
          maxScale={MAX_SCALE}
          style={{
            minWidth:
              fontSize * (character === ':' ? COLON_WIDTH_EM : DIGIT_WIDTH_EM),
          }}
        >
          {character}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });
