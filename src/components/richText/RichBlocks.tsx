import { StyleSheet, View } from 'react-native';
import { useTextMetrics } from '../../theme/appearance';
import { AppText } from '../AppText';
import { InlineContent } from './InlineContent';
import type { RichBlock } from './inlineRuns';
import type { RichTextOptions } from './richTextOptions';

interface BlockProps {
  block: RichBlock;
  options: RichTextOptions;
}

interface RichBlocksProps {
  blocks: RichBlock[];
  options: RichTextOptions;
}

const INDENT_EM = 1.1;
const PARAGRAPH_GAP_EM = 0.65;
/** The gap between two consecutive blocks of the same kind. */
const SAME_KIND_GAPS_EM = {
  paragraph: PARAGRAPH_GAP_EM,
  note: 0.3,
  displayMath: 0.3,
  verse: 0,
};

function Block({ block: { kind, runs, spokenText }, options }: BlockProps) {
  const indent = useTextMetrics(options.variant).fontSize * INDENT_EM;
  const content = (
    <InlineContent
      runs={runs}
      spokenText={spokenText}
      options={
        kind === 'displayMath'
          ? { ...options, align: options.align ?? 'center' }
          : options
      }
      hangingIndent={kind === 'verse' ? indent : 0}
    />
  );
  if (kind !== 'note') {
    return content;
  }
  return (
    <View style={styles.note}>
      <AppText
        aria-hidden
        variant={options.variant}
        color={options.color}
        style={{ minWidth: indent }}
      >
        •
      </AppText>
      <View style={styles.noteContent}>{content}</View>
    </View>
  );
}

export function RichBlocks({ blocks, options }: RichBlocksProps) {
  const { fontSize } = useTextMetrics(options.variant);
  return (
    <View style={styles.container}>
      {blocks.map((block, index) => {
        const previousKind = blocks[index - 1]?.kind;
        const gapEm =
          previousKind === block.kind
            ? SAME_KIND_GAPS_EM[block.kind]
            : PARAGRAPH_GAP_EM;
        return (
          <View
            key={index}
            style={index > 0 && { marginTop: gapEm * fontSize }}
          >
            <Block block={block} options={options} />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexShrink: 1, maxWidth: '100%' },
  note: { flexDirection: 'row', alignItems: 'baseline' },
  noteContent: { flexShrink: 1 },
});
