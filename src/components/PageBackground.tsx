import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useThemeColors } from '../theme/appearance';
import { layout } from '../theme/layout';

/** Fills the screen and keeps `children` inside the top and side safe-area insets. */
export function PageBackground({
  isPlain = false,
  children,
}: {
  isPlain?: boolean;
  children: ReactNode;
}) {
  const colors = useThemeColors();
  const insets = useSafeAreaInsets();
  const gradientId = useId();
  return (
    <View style={[layout.fill, { backgroundColor: colors.background }]}>
      {!isPlain && (
        <Svg
          aria-hidden
          width="100%"
          height="100%"
          style={StyleSheet.absoluteFill}
        >
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={colors.gradientStart} />
              <Stop offset="0.3" stopColor={colors.gradientMiddle} />
              <Stop offset="0.92" stopColor={colors.background} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
        </Svg>
      )}
      <View
        style={[
          layout.fill,
          {
            paddingTop: insets.top,
            paddingLeft: insets.left,
            paddingRight: insets.right,
          },
        ]}
      >
        {children}
      </View>
    </View>
  );
}
