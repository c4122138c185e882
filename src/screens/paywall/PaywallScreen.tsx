import BookOpen from 'lucide-react-native/icons/book-open';
import GitBranch from 'lucide-react-native/icons/git-branch';
import Repeat from 'lucide-react-native/icons/repeat';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { View } from 'react-native';
import manifest from '../../assets/bank/manifest.json';
import { AppText } from '../../components/AppText';
import { BrandMark } from '../../components/BrandMark';
import { Disclaimer } from '../../components/Disclaimer';
import { IconBadge } from '../../components/IconBadge';
import { StackPage } from '../../components/StackPage';
import { formatCount } from '../../domain/format';
import { useStudyState } from '../../hooks/useStudyStore';
import { layout } from '../../theme/layout';
import { PlanChooser } from './PlanChooser';

const BENEFITS = [
  {
    icon: GitBranch,
    text: `${formatCount(manifest.fullTestCount, 'adaptive test')}, timed like the real one`,
  },
  {
    icon: BookOpen,
    text: `${formatCount(manifest.questionCount, 'question')}, every choice explained`,
  },
  { icon: Repeat, text: 'Every miss comes back until you have it' },
  { icon: WifiOff, text: 'Works offline. No account, ads or tracking' },
];

export function PaywallScreen() {
  const hasLapsed = useStudyState(
    state => state.entitlement !== null && state.settings.onboarded,
  );
  return (
    <StackPage>
      <BrandMark size={52} />
      <AppText role="heading" variant="title">
        {hasLapsed
          ? 'Pick up where\nyou left off.'
          : 'Walk in ready\non test day.'}
      </AppText>
      {hasLapsed && (
        <AppText variant="label">
          Your plan has ended, but your progress is saved.
        </AppText>
      )}
      <View style={layout.smallStack}>
        {BENEFITS.map(({ icon, text }) => (
          <View key={text} style={layout.row}>
            <IconBadge icon={icon} tone="surface" size={32} />
            <AppText style={layout.fill}>{text}</AppText>
          </View>
        ))}
      </View>
      <PlanChooser />
      <Disclaimer />
    </StackPage>
  );
}
