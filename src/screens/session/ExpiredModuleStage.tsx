import TimerOff from 'lucide-react-native/icons/timer-off';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmphasisCard, RowCard } from '../../components/Card';
import { IconBadge } from '../../components/IconBadge';
import { InfoNote } from '../../components/InfoNote';
import { ListRow } from '../../components/ListRow';
import { Overline } from '../../components/Overline';
import { StackPage } from '../../components/StackPage';
import {
  countAnswered,
  countCorrect,
  findConflictingSession,
} from '../../domain/session/sessionQueries';
import { describeForm } from '../../domain/session/sessionTitles';
import { isInLastModule } from '../../domain/session/stages';
import { useFeedback } from '../../hooks/useFeedback';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useSessionLauncher } from '../../hooks/useSessionLauncher';
import { useStudyState } from '../../hooks/useStudyStore';
import { layout } from '../../theme/layout';
import { useStageActions, useStageState } from './stageContext';

/** The result of a module that expired while the student was away. No countdown runs here. */
export function ExpiredModuleStage() {
  const navigation = useRootNavigation();
  const { showDialog } = useFeedback();
  const { resolveConflict } = useSessionLauncher();
  const { continueSession, abandonSession } = useStageActions();
  const { module, session } = useStageState(
    (currentModule, currentSession) => ({
      module: currentModule,
      session: currentSession,
    }),
  );
  const isLast = isInLastModule(session);
  const conflict = useStudyState(state =>
    isLast ? undefined : findConflictingSession(state.activeSessions, session),
  );
  const questionCount = module.questionIds.length;
  const nextStageName =
    module.form?.route === 'none' ? 'Module 2' : 'the break';

  const confirmEnd = () =>
    showDialog({
      icon: TimerOff,
      title: 'End this test?',
      message:
        'Your answers so far stay graded and saved, but this test won’t get a score.',
      actions: [
        { label: 'End test', variant: 'danger', onPress: abandonSession },
      ],
      closeLabel: 'Cancel',
    });

  return (
    <StackPage
      topBar={{ title: 'Time ran out', onBack: navigation.goBack }}
      footer={
        <>
          <Button
            label={isLast ? 'See my score' : `Continue to ${nextStageName}`}
            onPress={() =>
              conflict
                ? resolveConflict(conflict, continueSession)
                : continueSession()
            }
          />
          <Button
            label="End without a score"
            variant="text"
            onPress={confirmEnd}
          />
        </>
      }
    >
      <EmphasisCard>
        <View style={[layout.centered, layout.smallStack]}>
          <IconBadge icon={TimerOff} tone="gold" size={56} />
          <Overline text="Module submitted" color="onEmphasisMuted" />
          <AppText variant="score" color="onEmphasis">
            {countCorrect(module)} of {questionCount}
          </AppText>
          <AppText color="onEmphasis" align="center">
            correct in {module.form ? describeForm(module.form) : session.title}
          </AppText>
        </View>
      </EmphasisCard>
      <RowCard>
        <ListRow title="Answered" accessory={String(countAnswered(module))} />
        <ListRow
          title="Omitted"
          accessory={String(questionCount - countAnswered(module))}
        />
      </RowCard>
      <InfoNote
        text={`${isLast ? '' : 'The next timer starts when you continue. '}If this module doesn’t show what you can do, end without a score and your projected score won’t change.`}
      />
    </StackPage>
  );
}
