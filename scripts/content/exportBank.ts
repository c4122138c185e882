import { loadBankContent } from './loadContent';
import { runCommand } from './runCommand';

runCommand(() => {
  console.log(
    JSON.stringify(
      loadBankContent(),
      (key, value: unknown) => (key === 'polylines' ? undefined : value),
      2,
    ),
  );
});
