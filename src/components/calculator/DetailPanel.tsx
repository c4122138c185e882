import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/appearance';
import { FONTS, SPACING } from '../../theme/tokens';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';

interface DetailPanelProps {
  title: string;
  /** An expression, shown after the title. */
  subtitle?: string;
  accessory?: ReactNode;
  onBack: () => void;
  children: ReactNode;
}

/** Takes the place of the expression list. */
export function DetailPanel({
  title,
  subtitle,
  accessory,
  onBack,
  children,
}: DetailPanelProps) {
  const styles = useStyles();
  return (
    <View style={styles.panel}>
      <View style={styles.header}>
        <IconButton
          icon={ChevronLeft}
          label="Back to expressions"
          onPress={onBack}
        />
        <AppText
          role="heading"
          variant="label"
          numberOfLines={1}
          maxScale={1.3}
        >
          {title}
        </AppText>
        <AppText
          color="textMuted"
          numberOfLines={1}
          maxScale={1.3}
          style={styles.subtitle}
        >
          {subtitle}
        </AppText>
        {accessory}
      </View>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  panel: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  subtitle: { flex: 1, paddingLeft: SPACING.md, fontFamily: FONTS.serif },
}));
