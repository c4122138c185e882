import { useIsFocused } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import { View } from 'react-native';
import { formatCountdown } from '../domain/format';
import {
  countAnswered,
  getCurrentModule,
} from '../domain/session/sessionQueries';
import type { Session } from '../domain/session/sessionSchema';
import { describeFormBriefly } from '../domain/session/sessionTitles';
import { useRemainingMs } from '../hooks/useRemainingMs';
import { useSessionLauncher } from '../hooks/useSessionLauncher';
import { useStudyState } from '../hooks/useStudyStore';
import { selectActiveSession } from '../store/selectors';
import { createThemedStyles } from '../theme/appearance';
import { layout } from '../theme/layout';
import { RADIUS, SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { IconBadge } from './IconBadge';
import { Touchable } from './Touchable';

function describeSessionStage(session: Session): string {
  const module = getCurrentModule(session);
  if (session.status === 'onBreak') {
    return 'On break';
  }
  if (session.status === 'betweenModules') {
    return 'Time ran out. See your result';
  }
  return session.type === 'fullTest' && module.form
    ? describeFormBriefly(module.form)
    : `${countAnswered(module)} of ${module.questionIds.length} answered`;
}

function RemainingTime({ sessionId }: { sessionId: string }) {
  return ` · ${formatCountdown(useRemainingMs(sessionId))} left`;
}

function ResumeBanner({ sessionId }: { sessionId: string }) {
  const styles = useStyles();
  const isFocused = useIsFocused();
  const { openSession } = useSessionLauncher();
  const banner = useStudyState(state => {
    const session = selectActiveSession(state, sessionId);
    return (
      session && {
        title: session.title,
        stage: describeSessionStage(session),
        hasCountdown: session.timer !== null,
      }
    );
  });
  return (
    <Touchable onPress={() => openSession(sessionId)} style={styles.banner}>
      <IconBadge icon={Play} tone="gold" />
      <View style={layout.fill}>
        <AppText variant="label">Resume: {banner?.title}</AppText>
        <AppText variant="caption" color="textMuted">
          {banner?.stage}
          {isFocused && banner?.hasCountdown && (
            <RemainingTime sessionId={sessionId} />
          )}
        </AppText>
      </View>
    </Touchable>
  );
}

/** One banner for each session in progress. */
export function ResumeBanners() {
  const sessionIds = useStudyState(state => state.summaries.activeSessionIds);
  return sessionIds.map(sessionId => (
    <ResumeBanner key={sessionId} sessionId={sessionId} />
  ));
}

const useStyles = createThemedStyles(colors => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADIUS.card,
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.surface,
  },
}));
