import { StyleSheet } from 'react-native';
import type { ColorName } from '../theme/colors';
import { AppText } from './AppText';

/** A small uppercase label above a card's content. */
export function Overline({
  text,
  color = 'textMuted',
}: {
  text: string;
  color?: ColorName;
}) {
  return (
    <AppText
      variant="captionStrong"
      color={color}
      maxScale={1.5}
      style={styles.overline}
    >
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  overline: { textTransform: 'uppercase', letterSpacing: 0.7 },
});
