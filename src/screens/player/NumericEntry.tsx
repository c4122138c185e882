import Delete from 'lucide-react-native/icons/delete';
import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { KeypadKey } from '../../components/KeypadKey';
import { FractionPreview } from '../../components/richText/FractionPreview';
import { findEntryError, isEntryTooLong } from '../../domain/grading';
import { useChangeAnnouncement } from '../../hooks/useChangeAnnouncement';
import {
  createThemedStyles,
  useTextMetrics,
  useThemeColors,
} from '../../theme/appearance';
import { layout } from '../../theme/layout';
import { FONTS, RADIUS, SPACING } from '../../theme/tokens';

const DELETE_KEY = 'Delete';
const KEY_ROWS = [
  ['7', '8', '9', DELETE_KEY],
  ['4', '5', '6', '/'],
  ['1', '2', '3', '−'],
  ['0', '.'],
];
const SPOKEN_LABELS: Record<string, string> = {
  '/': 'Fraction bar',
  '−': 'Minus',
  '.': 'Decimal point',
};
/** Entries that one more digit makes valid. */
const UNFINISHED_ENTRY_PATTERN = /^[-−]?(\.|[\d.]*\d\/)?$/;

/** The answer field and its keypad. The phones' numeric keyboards lack "/" and "−". */
export function NumericEntry({
  entry,
  onChange,
}: {
  entry: string;
  onChange: (entry: string) => void;
}) {
  const styles = useStyles();
  const colors = useThemeColors();
  const { fontSize } = useTextMetrics('title', 1.2);
  const [lengthError, setLengthError] = useState<string | null>(null);
  const isUnfinished = UNFINISHED_ENTRY_PATTERN.test(entry);
  const error = lengthError ?? (isUnfinished ? null : findEntryError(entry));

  useChangeAnnouncement(error ?? entry);

  function changeEntry(nextEntry: string) {
    const isTooLong = isEntryTooLong(nextEntry);
    setLengthError(isTooLong ? findEntryError(nextEntry) : null);
    if (!isTooLong) {
      onChange(nextEntry);
    }
  }

  return (
    <View style={layout.smallStack}>
      <View style={styles.fieldRow}>
        <View style={layout.tightStack}>
          <AppText
            aria-hidden
            variant="captionStrong"
            color="textMuted"
            maxScale={1.3}
          >
            Your answer
          </AppText>
          <TextInput
            aria-label="Your answer"
            value={entry}
            onChangeText={changeEntry}
            showSoftInputOnFocus={false}
            autoCorrect={false}
            allowFontScaling={false}
            selectionColor={colors.accentStrong}
            style={[
              styles.field,
              { fontSize: fontSize * 0.8 },
              error !== null && styles.invalidField,
            ]}
          />
        </View>
        {/* The message takes the preview's space, so that the keys stay still when it appears. */}
        <View style={styles.feedback}>
          {error !== null || isUnfinished ? (
            <AppText
              variant="caption"
              color={error === null ? 'textMuted' : 'error'}
              maxScale={1.15}
            >
              {error ?? 'Enter a whole number, decimal or fraction.'}
            </AppText>
          ) : (
            <View style={layout.tightStack}>
              <AppText variant="captionStrong" color="textMuted" maxScale={1.3}>
                Preview
              </AppText>
              <View style={styles.preview}>
                <FractionPreview entry={entry} />
              </View>
            </View>
          )}
        </View>
      </View>
      <View style={styles.keypad}>
        {KEY_ROWS.map(keys => (
          <View key={keys.join()} style={styles.keyRow}>
            {keys.map(key => (
              <KeypadKey
                key={key}
                label={key}
                spokenLabel={SPOKEN_LABELS[key]}
                icon={key === DELETE_KEY ? Delete : undefined}
                variant={/[\d.]/.test(key) ? 'digit' : 'function'}
                onPress={() =>
                  changeEntry(
                    key === DELETE_KEY ? entry.slice(0, -1) : entry + key,
                  )
                }
              />
            ))}
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  fieldRow: { flexDirection: 'row', gap: SPACING.lg },
  feedback: { flex: 1, justifyContent: 'flex-end' },
  field: {
    width: 116,
    height: 52,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.surface,
    color: colors.text,
    fontFamily: FONTS.serif,
  },
  invalidField: { borderColor: colors.error },
  preview: {
    minHeight: 52,
    justifyContent: 'center',
    alignItems: 'flex-start',
  },
  keypad: {
    maxWidth: 420,
    padding: SPACING.xs,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surfaceMuted,
  },
  keyRow: { flexDirection: 'row', minHeight: 48 },
}));
