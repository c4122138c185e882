import { View } from 'react-native';
import { createThemedStyles } from '../theme/appearance';
import { layout } from '../theme/layout';
import { RADIUS } from '../theme/tokens';

/** A skeleton with one block for each of `heights`. */
export function LoadingBlocks({
  label,
  heights,
}: {
  label: string;
  heights: readonly number[];
}) {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      style={layout.smallStack}
    >
      {heights.map((height, index) => (
        <View key={index} style={[styles.block, { height }]} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  block: {
    borderRadius: RADIUS.card,
    backgroundColor: colors.surfaceSunken,
    opacity: 0.6,
  },
}));
