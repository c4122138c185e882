import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card, EmphasisCard } from '../../components/Card';
import { Overline } from '../../components/Overline';
import { StackPage } from '../../components/StackPage';
import { getSubskills } from '../../domain/bank/taxonomy';
import { formatCount, formatPercent } from '../../domain/format';
import {
  computeMastery,
  MIN_MASTERY_ANSWER_COUNT,
} from '../../domain/study/mastery';
import { useSessionLauncher } from '../../hooks/useSessionLauncher';
import { useStudyState } from '../../hooks/useStudyStore';
import type { RootScreenProps } from '../../navigation/routes';
import { layout } from '../../theme/layout';
import { MasteryRow } from './MasteryRow';

export function DomainMasteryScreen({
  navigation,
  route,
}: RootScreenProps<'DomainMastery'>) {
  const { domain } = route.params;
  const { launchDrill } = useSessionLauncher();
  const { recentByDomain, recentBySubskill } = useStudyState(
    state => state.summaries,
  );
  const signedWeights = recentByDomain[domain] ?? [];
  const mastery = computeMastery(signedWeights);
  return (
    <StackPage
      topBar={{ title: domain, onBack: navigation.goBack }}
      footer={
        <Button
          label="Drill this domain"
          onPress={() => navigation.navigate('DomainDrillSetup', { domain })}
        />
      }
    >
      <EmphasisCard>
        <View accessible style={[layout.centered, layout.tightStack]}>
          <Overline text="Mastery" color="onEmphasisMuted" />
          <AppText
            variant={mastery === null ? 'title' : 'score'}
            color="onEmphasis"
            align="center"
          >
            {mastery === null ? 'Not rated yet' : formatPercent(mastery)}
          </AppText>
          <AppText variant="caption" color="onEmphasisMuted" align="center">
            {mastery === null
              ? `Answer ${MIN_MASTERY_ANSWER_COUNT} questions here to get a rating.`
              : `From your last ${formatCount(signedWeights.length, 'answer')}. Hard ones count extra.`}
          </AppText>
        </View>
      </EmphasisCard>
      <Card title="Skills" accessory="Tap one to practice it">
        {getSubskills(domain).map(subskill => (
          <MasteryRow
            key={subskill}
            label={subskill}
            signedWeights={recentBySubskill[subskill]}
            onPress={() => launchDrill({ kind: 'subskill', subskill })}
          />
        ))}
      </Card>
    </StackPage>
  );
}
