import { StyleSheet } from 'react-native';
import { SPACING } from '../theme/tokens';
import { AppText } from './AppText';

export function SectionHeading({ title }: { title: string }) {
  return (
    <AppText role="heading" variant="heading" style={styles.heading}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: SPACING.sm },
});
