import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { SingleChoiceChips } from '../../components/Chips';
import { InfoNote } from '../../components/InfoNote';
import { NumberPicker } from '../../components/NumberPicker';
import { Overline } from '../../components/Overline';
import { StackPage } from '../../components/StackPage';
import {
  DOMAINS_BY_SECTION,
  getDomainSection,
  SECTION_NAMES,
  SECTIONS,
  type Domain,
} from '../../domain/bank/taxonomy';
import { SECOND_MS } from '../../domain/calendar';
import { formatDuration } from '../../domain/format';
import { SECTION_RULES } from '../../domain/scoring';
import { DEFAULT_DRILL_LENGTH } from '../../domain/study/drillPlans';
import { useSessionLauncher } from '../../hooks/useSessionLauncher';
import { useStudyState } from '../../hooks/useStudyStore';
import type { RootScreenProps } from '../../navigation/routes';
import { layout } from '../../theme/layout';

const COUNT_RANGE = { min: 5, max: 30, step: 1 };

export function DomainDrillSetupScreen({
  navigation,
  route,
}: RootScreenProps<'DomainDrillSetup'>) {
  const { launchDrill } = useSessionLauncher('replace');
  const timeMultiplier = useStudyState(state => state.settings.timeMultiplier);
  const [domain, setDomain] = useState<Domain>(
    route.params?.domain ?? 'Craft and Structure',
  );
  const [count, setCount] = useState(DEFAULT_DRILL_LENGTH);
  const paceMs =
    SECTION_RULES[getDomainSection(domain)].secondsPerQuestion *
    SECOND_MS *
    timeMultiplier;
  return (
    <StackPage
      topBar={{ title: 'Domain drill', onBack: navigation.goBack }}
      footer={
        <Button
          label={`Start · ${formatDuration(paceMs * count)}`}
          onPress={() => launchDrill({ kind: 'domain', domain, count })}
        />
      }
    >
      <Card title="Domain">
        {SECTIONS.map(section => (
          <View key={section} style={layout.tightStack}>
            <Overline text={SECTION_NAMES[section]} />
            <SingleChoiceChips
              label={SECTION_NAMES[section]}
              options={DOMAINS_BY_SECTION[section].map(value => ({
                value,
                label: value,
              }))}
              value={domain}
              onChange={setDomain}
            />
          </View>
        ))}
      </Card>
      <Card title="Length">
        <NumberPicker
          name="length"
          unit="questions"
          value={count}
          range={COUNT_RANGE}
          presets={[5, 10, 20, 30]}
          onChange={setCount}
        />
      </Card>
      <InfoNote
        text={`Timed at test pace: ${Math.round(paceMs / SECOND_MS)} seconds a question. Explanations come at the end.`}
      />
    </StackPage>
  );
}
