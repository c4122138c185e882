import Crosshair from 'lucide-react-native/icons/crosshair';
import Shapes from 'lucide-react-native/icons/shapes';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Timer from 'lucide-react-native/icons/timer';
import Zap from 'lucide-react-native/icons/zap';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmphasisCard, RowCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { ResumeBanners } from '../../components/ResumeBanners';
import { SectionHeading } from '../../components/SectionHeading';
import { TabPage } from '../../components/TabPage';
import { selectWeakDomains } from '../../domain/study/mastery';
import type { Summaries } from '../../domain/study/summaries';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useSessionLauncher } from '../../hooks/useSessionLauncher';
import { useStudyState } from '../../hooks/useStudyStore';
import { layout } from '../../theme/layout';

function describeWeakAreas(
  recentByDomain: Summaries['recentByDomain'],
): string {
  const weakDomains = selectWeakDomains(recentByDomain);
  const names = weakDomains.map(entry => entry.domain).join(' + ');
  return weakDomains.every(entry => entry.mastery !== null)
    ? `Your lowest two: ${names}`
    : `Not enough answers yet, so it adds what you’ve practiced least: ${names}`;
}

export function PracticeTabScreen() {
  const navigation = useRootNavigation();
  const { launchDrill } = useSessionLauncher();
  const recentByDomain = useStudyState(state => state.summaries.recentByDomain);
  return (
    <TabPage title="Practice">
      <ResumeBanners />
      <EmphasisCard>
        <View style={layout.tightStack}>
          <AppText role="heading" variant="heading" color="onEmphasis">
            Full adaptive test
          </AppText>
          <AppText color="onEmphasisMuted">
            98 questions in four timed modules, with a score estimate at the
            end.
          </AppText>
        </View>
        <Button
          label="Take a full test"
          variant="accent"
          onPress={() => navigation.navigate('TestIntro')}
        />
      </EmphasisCard>
      <RowCard>
        <ListRow
          icon={Timer}
          tone="teal"
          title="Module practice"
          subtitle="One module at test pace"
          onPress={() => navigation.navigate('ModuleSetup')}
        />
      </RowCard>
      <SectionHeading title="Drills" />
      <RowCard>
        <ListRow
          icon={Zap}
          tone="orange"
          title="Quick 10"
          subtitle="A mix of everything, no timer"
          onPress={() => launchDrill({ kind: 'quick10' })}
        />
        <ListRow
          icon={Crosshair}
          tone="indigo"
          title="Weak-area drill"
          subtitle={describeWeakAreas(recentByDomain)}
          onPress={() => launchDrill({ kind: 'weak' })}
        />
        <ListRow
          icon={Shapes}
          tone="green"
          title="Domain drill"
          subtitle="One domain against the clock"
          onPress={() => navigation.navigate('DomainDrillSetup')}
        />
        <ListRow
          icon={SlidersHorizontal}
          tone="teal"
          title="Custom drill"
          subtitle="Choose skills, difficulty and length"
          onPress={() => navigation.navigate('CustomDrillSetup')}
        />
      </RowCard>
    </TabPage>
  );
}
