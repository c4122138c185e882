import { useMemo } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ColumnChart } from '../../components/ColumnChart';
import {
  addDays,
  getWeekdayIndex,
  listDates,
  type LocalDate,
} from '../../domain/calendar';
import { formatCount, formatLocalDate } from '../../domain/format';
import {
  computeBestStreak,
  computeCurrentStreak,
  countAnswersOn,
  getDailyActivity,
  isGoalMet,
  type ActivityLog,
} from '../../domain/study/activity';
import { useStudyState } from '../../hooks/useStudyStore';
import { createThemedStyles } from '../../theme/appearance';
import { layout } from '../../theme/layout';
import { SPACING } from '../../theme/tokens';

const CALENDAR_WEEK_COUNT = 5;
const GOAL_HISTORY_DAY_COUNT = 10;
const WEEKDAY_INITIALS = ['S', 'M', 'T', 'W', 'T', 'F', 'S'];
const DAY_TEXT_COLORS = {
  goalMet: 'onAccent',
  practiced: 'text',
  idle: 'textMuted',
} as const;
const DAY_LEGEND = [
  { status: 'goalMet', label: 'Goal met' },
  { status: 'practiced', label: 'Practiced' },
] as const;

function getDayStatus(activity: ActivityLog, date: LocalDate) {
  if (isGoalMet(getDailyActivity(activity, date))) {
    return 'goalMet';
  }
  return countAnswersOn(activity, date) > 0 ? 'practiced' : 'idle';
}

function getDayOfMonth(date: LocalDate): string {
  return String(Number(date.slice(-2)));
}

function useActivity() {
  return useStudyState(state => ({
    activity: state.activity,
    today: state.today,
  }));
}

export function StreakCard() {
  const styles = useStyles();
  const { activity, today } = useActivity();
  const [streak, bestStreak] = useMemo(
    () => [computeCurrentStreak(activity, today), computeBestStreak(activity)],
    [activity, today],
  );
  const dates = listDates(
    addDays(today, -getWeekdayIndex(today) - 7 * (CALENDAR_WEEK_COUNT - 1)),
    7 * CALENDAR_WEEK_COUNT,
  );
  const practicedCount = dates.filter(
    date => countAnswersOn(activity, date) > 0,
  ).length;
  return (
    <Card
      title={streak > 0 ? `${streak}-day streak` : 'Start a streak today'}
      accessory={`Best: ${bestStreak}`}
    >
      <View
        accessible
        role="img"
        aria-label={`You practiced on ${formatCount(practicedCount, 'day')} in the last ${CALENDAR_WEEK_COUNT} weeks.`}
        style={styles.calendar}
      >
        {WEEKDAY_INITIALS.map((initial, index) => (
          <AppText
            key={index}
            variant="footnote"
            color="textMuted"
            align="center"
            maxScale={1.3}
            style={styles.cell}
          >
            {initial}
          </AppText>
        ))}
        {dates.map(date => {
          const status = getDayStatus(activity, date);
          return (
            <View key={date} style={styles.cell}>
              <View
                style={[
                  layout.centered,
                  styles.day,
                  date <= today && styles[status],
                  date === today && styles.today,
                ]}
              >
                <AppText
                  variant="footnote"
                  maxScale={1.3}
                  color={DAY_TEXT_COLORS[status]}
                >
                  {getDayOfMonth(date)}
                </AppText>
              </View>
            </View>
          );
        })}
      </View>
      <View aria-hidden style={layout.wrapRow}>
        {DAY_LEGEND.map(({ status, label }) => (
          <View key={status} style={layout.row}>
            <View style={[styles.swatch, styles[status]]} />
            <AppText variant="caption" color="textMuted">
              {label}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

export function GoalHistoryCard() {
  const { activity, today } = useActivity();
  const dates = listDates(
    addDays(today, 1 - GOAL_HISTORY_DAY_COUNT),
    GOAL_HISTORY_DAY_COUNT,
  );
  const metDates = dates.filter(
    date => getDayStatus(activity, date) === 'goalMet',
  );
  const columns = dates.map(date => ({
    label: getDayOfMonth(date),
    value: countAnswersOn(activity, date),
    color: metDates.includes(date)
      ? ('accentStrong' as const)
      : ('borderStrong' as const),
  }));
  const summary = dates
    .map(
      date =>
        `${formatLocalDate(date, 'short')}: ${countAnswersOn(activity, date)}${metDates.includes(date) ? ', goal met' : ''}`,
    )
    .join('. ');
  return (
    <Card
      title="Daily goal"
      accessory={`Met ${metDates.length} of the last ${GOAL_HISTORY_DAY_COUNT} days`}
    >
      <ColumnChart
        columns={columns}
        summary={`Questions answered. ${summary}.`}
      />
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  calendar: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -2 },
  cell: { width: '14.28%', padding: 2 },
  day: { height: 30, borderRadius: SPACING.sm },
  swatch: { width: 14, height: 14, borderRadius: SPACING.xs },
  goalMet: { backgroundColor: colors.accentStrong },
  practiced: {
    backgroundColor: colors.accentMuted,
    borderWidth: 1,
    borderColor: colors.accentStrong,
  },
  idle: { backgroundColor: colors.surfaceMuted },
  today: { borderWidth: 2, borderColor: colors.text },
}));
