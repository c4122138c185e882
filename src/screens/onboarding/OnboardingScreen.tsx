import Calendar from 'lucide-react-native/icons/calendar';
import Flame from 'lucide-react-native/icons/flame';
import Target from 'lucide-react-native/icons/target';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DoubleTapGuard } from '../../components/DoubleTapGuard';
import {
  DailyGoalPicker,
  TargetScorePicker,
} from '../../components/GoalPickers';
import { IconBadge } from '../../components/IconBadge';
import { InfoNote } from '../../components/InfoNote';
import { StackPage } from '../../components/StackPage';
import { TestDateCalendar } from '../../components/TestDateCalendar';
import { SECOND_MS } from '../../domain/calendar';
import { formatDuration } from '../../domain/format';
import { SECTION_RULES } from '../../domain/scoring';
import { describeCountdown } from '../../domain/study/countdown';
import { useStudyActions, useStudyState } from '../../hooks/useStudyStore';
import type { RootScreenProps } from '../../navigation/routes';
import { createThemedStyles } from '../../theme/appearance';
import { layout } from '../../theme/layout';
import { RADIUS, SPACING } from '../../theme/tokens';

const STEPS = [
  {
    name: 'testDate',
    icon: Calendar,
    tone: 'indigo',
    title: 'When is your test?',
    help: 'We’ll count down the days. You can add or change this later.',
  },
  {
    name: 'dailyGoal',
    icon: Flame,
    tone: 'orange',
    title: 'Set a daily goal',
    help: 'A little every day beats cramming.',
  },
  {
    name: 'targetScore',
    icon: Target,
    tone: 'teal',
    title: 'What’s your target?',
    help: 'Pick the score you’re aiming for. You can raise it any time.',
  },
] as const;
const MEAN_QUESTION_MS =
  ((SECTION_RULES.RW.secondsPerQuestion +
    SECTION_RULES.MATH.secondsPerQuestion) /
    2) *
  SECOND_MS;

export function OnboardingScreen({
  navigation,
  route,
}: RootScreenProps<'Onboarding'>) {
  const styles = useStyles();
  const { updateSettings } = useStudyActions();
  const { settings, today } = useStudyState(state => ({
    settings: state.settings,
    today: state.today,
  }));
  const stepIndex = route.params?.stepIndex ?? 0;
  const step = STEPS[stepIndex] ?? STEPS[0];
  const showNextStep = () =>
    navigation.push('Onboarding', { stepIndex: stepIndex + 1 });

  const skipTestDate = () => {
    updateSettings({ testDate: null });
    showNextStep();
  };
  const footer =
    step.name === 'targetScore' ? (
      <Button
        label="Start studying"
        onPress={() => updateSettings({ onboarded: true })}
      />
    ) : (
      <View style={layout.tileRow}>
        {step.name === 'testDate' && (
          <Button
            label="Not sure yet"
            variant="secondary"
            onPress={skipTestDate}
            style={layout.fill}
          />
        )}
        <Button
          label="Continue"
          isDisabled={step.name === 'testDate' && settings.testDate === null}
          onPress={showNextStep}
          style={layout.fill}
        />
      </View>
    );

  return (
    <>
      <StackPage
        topBar={{
          title: `Step ${stepIndex + 1} of ${STEPS.length}`,
          onBack: stepIndex > 0 ? navigation.goBack : undefined,
        }}
        footer={footer}
      >
        <View aria-hidden style={layout.tileRow}>
          {STEPS.map(({ name }, index) => (
            <View
              key={name}
              style={[
                styles.stepBar,
                index <= stepIndex && styles.reachedStepBar,
              ]}
            />
          ))}
        </View>
        <View style={[layout.centered, layout.smallStack, styles.introduction]}>
          <IconBadge
            icon={step.icon}
            tone={step.tone}
            size={step.name === 'testDate' ? 56 : 96}
          />
          <AppText role="heading" variant="title" align="center">
            {step.title}
          </AppText>
          <AppText color="textMuted" align="center">
            {step.help}
          </AppText>
        </View>
        <Card style={styles.card}>
          {step.name === 'testDate' && (
            <TestDateCalendar
              testDate={settings.testDate}
              onChange={testDate => updateSettings({ testDate })}
            />
          )}
          {step.name === 'dailyGoal' && (
            <DailyGoalPicker
              value={settings.dailyGoal}
              onChange={dailyGoal => updateSettings({ dailyGoal })}
            />
          )}
          {step.name === 'targetScore' && (
            <TargetScorePicker
              value={settings.targetScore}
              onChange={targetScore => updateSettings({ targetScore })}
            />
          )}
        </Card>
        {step.name === 'testDate' && settings.testDate !== null && (
          <InfoNote text={describeCountdown(settings.testDate, today)} />
        )}
        {step.name === 'dailyGoal' && (
          <InfoNote
            text={`That’s about ${formatDuration(settings.dailyGoal * MEAN_QUESTION_MS)} a day at test pace.`}
          />
        )}
        {step.name === 'targetScore' && (
          <InfoNote text="Not sure? Look up the middle score range of a college you like and aim for the top of it." />
        )}
      </StackPage>
      <DoubleTapGuard />
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  stepBar: {
    flex: 1,
    height: 5,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
  reachedStepBar: { backgroundColor: colors.primary },
  introduction: { flexGrow: 0.6 },
  card: { paddingHorizontal: SPACING.sm },
}));
