import { View } from 'react-native';
import { FigureView } from '../../components/figures/FigureView';
import { Overline } from '../../components/Overline';
import { RichText } from '../../components/richText/RichText';
import { useBank } from '../../hooks/useBank';
import { createThemedStyles } from '../../theme/appearance';
import { RADIUS, SPACING } from '../../theme/tokens';

export function ReferenceSheet() {
  const styles = useStyles();
  return (
    <View style={styles.grid}>
      {useBank().referenceSheet.map(({ title, formulas, figure }) => (
        <View
          key={title}
          style={[styles.entry, figure === undefined && styles.wideEntry]}
        >
          <Overline text={title} />
          {figure && <FigureView figure={figure} />}
          <RichText markup={formulas} align={figure ? 'center' : undefined} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  entry: {
    flexGrow: 1,
    flexBasis: 136,
    justifyContent: 'space-between',
    gap: SPACING.xs,
    padding: SPACING.sm + 2,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
  },
  wideEntry: { flexBasis: '100%' },
}));
