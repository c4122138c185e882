import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { InfoNote } from '../../components/InfoNote';
import { RadioCard } from '../../components/RadioCard';
import { SectionHeading } from '../../components/SectionHeading';
import { StackPage } from '../../components/StackPage';
import {
  SECTION_NAMES,
  SECTIONS,
  type Section,
} from '../../domain/bank/taxonomy';
import type { ModuleForm } from '../../domain/bank/types';
import { SECTION_RULES } from '../../domain/scoring';
import { describeRoute } from '../../domain/session/sessionTitles';
import { useSessionLauncher } from '../../hooks/useSessionLauncher';
import { useStudyState } from '../../hooks/useStudyStore';
import type { RootScreenProps } from '../../navigation/routes';
import { layout } from '../../theme/layout';

const ROUTE_OPTIONS = [
  { route: 'none', description: 'A broad mix of easy, medium and hard' },
  { route: 'easy', description: 'Mostly easy and medium, to build confidence' },
  { route: 'hard', description: 'Mostly hard, where top scores are won' },
] as const;

export function ModuleSetupScreen({
  navigation,
}: RootScreenProps<'ModuleSetup'>) {
  const { launchSession } = useSessionLauncher('replace');
  const timeMultiplier = useStudyState(state => state.settings.timeMultiplier);
  const [section, setSection] = useState<Section>('RW');
  const [route, setRoute] = useState<ModuleForm['route']>('none');
  return (
    <StackPage
      topBar={{ title: 'Module practice', onBack: navigation.goBack }}
      footer={
        <Button
          label="Start module"
          onPress={() => launchSession({ type: 'module', section, route })}
        />
      }
    >
      <SectionHeading title="Section" />
      <View role="radiogroup" aria-label="Section" style={layout.smallStack}>
        {SECTIONS.map(option => (
          <RadioCard
            key={option}
            title={SECTION_NAMES[option]}
            subtitle={`${SECTION_RULES[option].questionsPerModule} questions in ${SECTION_RULES[option].moduleMinutes * timeMultiplier} min`}
            isSelected={option === section}
            onPress={() => setSection(option)}
          />
        ))}
      </View>
      <SectionHeading title="Module" />
      <View role="radiogroup" aria-label="Module" style={layout.smallStack}>
        {ROUTE_OPTIONS.map(option => (
          <RadioCard
            key={option.route}
            title={describeRoute(option.route)}
            subtitle={option.description}
            isSelected={option.route === route}
            onPress={() => setRoute(option.route)}
          />
        ))}
      </View>
      <InfoNote text="You’ll get your number correct and every explanation. Only a full test gives a score." />
    </StackPage>
  );
}
