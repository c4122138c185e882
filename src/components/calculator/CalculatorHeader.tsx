import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Minimize2 from 'lucide-react-native/icons/minimize-2';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import type { AngleUnit } from '../../domain/calculator/calculatorState';
import { createThemedStyles } from '../../theme/appearance';
import { FONTS, RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { ChipButton } from './ChipButton';

const SWIPE_DISTANCE = 32;

interface CalculatorHeaderProps {
  angleUnit: AngleUnit;
  isExpanded: boolean;
  onChangeAngleUnit: (angleUnit: AngleUnit) => void;
  onResetView: () => void;
  onToggleExpanded: () => void;
  onClose: () => void;
}

/** A swipe up on the header expands the sheet; a swipe down shrinks it, then closes it. */
export function CalculatorHeader({
  angleUnit,
  isExpanded,
  onChangeAngleUnit,
  onResetView,
  onToggleExpanded,
  onClose,
}: CalculatorHeaderProps) {
  const styles = useStyles();
  const isDegrees = angleUnit === 'degrees';
  const angleLabel = isDegrees ? 'Deg' : 'Rad';
  const otherAngleUnit = isDegrees ? 'radians' : 'degrees';
  const swipe = usePanGesture({
    testID: 'header-swipe',
    runOnJS: true,
    activeOffsetY: [-SPACING.md, SPACING.md],
    onDeactivate: ({ translationY, canceled }) => {
      const isDownward = translationY > 0;
      if (canceled || Math.abs(translationY) < SWIPE_DISTANCE) {
        return;
      }
      if (isDownward === isExpanded) {
        onToggleExpanded();
      } else if (isDownward) {
        onClose();
      }
    },
  });
  return (
    <GestureDetector gesture={swipe}>
      <View style={styles.header}>
        <View style={styles.handle} />
        <View style={styles.row}>
          <AppText
            role="heading"
            variant="label"
            numberOfLines={1}
            maxScale={1.2}
            style={styles.title}
          >
            Calculator
          </AppText>
          <ChipButton
            label={angleLabel}
            spokenLabel={`${angleLabel}: angles in ${angleUnit}. Switch to ${otherAngleUnit}`}
            isHighlighted={isDegrees}
            onPress={() => onChangeAngleUnit(otherAngleUnit)}
          />
          <IconButton
            icon={LocateFixed}
            label="Reset view"
            size={20}
            onPress={onResetView}
          />
          <IconButton
            icon={isExpanded ? Minimize2 : Maximize2}
            label={isExpanded ? 'Shrink calculator' : 'Expand calculator'}
            size={18}
            onPress={onToggleExpanded}
          />
          <IconButton icon={X} label="Close calculator" onPress={onClose} />
        </View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(colors => ({
  header: {
    paddingTop: SPACING.xs,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  handle: {
    position: 'absolute',
    top: 5,
    alignSelf: 'center',
    width: 36,
    height: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.borderStrong,
    opacity: 0.45,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  title: { flex: 1, fontFamily: FONTS.bold },
}));
