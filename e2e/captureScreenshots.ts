import { rmSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { runCommand } from '../scripts/content/runCommand';
import { openApp, type AppOptions } from './support/appDriver';
import { startPreviewHost, type PreviewHost } from './support/previewServer';
import { ALL_TOURS } from './tours/allTours';
import { waitForAnimations, type Tour } from './tours/tour';

const OUTPUT_DIRECTORY = 'build/screenshots';

const VARIANTS: { name: string; options: AppOptions; isMainOnly: boolean }[] = [
  { name: 'light', options: { colorScheme: 'light' }, isMainOnly: false },
  { name: 'dark', options: { colorScheme: 'dark' }, isMainOnly: false },
  { name: 'small', options: { device: 'smallPhone' }, isMainOnly: true },
  { name: 'tablet', options: { device: 'tablet' }, isMainOnly: true },
  {
    name: 'landscape',
    options: { device: 'landscapePhone' },
    isMainOnly: true,
  },
  { name: 'large-text', options: { fontScale: 2 }, isMainOnly: true },
];

async function captureTour(
  host: PreviewHost,
  tour: Tour,
  variant: (typeof VARIANTS)[number],
): Promise<void> {
  const app = await openApp(host, {
    ...tour.options,
    ...variant.options,
    deviceScaleFactor: 2,
  });
  let captureCount = 0;
  const capture = async (stateName: string) => {
    captureCount += 1;
    await waitForAnimations(app);
    await app.page.screenshot({
      path: `${OUTPUT_DIRECTORY}/${variant.name}/${tour.name}-${captureCount}-${stateName}.png`,
    });
  };
  await tour.run(app, capture).catch(async (error: Error) => {
    app.violations.push(error.message);
    await capture('failure');
  });
  await app.close();
  console.log(
    `${variant.name}/${tour.name}: ${captureCount} screenshots`,
    ...app.violations,
  );
  if (app.violations.length > 0) {
    process.exitCode = 1;
  }
}

/** `--variant NAME` and `--tour NAME`, each repeatable, limit the run. */
runCommand(async () => {
  const { values } = parseArgs({
    options: {
      variant: { type: 'string', multiple: true },
      tour: { type: 'string', multiple: true },
    },
  });
  const tours = ALL_TOURS.filter(
    tour => values.tour?.includes(tour.name) ?? true,
  );
  const variants = VARIANTS.filter(
    variant => values.variant?.includes(variant.name) ?? true,
  );
  if (values.tour === undefined && values.variant === undefined) {
    rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  }
  const host = await startPreviewHost();
  try {
    for (const tour of tours) {
      await Promise.all(
        variants
          .filter(variant => tour.isMain || !variant.isMainOnly)
          .map(variant => captureTour(host, tour, variant)),
      );
    }
  } finally {
    await host.close();
  }
});
