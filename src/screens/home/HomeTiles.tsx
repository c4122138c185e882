import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Repeat from 'lucide-react-native/icons/repeat';
import Timer from 'lucide-react-native/icons/timer';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { AppText } from '../../components/AppText';
import { useCardStyles } from '../../components/Card';
import { IconBadge, type BadgeTone } from '../../components/IconBadge';
import { Touchable } from '../../components/Touchable';
import { countAnswersOn } from '../../domain/study/activity';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useStudyState } from '../../hooks/useStudyStore';
import { useAppearance, useThemeColors } from '../../theme/appearance';
import { layout } from '../../theme/layout';
import { RADIUS, SPACING } from '../../theme/tokens';

const BADGE_SIZE = 42;
const RING_RADIUS = 18;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;

function GoalRing({ fraction }: { fraction: number }) {
  const colors = useThemeColors();
  const center = BADGE_SIZE / 2;
  const ring = {
    cx: center,
    cy: center,
    r: RING_RADIUS,
    fill: 'none',
    strokeWidth: 6,
  };
  return (
    <Svg aria-hidden width={BADGE_SIZE} height={BADGE_SIZE}>
      <Circle {...ring} stroke={colors.surfaceSunken} />
      {fraction > 0 && (
        <Circle
          {...ring}
          stroke={colors.accentStrong}
          strokeLinecap="round"
          strokeDasharray={[RING_LENGTH * fraction, RING_LENGTH]}
          transform={`rotate(-90 ${center} ${center})`}
        />
      )}
    </Svg>
  );
}

function StatTile({
  symbol,
  value,
  caption,
  onPress,
}: {
  symbol: ReactNode;
  value: string;
  caption: string;
  onPress: () => void;
}) {
  const { fontScale } = useAppearance();
  return (
    <Touchable
      onPress={onPress}
      style={[
        useCardStyles().surface,
        styles.statTile,
        { flexBasis: 150 * fontScale },
      ]}
    >
      {symbol}
      <View style={layout.fill}>
        <AppText variant="heading">{value}</AppText>
        <AppText variant="caption" color="textMuted">
          {caption}
        </AppText>
      </View>
    </Touchable>
  );
}

export function StatTiles({ dueCount }: { dueCount: number }) {
  const navigation = useRootNavigation();
  const { answeredCount, dailyGoal } = useStudyState(state => ({
    answeredCount: countAnswersOn(state.activity, state.today),
    dailyGoal: state.settings.dailyGoal,
  }));
  const isGoalMet = answeredCount >= dailyGoal;
  return (
    <View style={styles.statRow}>
      <StatTile
        symbol={
          isGoalMet ? (
            <IconBadge icon={Check} tone="gold" size={BADGE_SIZE} />
          ) : (
            <GoalRing fraction={answeredCount / dailyGoal} />
          )
        }
        value={
          answeredCount > dailyGoal
            ? `${answeredCount} today`
            : `${answeredCount} of ${dailyGoal}`
        }
        caption={isGoalMet ? 'Goal met' : 'Today’s goal'}
        onPress={() => navigation.navigate('Tabs', { screen: 'Practice' })}
      />
      <StatTile
        symbol={<IconBadge icon={Repeat} tone="accent" size={BADGE_SIZE} />}
        value={`${dueCount} due`}
        caption="To review"
        onPress={() => navigation.navigate('Tabs', { screen: 'Review' })}
      />
    </View>
  );
}

function ModeTile({
  icon,
  tone,
  label,
  onPress,
}: {
  icon: LucideIcon;
  tone: BadgeTone;
  label: string;
  onPress: () => void;
}) {
  return (
    <Touchable
      onPress={onPress}
      style={[useCardStyles().surface, styles.modeTile]}
    >
      <IconBadge icon={icon} tone={tone} size={44} />
      <AppText variant="captionStrong" align="center" maxScale={1.5}>
        {label}
      </AppText>
    </Touchable>
  );
}

export function ModeTiles() {
  const navigation = useRootNavigation();
  return (
    <View style={layout.tileRow}>
      <ModeTile
        icon={ClipboardList}
        tone="indigo"
        label="Full test"
        onPress={() => navigation.navigate('TestIntro')}
      />
      <ModeTile
        icon={Timer}
        tone="teal"
        label="Module"
        onPress={() => navigation.navigate('ModuleSetup')}
      />
      <ModeTile
        icon={Zap}
        tone="orange"
        label="Drills"
        onPress={() => navigation.navigate('Tabs', { screen: 'Practice' })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  statRow: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  statTile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: SPACING.md,
  },
  modeTile: {
    flex: 1,
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.control,
  },
});
