export interface LegalSection {
  heading: string;
  text: string;
}

export const TERMS: LegalSection[] = [
  {
    heading: 'What you get',
    text: 'A purchase lets you use Upslope for your own study on devices signed in to your store account. Please don’t copy, share or resell its questions and explanations.',
  },
  {
    heading: 'Subscriptions',
    text: 'Monthly and Yearly are charged to your App Store or Google Play account. They renew at the price shown until you cancel there, at least 24 hours before the period ends. Deleting the app doesn’t cancel a subscription.',
  },
  {
    heading: 'Lifetime',
    text: 'Lifetime is one payment and never renews. It doesn’t cancel a subscription you already have, so cancel that in your store account.',
  },
  {
    heading: 'Refunds',
    text: 'The store that charged you handles refunds under its own rules. If a plan ends or is refunded, Upslope locks, and your progress stays on your device.',
  },
  {
    heading: 'Scores and questions',
    text: 'Scores are practice estimates and don’t guarantee a result on the real test. The questions are original. They were written, checked and rated for difficulty by AI models, and may contain mistakes.',
  },
  {
    heading: 'Independence',
    text: 'Upslope is not linked to or endorsed by the College Board, which owns the SAT® trademark.',
  },
  {
    heading: 'Your rights',
    text: 'Upslope is provided as it is, to the extent the law allows. Nothing here limits your rights as a consumer. Your store’s own terms also apply. If you’re under 18, ask a parent or guardian before you buy.',
  },
];

export const PRIVACY: LegalSection[] = [
  {
    heading: 'We collect nothing',
    text: 'Upslope has no account, no ads, no analytics and no server. We never see your answers, scores or settings.',
  },
  {
    heading: 'Your data stays here',
    text: 'Your progress is stored on this device and left out of cloud backups. On Android it can move with you when you transfer directly to a new phone.',
  },
  {
    heading: 'Purchases',
    text: 'The App Store or Google Play handles payment under its own privacy policy. Upslope asks the store which plan you have and remembers the answer so that it works offline.',
  },
  {
    heading: 'Reminders',
    text: 'Reminders are scheduled on your device, and only if you allow notifications.',
  },
  {
    heading: 'Erasing your data',
    text: 'Reset progress in Settings erases your study history. Deleting the app erases everything.',
  },
];
