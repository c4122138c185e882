import { useState } from 'react';
import { View } from 'react-native';
import type { EditCommand } from '../../domain/calculator/editSource';
import { createThemedStyles } from '../../theme/appearance';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/tokens';
import { KeypadKey } from '../KeypadKey';
import {
  COMMA_KEY,
  EQUALS_KEY,
  KEYPAD_PAGES,
  type KeyDefinition,
  type KeypadPageName,
} from './keypadPages';

export const KEYPAD_HEIGHT = 4 * MIN_TOUCH_SIZE + 2 * SPACING.xs;

interface CalculatorKeypadProps {
  /** Replaces = with a comma, for the values of mean and median. */
  isInsideList: boolean;
  bottomInset: number;
  onCommand: (command: EditCommand) => void;
}

/** Inserting from another page returns to the numbers, like the 2nd key of a handheld calculator. */
export function CalculatorKeypad({
  isInsideList,
  bottomInset,
  onCommand,
}: CalculatorKeypadProps) {
  const styles = useStyles();
  const [pageName, setPageName] = useState<KeypadPageName>('numbers');

  function handlePress(action: KeyDefinition['action']) {
    if (action.type === 'openPage') {
      setPageName(action.pageName);
      return;
    }
    onCommand(action);
    if (action.type === 'insert') {
      setPageName('numbers');
    }
  }

  return (
    <View
      role="group"
      aria-label="Calculator keypad"
      style={[styles.keypad, { paddingBottom: SPACING.xs + bottomInset }]}
    >
      {KEYPAD_PAGES[pageName].map((keys, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {keys
            .map(key => (isInsideList && key === EQUALS_KEY ? COMMA_KEY : key))
            .map(({ action, ...keyProps }) => (
              <KeypadKey
                key={keyProps.label}
                onPress={() => handlePress(action)}
                {...keyProps}
              />
            ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  keypad: { padding: SPACING.xs, backgroundColor: colors.surfaceMuted },
  row: { flexDirection: 'row' },
}));
