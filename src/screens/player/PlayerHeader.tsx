import Calculator from 'lucide-react-native/icons/calculator';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Highlighter from 'lucide-react-native/icons/highlighter';
import SquareRadical from 'lucide-react-native/icons/square-radical';
import Type from 'lucide-react-native/icons/type';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Touchable } from '../../components/Touchable';
import type { Section } from '../../domain/bank/taxonomy';
import {
  describeFormBriefly,
  ROUTE_NAMES,
} from '../../domain/session/sessionTitles';
import { layout } from '../../theme/layout';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/tokens';
import { useStageState } from '../session/stageContext';
import type { OverlayName } from './PlayerOverlays';
import { PlayerTimer } from './PlayerTimer';

const NO_BREAK_SPACE = '\u00a0';

interface PlayerHeaderProps {
  section: Section;
  /** The tool is the calculator in Math and the highlighter in Reading and Writing. */
  isToolActive: boolean;
  onToggleTool: () => void;
  onOpenOverlay: (overlay: OverlayName) => void;
}

export function PlayerHeader({
  section,
  isToolActive,
  onToggleTool,
  onOpenOverlay,
}: PlayerHeaderProps) {
  const { form, title, isTimed } = useStageState((module, session) => ({
    form: module.form,
    title: module.form ? describeFormBriefly(module.form) : session.title,
    isTimed: module.timeLimitMs !== null,
  }));
  const routeName =
    form && form.route !== 'none' ? ROUTE_NAMES[form.route] : null;
  const toolVariant = isToolActive ? 'active' : 'plain';
  return (
    <View style={styles.header}>
      <IconButton
        icon={X}
        label="Leave"
        onPress={() => onOpenOverlay('leave')}
      />
      <Touchable
        aria-label={[title, routeName, 'Directions and text size']
          .filter(Boolean)
          .join('. ')}
        onPress={() => onOpenOverlay('directions')}
        style={styles.title}
      >
        <AppText
          variant="captionStrong"
          maxScale={1}
          numberOfLines={2}
          style={styles.titleText}
        >
          {title.replace(/ (?=\d)/, NO_BREAK_SPACE)}
        </AppText>
        <View style={styles.subtitle}>
          <AppText
            variant="footnote"
            color="textMuted"
            maxScale={1.1}
            numberOfLines={1}
            style={layout.shrink}
          >
            {routeName ?? 'Directions'}
          </AppText>
          <Icon icon={ChevronDown} size={12} color="textMuted" />
        </View>
      </Touchable>
      {isTimed && <PlayerTimer />}
      {section === 'MATH' ? (
        <>
          <IconButton
            icon={Calculator}
            label={isToolActive ? 'Hide calculator' : 'Calculator'}
            variant={toolVariant}
            onPress={onToggleTool}
          />
          <IconButton
            icon={SquareRadical}
            label="Reference sheet"
            onPress={() => onOpenOverlay('reference')}
          />
        </>
      ) : (
        <>
          <IconButton
            icon={Highlighter}
            label={isToolActive ? 'Stop highlighting' : 'Highlight'}
            variant={toolVariant}
            onPress={onToggleTool}
          />
          <IconButton
            icon={Type}
            label="Text size"
            onPress={() => onOpenOverlay('textSize')}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 54,
    paddingHorizontal: SPACING.xs,
  },
  title: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingRight: SPACING.xs,
  },
  titleText: { lineHeight: 15 },
  subtitle: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
