import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Table from 'lucide-react-native/icons/table';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, useState } from 'react';
import { TextInput, View } from 'react-native';
import type { CompiledExpression } from '../../domain/calculator/compileRows';
import { formatResult } from '../../domain/calculator/formatResults';
import { useChangeAnnouncement } from '../../hooks/useChangeAnnouncement';
import {
  createThemedStyles,
  useTextMetrics,
  useThemeColors,
} from '../../theme/appearance';
import { FONTS, MIN_TOUCH_SIZE, SPACING } from '../../theme/tokens';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { SERIES_DOT_SIZE, SeriesDot } from './SeriesDot';
import { MAX_INPUT_LENGTH, type RowEditor } from './useRowEditor';

/** A half-typed row is usually invalid, so its error waits for a pause in typing. */
const ERROR_DELAY_MS = 800;
const MAX_TEXT_SCALE = 1.4;

interface ExpressionRowProps {
  rowIndex: number;
  source: string;
  expression: CompiledExpression | null;
  editor: RowEditor;
  onOpenTable: () => void;
}

function useIsTyping(source: string): boolean {
  const [settledSource, setSettledSource] = useState(source);
  useEffect(() => {
    const timeoutId = setTimeout(
      () => setSettledSource(source),
      ERROR_DELAY_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [source]);
  return settledSource !== source;
}

export function ExpressionRow({
  rowIndex,
  source,
  expression,
  editor,
  onOpenTable,
}: ExpressionRowProps) {
  const styles = useStyles();
  const colors = useThemeColors();
  const { fontSize } = useTextMetrics('reading', MAX_TEXT_SCALE);
  const inputRef = useRef<TextInput>(null);
  const isActive = editor.activeIndex === rowIndex;
  const isTyping = useIsTyping(source) && isActive;
  const rowNumber = rowIndex + 1;
  const result = expression && formatResult(expression);
  const message = expression?.kind === 'error' ? expression.message : result;
  useChangeAnnouncement(isTyping ? null : message);

  useEffect(() => {
    if (isActive) {
      inputRef.current?.focus();
    } else {
      inputRef.current?.blur();
    }
  }, [isActive, editor.focusRequestId]);

  return (
    <View>
      <View style={styles.line}>
        <SeriesDot rowIndex={rowIndex} />
        <TextInput
          ref={inputRef}
          aria-label={`Expression ${rowNumber}`}
          value={source}
          selection={isActive ? editor.selections[rowIndex] : undefined}
          placeholder={rowIndex === 0 ? 'Try y = 2x + 1' : undefined}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.text}
          maxLength={MAX_INPUT_LENGTH}
          showSoftInputOnFocus={false}
          allowFontScaling={false}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          disableFullscreenUI
          submitBehavior="submit"
          onFocus={() => editor.setActiveIndex(rowIndex)}
          onChangeText={text => editor.setText(rowIndex, text)}
          onSelectionChange={({ nativeEvent }) =>
            editor.setSelection(rowIndex, nativeEvent.selection)
          }
          onSubmitEditing={() => editor.submitRow(rowIndex)}
          style={[styles.input, { fontSize }]}
        />
        {isActive && (
          <IconButton
            icon={ChevronDown}
            label="Hide keypad"
            color="textMuted"
            size={18}
            onPress={() => editor.setActiveIndex(null)}
          />
        )}
        {expression?.kind === 'function' && (
          <IconButton
            icon={Table}
            label={`Table for expression ${rowNumber}`}
            color="textMuted"
            size={18}
            onPress={onOpenTable}
          />
        )}
        <IconButton
          icon={X}
          label={`Delete expression ${rowNumber}`}
          color="textMuted"
          size={18}
          onPress={() => editor.deleteRow(rowIndex)}
        />
      </View>
      {expression?.kind === 'error' && !isTyping && (
        <AppText
          role="alert"

          variant="caption"
          color="error"
          maxScale={MAX_TEXT_SCALE}
          style={styles.message}
        >
          {expression.message}
        </AppText>
      )}
      {result !== null && (
        <AppText
          maxScale={MAX_TEXT_SCALE}
          style={[styles.message, styles.result]}
        >
          {result}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  input: {
    flex: 1,
    minWidth: 0,
    height: MIN_TOUCH_SIZE,
    paddingVertical: 0,
    paddingLeft: SPACING.md,
    fontFamily: FONTS.serif,
    color: colors.text,
    // The row's accent bar and the cursor show focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  message: {
    marginTop: -SPACING.xs,
    paddingBottom: SPACING.xs,
    paddingLeft: SPACING.lg + SERIES_DOT_SIZE + SPACING.md,
    paddingRight: SPACING.lg,
    pointerEvents: 'none',
  },
  result: { fontFamily: FONTS.serifSemiBold },
}));
