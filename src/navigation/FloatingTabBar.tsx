import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import ChartLine from 'lucide-react-native/icons/chart-line';
import House from 'lucide-react-native/icons/house';
import Repeat from 'lucide-react-native/icons/repeat';
import Search from 'lucide-react-native/icons/search';
import Target from 'lucide-react-native/icons/target';
import { Platform, View } from 'react-native';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { useTabBarLayout } from '../hooks/useTabBarLayout';
import { createThemedStyles } from '../theme/appearance';
import { layout } from '../theme/layout';
import { RADIUS, SPACING } from '../theme/tokens';
import type { TabParams } from './routes';

const TAB_ICONS: Record<keyof TabParams, LucideIcon> = {
  Home: House,
  Practice: Target,
  Review: Repeat,
  Browse: Search,
  Progress: ChartLine,
};

/** iOS has no accessibility trait for a tab. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function FloatingTabBar({ state, navigation }: BottomTabBarProps) {
  const styles = useStyles();
  const { height, bottomOffset } = useTabBarLayout();
  return (
    <View
      style={[layout.pageColumn, styles.frame, { paddingBottom: bottomOffset }]}
    >
      {/* Hides the content that scrolls below the bar. */}
      <View
        style={[styles.backdrop, { height: bottomOffset + RADIUS.panel }]}
      />
      <View role="tablist" style={[styles.bar, { height }]}>
        {state.routes.map(({ key, name }, index) => {
          const isActive = index === state.index;
          const icon = TAB_ICONS[name as keyof TabParams];
          const selectTab = () => {
            navigation.emit({
              type: 'tabPress',
              target: key,
              canPreventDefault: true,
            });
            navigation.navigate(name);
          };
          return (
            <Touchable
              key={key}
              role={TAB_ROLE}
              aria-label={name}
              aria-selected={isActive}
              onPress={selectTab}
              style={[layout.centered, styles.tab]}
            >
              {isActive ? (
                <View style={[layout.centered, styles.activeCircle]}>
                  <Icon icon={icon} size={24} color="onPrimary" />
                </View>
              ) : (
                <>
                  <Icon icon={icon} size={21} />
                  <AppText variant="footnote" maxScale={1.1} numberOfLines={1}>
                    {name}
                  </AppText>
                </>
              )}
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: { position: 'absolute', bottom: 0, pointerEvents: 'box-none' },
  backdrop: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    backgroundColor: colors.background,
  },
  bar: {
    flexDirection: 'row',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.panel,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: `0 6px 18px ${colors.shadow}`,
  },
  tab: { flex: 1, gap: SPACING.xs },
  activeCircle: {
    width: 54,
    height: 54,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primary,
  },
}));
