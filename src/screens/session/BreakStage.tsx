import Coffee from 'lucide-react-native/icons/coffee';
import Droplets from 'lucide-react-native/icons/droplets';
import Footprints from 'lucide-react-native/icons/footprints';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmphasisCard, RowCard } from '../../components/Card';
import { CountdownText } from '../../components/CountdownText';
import { IconBadge } from '../../components/IconBadge';
import { InfoNote } from '../../components/InfoNote';
import { ListRow } from '../../components/ListRow';
import { Overline } from '../../components/Overline';
import { StackPage } from '../../components/StackPage';
import { formatCountdown } from '../../domain/format';
import { useRemainingMs } from '../../hooks/useRemainingMs';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { layout } from '../../theme/layout';
import { useStage, useStageActions } from './stageContext';

function BreakCountdown() {
  const remainingMs = useRemainingMs(useStage().sessionId);
  return (
    <View
      accessible
      role="timer"
      aria-label={`${formatCountdown(remainingMs)} left in your break`}
    >
      <CountdownText
        remainingMs={remainingMs}
        variant="score"
        color="onEmphasis"
      />
    </View>
  );
}

export function BreakStage() {
  const navigation = useRootNavigation();
  const { continueSession } = useStageActions();
  return (
    <StackPage
      topBar={{ title: 'Break', onBack: navigation.goBack }}
      footer={
        <Button label="Skip break and start Math" onPress={continueSession} />
      }
    >
      <EmphasisCard>
        <View style={[layout.centered, layout.stack]}>
          <IconBadge icon={Coffee} tone="gold" size={56} />
          <Overline text="Halfway there" color="onEmphasisMuted" />
          <BreakCountdown />
          <AppText color="onEmphasis" align="center">
            Reading and Writing is done.
          </AppText>
        </View>
      </EmphasisCard>
      <InfoNote text="Math Module 1 starts when this timer ends, even if the app is closed." />
      <RowCard>
        <ListRow
          icon={Footprints}
          title="Stand up and move"
          subtitle="Rest your eyes on something far away"
        />
        <ListRow
          icon={Droplets}
          title="Have water and a snack"
          subtitle="Just as you will on test day"
        />
        <ListRow
          icon={PencilLine}
          title="Get scratch paper ready"
          subtitle="The calculator and formulas are built in"
        />
      </RowCard>
    </StackPage>
  );
}
