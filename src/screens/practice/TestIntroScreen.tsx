import BookOpen from 'lucide-react-native/icons/book-open';
import Calculator from 'lucide-react-native/icons/calculator';
import Coffee from 'lucide-react-native/icons/coffee';
import GitBranch from 'lucide-react-native/icons/git-branch';
import Lock from 'lucide-react-native/icons/lock';
import Timer from 'lucide-react-native/icons/timer';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { Disclaimer } from '../../components/Disclaimer';
import { ListRow } from '../../components/ListRow';
import { StackPage } from '../../components/StackPage';
import { SECTION_NAMES, type Section } from '../../domain/bank/taxonomy';
import { MINUTE_MS } from '../../domain/calendar';
import { formatDuration, formatTimeMultiplier } from '../../domain/format';
import { SECTION_RULES } from '../../domain/scoring';
import { BREAK_MINUTES } from '../../domain/session/stages';
import { useSessionLauncher } from '../../hooks/useSessionLauncher';
import { useStudyState } from '../../hooks/useStudyStore';
import type { RootScreenProps } from '../../navigation/routes';

export function TestIntroScreen({ navigation }: RootScreenProps<'TestIntro'>) {
  const { launchSession } = useSessionLauncher('replace');
  const timeMultiplier = useStudyState(state => state.settings.timeMultiplier);
  const getModuleMinutes = (section: Section) =>
    SECTION_RULES[section].moduleMinutes * timeMultiplier;
  const describeSection = (section: Section) =>
    `2 modules, each ${SECTION_RULES[section].questionsPerModule} questions in ${getModuleMinutes(section)} min`;
  const totalMinutes =
    2 * (getModuleMinutes('RW') + getModuleMinutes('MATH')) + BREAK_MINUTES;
  return (
    <StackPage
      topBar={{ title: 'Full test', onBack: navigation.goBack }}
      footer={
        <Button
          label="Start the test"
          onPress={() => launchSession({ type: 'fullTest' })}
        />
      }
    >
      <AppText role="heading" variant="title">
        Treat it like test day.
      </AppText>
      <AppText color="textMuted">
        Find a quiet spot and set aside{' '}
        {formatDuration(totalMinutes * MINUTE_MS)}.
        {timeMultiplier !== 1 &&
          ` You have ${formatTimeMultiplier(timeMultiplier)}.`}
      </AppText>
      <RowCard>
        <ListRow
          icon={BookOpen}
          tone="indigo"
          title={SECTION_NAMES.RW}
          subtitle={describeSection('RW')}
        />
        <ListRow
          icon={Coffee}
          tone="gold"
          title="Break"
          subtitle={`${BREAK_MINUTES} min, or skip it`}
        />
        <ListRow
          icon={Calculator}
          tone="teal"
          title={SECTION_NAMES.MATH}
          subtitle={describeSection('MATH')}
        />
      </RowCard>
      <RowCard>
        <ListRow
          icon={GitBranch}
          title="It adapts to you"
          subtitle="A strong Module 1 leads to a harder Module 2 and a higher possible score"
        />
        <ListRow
          icon={Timer}
          title="The clock doesn’t pause"
          subtitle="It keeps running if you leave the app"
        />
        <ListRow
          icon={Lock}
          title="Submitted means done"
          subtitle="Move freely in a module, but you can’t return to it"
        />
      </RowCard>
      <Disclaimer />
    </StackPage>
  );
}
