import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Repeat from 'lucide-react-native/icons/repeat';
import Timer from 'lucide-react-native/icons/timer';
import Zap from 'lucide-react-native/icons/zap';
import { ListRow } from '../../components/ListRow';
import { formatLocalDate } from '../../domain/format';
import type { HistoryEntry } from '../../domain/study/history';
import { useSessionLauncher } from '../../hooks/useSessionLauncher';

const DRILL_BADGE = { icon: Zap, tone: 'orange' } as const;
const BADGES = {
  fullTest: { icon: ClipboardList, tone: 'indigo' },
  module: { icon: Timer, tone: 'teal' },
  review: { icon: Repeat, tone: 'green' },
  quick10: DRILL_BADGE,
  domain: DRILL_BADGE,
  custom: DRILL_BADGE,
  weak: DRILL_BADGE,
} as const;

export function HistoryRow({ entry }: { entry: HistoryEntry }) {
  const { openSession } = useSessionLauncher();
  return (
    <ListRow
      {...BADGES[entry.type]}
      title={entry.title}
      subtitle={
        formatLocalDate(entry.date, 'medium') +
        (entry.isAbandoned ? ' · Ended early' : '')
      }
      accessory={String(
        entry.totalScore ?? `${entry.correctCount}/${entry.questionCount}`,
      )}
      onPress={() => openSession(entry.sessionId)}
    />
  );
}
