import { memo } from 'react';
import { View } from 'react-native';
import {
  getSpokenChoiceText,
  getSpokenText,
} from '../../domain/bank/spokenText';
import { CHOICE_LETTERS, type ChoiceLetter } from '../../domain/bank/taxonomy';
import type { Question } from '../../domain/bank/types';
import { describeFigure } from '../../domain/figures/describeFigure';
import { useBank } from '../../hooks/useBank';
import type { Bank } from '../../services/bankLoader';
import { createThemedStyles, useThemeColors } from '../../theme/appearance';
import { layout } from '../../theme/layout';
import { RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from '../AppText';
import { FigureView } from '../figures/FigureView';
import { RichText } from '../richText/RichText';
import { Touchable } from '../Touchable';

const APPEARANCES = {
  idle: { fill: 'surface', border: 'border', marker: null, letter: 'text' },
  crossedOut: {
    fill: 'surface',
    border: 'border',
    marker: null,
    letter: 'textMuted',
  },
  selected: {
    fill: 'accentMuted',
    border: 'primary',
    marker: 'primary',
    letter: 'onPrimary',
  },
  correct: {
    fill: 'successMuted',
    border: 'success',
    marker: 'success',
    letter: 'onStatus',
  },
  incorrect: {
    fill: 'errorMuted',
    border: 'error',
    marker: 'error',
    letter: 'onStatus',
  },
} as const;

export type ChoiceState = keyof typeof APPEARANCES;

interface ChoiceRowProps {
  question: Question;
  letter: ChoiceLetter;
  state: ChoiceState;
  /** Names a graded choice, such as "Correct" or "Your answer". */
  verdict?: string;
  /** Without it, the row is read-only. */
  onSelect?: (letter: ChoiceLetter) => void;
}

function describeChoice(
  question: Question,
  choiceIndex: number,
  { math }: Bank,
): string {
  const figure = question.choiceFigures?.[choiceIndex];
  if (figure !== undefined) {
    return describeFigure(figure, cell => getSpokenText(cell, math));
  }
  const getSpokenLabel =
    question.domain === 'Standard English Conventions'
      ? getSpokenChoiceText
      : getSpokenText;
  return getSpokenLabel(question.choices?.[choiceIndex] ?? '', math);
}

export const ChoiceRow = memo(function ChoiceRowContent({
  question,
  letter,
  state,
  verdict,
  onSelect,
}: ChoiceRowProps) {
  const styles = useStyles();
  const colors = useThemeColors();
  const bank = useBank();
  const choiceIndex = CHOICE_LETTERS.indexOf(letter);
  const figure = question.choiceFigures?.[choiceIndex];
  const appearance = APPEARANCES[state];
  const isCrossedOut = state === 'crossedOut';
  const label = [
    `${letter}. ${describeChoice(question, choiceIndex, bank)}`,
    isCrossedOut && 'Crossed out',
    verdict,
  ]
    .filter(Boolean)
    .join('. ');
  const style = [
    styles.row,
    state === 'selected' && styles.selectedRow,
    {
      backgroundColor: colors[appearance.fill],
      borderColor: colors[appearance.border],
    },
  ];
  const markerStyle = appearance.marker && {
    backgroundColor: colors[appearance.marker],
    borderColor: colors[appearance.marker],
  };

  const content = (
    <>
      <View aria-hidden style={[layout.centered, styles.marker, markerStyle]}>
        <AppText
          variant="captionStrong"
          color={appearance.letter}
          maxScale={1.3}
          style={isCrossedOut && styles.struckLetter}
        >
          {letter}
        </AppText>
      </View>
      <View
        aria-hidden
        style={[layout.fill, isCrossedOut && figure && styles.crossedOutFigure]}
      >
        {verdict !== undefined && (
          <AppText
            variant="captionStrong"
            color={state === 'correct' ? 'success' : 'error'}
          >
            {verdict}
          </AppText>
        )}
        {figure ? (
          <FigureView figure={figure} />
        ) : (
          <RichText
            markup={question.choices?.[choiceIndex] ?? ''}
            color={isCrossedOut ? 'textMuted' : 'text'}
            isStruckThrough={isCrossedOut}
          />
        )}
      </View>
    </>
  );
  return onSelect ? (
    <Touchable
      role="radio"
      aria-checked={state === 'selected'}
      aria-label={label}
      onPress={() => onSelect(letter)}
      style={style}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={label} style={style}>
      {content}
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 52,
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
  // The padding offsets the thicker border, so that selecting a choice moves no text.
  selectedRow: {
    borderWidth: 2,
    paddingHorizontal: SPACING.md - 1,
    paddingVertical: 9,
  },
  marker: {
    width: 28,
    height: 28,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.borderStrong,
  },
  struckLetter: { textDecorationLine: 'line-through' },
  crossedOutFigure: { opacity: 0.35 },
}));
