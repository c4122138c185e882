import Calendar from 'lucide-react-native/icons/calendar';
import FileText from 'lucide-react-native/icons/file-text';
import Flame from 'lucide-react-native/icons/flame';
import Scale from 'lucide-react-native/icons/scale';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Target from 'lucide-react-native/icons/target';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import packageManifest from '../../../package.json';
import { AppText } from '../../components/AppText';
import { Card, RowCard } from '../../components/Card';
import { SingleChoiceChips } from '../../components/Chips';
import { Disclaimer } from '../../components/Disclaimer';
import { ListRow } from '../../components/ListRow';
import { SectionHeading } from '../../components/SectionHeading';
import { StackPage } from '../../components/StackPage';
import { TestDateSheet } from '../../components/TestDateSheet';
import { TextSizePicker } from '../../components/TextSizePicker';
import { formatLocalDate, formatTimeMultiplier } from '../../domain/format';
import { TIME_MULTIPLIERS } from '../../domain/settings';
import { useStudyActions, useStudyState } from '../../hooks/useStudyStore';
import type { RootScreenProps } from '../../navigation/routes';
import { PlanRows } from './PlanRows';
import { ReminderRows } from './ReminderRows';
import { ResetProgressRow } from './ResetProgressRow';
import { SettingSheet, type SettingSheetName } from './SettingSheet';

const THEME_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;
const TIME_OPTIONS = TIME_MULTIPLIERS.map(value => ({
  value,
  label: formatTimeMultiplier(value),
}));

function ChoiceSetting({
  title,
  help,
  children,
}: {
  title: string;
  help?: string;
  children: ReactNode;
}) {
  return (
    <View>
      <AppText variant="label">{title}</AppText>
      {help !== undefined && (
        <AppText variant="caption" color="textMuted">
          {help}
        </AppText>
      )}
      {children}
    </View>
  );
}

export function StudySettingsScreen({
  navigation,
}: RootScreenProps<'Settings'>) {
  const settings = useStudyState(state => state.settings);
  const { updateSettings } = useStudyActions();
  const [openSheet, setOpenSheet] = useState<
    SettingSheetName | 'testDate' | null
  >(null);
  const closeSheet = () => setOpenSheet(null);
  return (
    <>
      <StackPage topBar={{ title: 'Settings', onBack: navigation.goBack }}>
        <SectionHeading title="Your goals" />
        <RowCard>
          <ListRow
            icon={Calendar}
            title="Test date"
            accessory={
              settings.testDate === null
                ? 'Not set'
                : formatLocalDate(settings.testDate, 'medium')
            }
            onPress={() => setOpenSheet('testDate')}
          />
          <ListRow
            icon={Flame}
            title="Daily goal"
            accessory={String(settings.dailyGoal)}
            onPress={() => setOpenSheet('dailyGoal')}
          />
          <ListRow
            icon={Target}
            title="Target score"
            accessory={String(settings.targetScore)}
            onPress={() => setOpenSheet('targetScore')}
          />
        </RowCard>
        <SectionHeading title="Reminders" />
        <ReminderRows onEditTime={() => setOpenSheet('reminderTime')} />
        <SectionHeading title="Preferences" />
        <Card>
          <ChoiceSetting title="Theme">
            <SingleChoiceChips
              label="Theme"
              options={THEME_OPTIONS}
              value={settings.theme}
              onChange={theme => updateSettings({ theme })}
            />
          </ChoiceSetting>
          <ChoiceSetting title="Question text size">
            <TextSizePicker />
          </ChoiceSetting>
          <ChoiceSetting
            title="Extended time"
            help="Match your approved accommodation. It applies from your next test or drill."
          >
            <SingleChoiceChips
              label="Extended time"
              options={TIME_OPTIONS}
              value={settings.timeMultiplier}
              onChange={timeMultiplier => updateSettings({ timeMultiplier })}
            />
          </ChoiceSetting>
        </Card>
        <SectionHeading title="Your plan" />
        <PlanRows />
        <SectionHeading title="About" />
        <RowCard>
          <ListRow
            icon={FileText}
            title="Terms"
            onPress={() =>
              navigation.navigate('Legal', { documentName: 'terms' })
            }
          />
          <ListRow
            icon={ShieldCheck}
            title="Privacy"
            onPress={() =>
              navigation.navigate('Legal', { documentName: 'privacy' })
            }
          />
          <ListRow
            icon={Scale}
            title="Licenses"
            onPress={() =>
              navigation.navigate('Legal', { documentName: 'licenses' })
            }
          />
          <ResetProgressRow />
        </RowCard>
        <Disclaimer />
        <AppText variant="footnote" color="textMuted" align="center">
          Version {packageManifest.version}
        </AppText>
      </StackPage>
      {openSheet === 'testDate' && <TestDateSheet onClose={closeSheet} />}
      {openSheet !== null && openSheet !== 'testDate' && (
        <SettingSheet name={openSheet} onClose={closeSheet} />
      )}
    </>
  );
}
