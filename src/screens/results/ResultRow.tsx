import Check from 'lucide-react-native/icons/check';
import Flag from 'lucide-react-native/icons/flag';
import Minus from 'lucide-react-native/icons/minus';
import X from 'lucide-react-native/icons/x';
import { RowCard } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { formatDuration } from '../../domain/format';
import type { SessionItem } from '../../domain/session/sessionQueries';
import { describeFormBriefly } from '../../domain/session/sessionTitles';
import { useBank } from '../../hooks/useBank';

const OUTCOME_APPEARANCES = {
  correct: { icon: Check, tone: 'success', name: 'Correct' },
  incorrect: { icon: X, tone: 'error', name: 'Wrong' },
  omitted: { icon: Minus, tone: 'muted', name: 'Omitted' },
} as const;

export function ResultRow({
  item,
  onPress,
}: {
  item: SessionItem;
  onPress: () => void;
}) {
  const { questionId, questionNumber, module, response } = item;
  const subskill =
    useBank().questionsById.get(questionId)?.subskill ?? 'Retired question';
  const { icon, tone, name } =
    OUTCOME_APPEARANCES[response.grade?.outcome ?? 'omitted'];
  const details = [
    name,
    module.form && describeFormBriefly(module.form),
    questionId in module.responses && formatDuration(response.timeSpentMs),
    response.marked && 'Marked',
  ];
  return (
    <RowCard>
      <ListRow
        icon={icon}
        tone={tone}
        title={`Question ${questionNumber} · ${subskill}`}
        subtitle={details.filter(Boolean).join(' · ')}
        accessory={
          response.marked && (
            <Icon icon={Flag} size={16} color="flag" isFilled />
          )
        }
        onPress={onPress}
      />
    </RowCard>
  );
}
