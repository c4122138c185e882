import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { TextInput, View } from 'react-native';
import Animated, { FadeInRight } from 'react-native-reanimated';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import {
  createThemedStyles,
  useAppearance,
  useTextMetrics,
  useThemeColors,
} from '../../theme/appearance';
import { layout } from '../../theme/layout';
import {
  FONTS,
  MIN_TOUCH_SIZE,
  MOTION_DURATION_MS,
  RADIUS,
  SPACING,
} from '../../theme/tokens';

const SLIDE_ANIMATION = FadeInRight.duration(MOTION_DURATION_MS);

/** The tab's title, over which a search field slides. */
export function SlidingSearch({
  title,
  query,
  onChange,
}: {
  title: string;
  query: string;
  onChange: (query: string) => void;
}) {
  const styles = useStyles();
  const colors = useThemeColors();
  const { colorScheme } = useAppearance();
  const { fontSize } = useTextMetrics('body', 1.5);
  const [isOpen, setIsOpen] = useState(false);

  if (!isOpen && query === '') {
    return (
      <View style={[layout.spreadRow, styles.bar]}>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        <IconButton
          icon={Search}
          variant="surface"
          label="Search"
          onPress={() => setIsOpen(true)}
        />
      </View>
    );
  }
  const closeSearch = () => {
    onChange('');
    setIsOpen(false);
  };
  return (
    <Animated.View
      entering={SLIDE_ANIMATION}
      style={[layout.row, styles.bar, styles.field]}
    >
      <Icon icon={Search} size={18} color="textMuted" />
      <TextInput
        autoFocus
        role="searchbox"
        aria-label="Search questions"
        placeholder="Search passages and questions"
        placeholderTextColor={colors.textMuted}
        value={query}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        allowFontScaling={false}
        enterKeyHint="search"
        keyboardAppearance={colorScheme}
        style={[styles.input, { fontSize }]}
      />
      <IconButton
        icon={X}
        size={18}
        label="Close search"
        onPress={closeSearch}
      />
    </Animated.View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: { height: MIN_TOUCH_SIZE + 4 },
  field: {
    paddingLeft: SPACING.lg,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.surface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    height: MIN_TOUCH_SIZE,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
    color: colors.text,
    fontFamily: FONTS.medium,
  },
}));
