import type { AppDriver, AppOptions } from '../support/appDriver';

const ANIMATION_WAIT_MS = 450;

/** A path through the app that stops at each screen and state. Screenshots and the accessibility test share it. */
export interface Tour {
  name: string;
  options: AppOptions;
  /** Main tours are also captured at the other sizes. */
  isMain: boolean;
  run(
    app: AppDriver,
    capture: (stateName: string) => Promise<void>,
  ): Promise<void>;
}

/** A screenshot or a contrast measurement during a fade shows intermediate colors. */
export function waitForAnimations(app: AppDriver): Promise<void> {
  return app.page.waitForTimeout(ANIMATION_WAIT_MS);
}

/** Scrolls the visible scroll views by `distance` points. */
export async function scrollPage(
  app: AppDriver,
  distance: number,
): Promise<void> {
  await app.page.evaluate(offset => {
    for (const element of document.querySelectorAll('div')) {
      if (
        element.checkVisibility() &&
        /auto|scroll/.test(getComputedStyle(element).overflowY)
      ) {
        element.scrollTop += offset;
      }
    }
  }, distance);
}
