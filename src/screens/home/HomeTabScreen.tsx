import Flame from 'lucide-react-native/icons/flame';
import SettingsIcon from 'lucide-react-native/icons/settings';
import { useMemo } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { BrandMark } from '../../components/BrandMark';
import { RowCard } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { ResumeBanners } from '../../components/ResumeBanners';
import { SectionHeading } from '../../components/SectionHeading';
import { TabPage } from '../../components/TabPage';
import { Touchable } from '../../components/Touchable';
import { computeCurrentStreak } from '../../domain/study/activity';
import { suggestNextActions } from '../../domain/study/nextActions';
import { useReviewOutlooks } from '../../hooks/useReviewOutlooks';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useStudyState } from '../../hooks/useStudyStore';
import { createThemedStyles } from '../../theme/appearance';
import { layout } from '../../theme/layout';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/tokens';
import { ModeTiles, StatTiles } from './HomeTiles';
import { NextActionRow } from './NextActionRow';
import { ProjectionCard } from './ProjectionCard';

function BrandRow() {
  const styles = useStyles();
  const navigation = useRootNavigation();
  const { activity, today } = useStudyState(state => ({
    activity: state.activity,
    today: state.today,
  }));
  const streak = useMemo(
    () => computeCurrentStreak(activity, today),
    [activity, today],
  );
  return (
    <View style={layout.row}>
      <BrandMark size={36} />
      <AppText
        role="heading"
        variant="heading"
        maxScale={1.4}
        style={layout.fill}
      >
        Upslope
      </AppText>
      <Touchable
        aria-label={`${streak}-day streak`}
        onPress={() => navigation.navigate('Tabs', { screen: 'Progress' })}
        style={styles.streak}
      >
        <Icon
          icon={Flame}
          size={17}
          color={streak > 0 ? 'flag' : 'textMuted'}
        />
        <AppText variant="label" maxScale={1.3}>
          {streak}
        </AppText>
      </Touchable>
      <IconButton
        icon={SettingsIcon}
        variant="surface"
        label="Settings"
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
}

export function HomeTabScreen() {
  const { questionOutlook, flashcardOutlook } = useReviewOutlooks();
  const state = useStudyState(({ summaries, today, activeSessions }) => ({
    summaries,
    today,
    isTestRunning: activeSessions.some(session => session.type === 'fullTest'),
  }));
  const dueQuestionCount = questionOutlook.dueEntries.length;
  const nextActions = suggestNextActions({
    ...state,
    dueQuestionCount,
    dueFlashcardCount: flashcardOutlook.dueEntries.length,
  });
  return (
    <TabPage>
      <BrandRow />
      <ResumeBanners />
      <ProjectionCard />
      <StatTiles dueCount={dueQuestionCount} />
      <ModeTiles />
      <SectionHeading title="Up next" />
      <RowCard>
        {nextActions.map(action => (
          <NextActionRow key={action.kind} action={action} />
        ))}
      </RowCard>
    </TabPage>
  );
}

const useStyles = createThemedStyles(colors => ({
  streak: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs + 2,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.lg - 2,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
}));
