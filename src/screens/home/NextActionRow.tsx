import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Layers from 'lucide-react-native/icons/layers';
import Repeat from 'lucide-react-native/icons/repeat';
import Zap from 'lucide-react-native/icons/zap';
import { ListRow } from '../../components/ListRow';
import { formatCount, formatPercent } from '../../domain/format';
import {
  DEFAULT_DRILL_LENGTH,
  MAX_REVIEW_LENGTH,
} from '../../domain/study/drillPlans';
import type { NextAction } from '../../domain/study/nextActions';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useSessionLauncher } from '../../hooks/useSessionLauncher';

export function NextActionRow({ action }: { action: NextAction }) {
  const navigation = useRootNavigation();
  const { launchDrill } = useSessionLauncher();
  switch (action.kind) {
    case 'review':
      return (
        <ListRow
          icon={Repeat}
          title={`Review ${formatCount(Math.min(action.count, MAX_REVIEW_LENGTH), 'missed question')}`}
          subtitle={
            action.count > MAX_REVIEW_LENGTH
              ? `The oldest of ${action.count} due`
              : 'Due today'
          }
          onPress={() => launchDrill({ kind: 'review' })}
        />
      );
    case 'weakDomain':
      return (
        <ListRow
          icon={Crosshair}
          title={action.domain}
          subtitle={`Your lowest area · ${formatPercent(action.mastery)} mastery`}
          onPress={() =>
            launchDrill({
              kind: 'domain',
              domain: action.domain,
              count: DEFAULT_DRILL_LENGTH,
            })
          }
        />
      );
    case 'quick10':
      return (
        <ListRow
          icon={Zap}
          title="Warm up with a Quick 10"
          subtitle="No timer, and every answer explained"
          onPress={() => launchDrill({ kind: 'quick10' })}
        />
      );
    case 'fullTest':
      return (
        <ListRow
          icon={ClipboardList}
          title={
            action.isFirst ? 'Take your first full test' : 'Take a full test'
          }
          subtitle={
            action.isFirst
              ? 'Find your starting score'
              : 'It’s been a week or more since your last'
          }
          onPress={() => navigation.navigate('TestIntro')}
        />
      );
    case 'dueFlashcards':
      return (
        <ListRow
          icon={Layers}
          title="Flashcards"
          subtitle={`${formatCount(action.count, 'card')} due`}
          onPress={() => navigation.navigate('Flashcards', {})}
        />
      );
    case 'flashcards':
      return (
        <ListRow
          icon={Layers}
          title="Learn with flashcards"
          subtitle="Rules, formulas and vocabulary"
          onPress={() => navigation.navigate('Tabs', { screen: 'Review' })}
        />
      );
  }
}
