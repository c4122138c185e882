import { AppText } from './AppText';

export function Disclaimer() {
  return (
    <AppText variant="footnote" color="textMuted" align="center">
      Upslope is an independent study app for the digital SAT®. It is not linked
      to or endorsed by the College Board, which owns that trademark. Scores are
      practice estimates.
    </AppText>
  );
}
