import { StyleSheet, View } from 'react-native';
import { useTextMetrics } from '../../theme/appearance';
import {
  groupIntoWords,
  isTextRun,
  mergeShortWords,
  type InlineRun,
} from './inlineRuns';
import { MathChunk } from './MathChunk';
import type { RichTextOptions } from './richTextOptions';
import { TextRuns } from './TextRuns';

interface WordProps {
  runs: InlineRun[];
  options: RichTextOptions;
}

interface InlineContentProps extends WordProps {
  spokenText: string | undefined;
  /** The indent of each line but the first, in points. */
  hangingIndent: number;
}

const JUSTIFICATIONS = {
  left: 'flex-start',
  center: 'center',
  right: 'flex-end',
} as const;

function Word({ runs, options }: WordProps) {
  if (runs.every(isTextRun)) {
    return <TextRuns runs={runs} options={options} style={styles.word} />;
  }
  const parts = runs.map((run, index) =>
    isTextRun(run) ? (
      <TextRuns key={index} runs={[run]} options={options} />
    ) : (
      <MathChunk key={index} run={run} options={options} />
    ),
  );
  return parts.length === 1 ? (
    parts
  ) : (
    <View style={[styles.row, styles.word]}>{parts}</View>
  );
}

/**
 * Renders the runs of one block as one accessible element. A block with drawn
 * math or a hanging indent is a wrapping row of words, because Android misplaces
 * a view inside text and native text has no indent.
 */
export function InlineContent({
  runs,
  spokenText,
  hangingIndent,
  options,
}: InlineContentProps) {
  const { lineHeight } = useTextMetrics(options.variant);
  if (hangingIndent === 0 && runs.every(isTextRun)) {
    return (
      <TextRuns
        runs={runs}
        options={options}
        role={spokenText === undefined ? undefined : 'group'}
        aria-label={spokenText}
      />
    );
  }
  const layout = {
    minHeight: lineHeight,
    paddingLeft: hangingIndent,

    justifyContent: JUSTIFICATIONS[options.align ?? 'left'],
  };
  return (
    <View
      accessible
      role="group"
      aria-label={spokenText}
      style={[styles.row, styles.paragraph, layout]}
    >
      {hangingIndent > 0 && <View style={{ marginLeft: -hangingIndent }} />}
      {mergeShortWords(groupIntoWords(runs)).map((word, index) => (
        <Word key={index} runs={word} options={options} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'baseline' },
  paragraph: { flexWrap: 'wrap', alignContent: 'center' },
  word: { maxWidth: '100%' },
});
