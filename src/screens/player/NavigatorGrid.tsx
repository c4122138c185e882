import Check from 'lucide-react-native/icons/check';
import Flag from 'lucide-react-native/icons/flag';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import {
  listModuleItems,
  type SessionItem,
} from '../../domain/session/sessionQueries';
import type { QuestionResponse } from '../../domain/session/sessionSchema';
import { createThemedStyles } from '../../theme/appearance';
import { layout } from '../../theme/layout';
import { RADIUS, SPACING } from '../../theme/tokens';
import { useStageState } from '../session/stageContext';

const CELL_TEXT_COLORS = {
  unanswered: 'text',
  answered: 'onPrimary',
  correct: 'onStatus',
  incorrect: 'onStatus',
} as const;

function getCellStatus({
  grade,
  isAnswered,
}: QuestionResponse): keyof typeof CELL_TEXT_COLORS {
  if (grade !== null && grade.outcome !== 'omitted') {
    return grade.outcome;
  }
  return isAnswered ? 'answered' : 'unanswered';
}

function NavigatorCell({
  item,
  isCurrent,
  onPress,
}: {
  item: SessionItem;
  isCurrent: boolean;
  onPress: () => void;
}) {
  const styles = useStyles();
  const status = getCellStatus(item.response);
  const color = CELL_TEXT_COLORS[status];
  const label = [
    `Question ${item.questionNumber}`,
    status,
    item.response.marked && 'marked',
    isCurrent && 'current',
  ]
    .filter(Boolean)
    .join(', ');
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.cell, isCurrent && styles.current]}
    >
      <View style={[layout.centered, styles.face, styles[status]]}>
        <AppText variant="label" color={color} maxScale={1.3}>
          {item.questionNumber}
        </AppText>
        {item.response.grade !== null && (
          <Icon
            icon={status === 'correct' ? Check : X}
            size={12}
            color={color}
          />
        )}
      </View>
      {item.response.marked && (
        <View style={[layout.centered, styles.flag]}>
          <Icon icon={Flag} size={10} color="onStatus" isFilled />
        </View>
      )}
    </Touchable>
  );
}

function NavigatorLegend() {
  const styles = useStyles();
  const entries = [
    {
      label: 'Answered',
      symbol: <View style={[styles.swatch, styles.answered]} />,
    },
    {
      label: 'Unanswered',
      symbol: <View style={[styles.swatch, styles.unanswered]} />,
    },
    {
      label: 'Marked',
      symbol: <Icon icon={Flag} size={14} color="flag" isFilled />,
    },
    {
      label: 'Current',
      symbol: <View style={[styles.swatch, styles.currentSwatch]} />,
    },
  ];
  return (
    <View aria-hidden style={[layout.wrapRow, styles.legend]}>
      {entries.map(({ label, symbol }) => (
        <View key={label} style={styles.legendEntry}>
          {symbol}
          <AppText variant="caption" color="textMuted" maxScale={1.3}>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

export function NavigatorGrid({
  onSelect,
}: {
  onSelect: (questionIndex: number) => void;
}) {
  const styles = useStyles();
  const module = useStageState(currentModule => currentModule);
  return (
    <>
      <NavigatorLegend />
      <View style={styles.grid}>
        {listModuleItems(module).map((item, index) => (
          <NavigatorCell
            key={item.questionId}
            item={item}
            isCurrent={index === module.currentIndex}
            onPress={() => onSelect(index)}
          />
        ))}
      </View>
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  legend: { justifyContent: 'space-between', rowGap: SPACING.xs },
  legendEntry: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs + 1,
  },
  swatch: { width: 14, height: 14, borderRadius: SPACING.xs },
  currentSwatch: { borderWidth: 2.5, borderColor: colors.accentStrong },
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -5 },
  cell: {
    width: '16.66%',
    height: 56,
    padding: 2.5,
    borderWidth: 2.5,
    borderColor: 'transparent',
    borderRadius: RADIUS.card,
  },
  current: { borderColor: colors.accentStrong },
  face: { flex: 1, borderRadius: RADIUS.control - 1 },
  unanswered: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
  },
  answered: { backgroundColor: colors.primary },
  correct: { backgroundColor: colors.success },
  incorrect: { backgroundColor: colors.error },
  flag: {
    position: 'absolute',
    top: -4,
    right: -4,
    width: 20,
    height: 20,
    borderRadius: RADIUS.pill,
    borderWidth: 1.5,
    borderColor: colors.surface,
    backgroundColor: colors.flag,
  },
}));
