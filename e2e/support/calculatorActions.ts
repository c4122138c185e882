import type { AppDriver } from './appDriver';

interface Point {
  x: number;
  y: number;
}

const DRAG_STEP_COUNT = 20;
const FRAME_MS = 16;

/** Reads the viewport from the graph's spoken label. */
export async function readGraph(app: AppDriver) {
  const graph = app.findRole('img', /^Graph/);
  const label = (await graph.getAttribute('aria-label')) ?? '';
  const [xMin = NaN, xMax = NaN, yMin = NaN, yMax = NaN] = (
    label.replaceAll('−', '-').match(/-?[\d.]+/g) ?? []
  ).map(Number);
  const box = await graph.boundingBox();
  if (box === null) {
    throw new Error('The graph is not visible');
  }
  const convertToPixel = (x: number, y: number): Point => ({
    x: box.x + ((x - xMin) / (xMax - xMin)) * box.width,
    y: box.y + ((yMax - y) / (yMax - yMin)) * box.height,
  });
  return { xMin, xMax, convertToPixel };
}

/** Moves each finger from its `from` to its `to`: one finger pans, and two pinch. */
export async function dragFingers(
  app: AppDriver,
  fingers: { from: Point; to: Point }[],
): Promise<void> {
  const devTools = await app.page.context().newCDPSession(app.page);
  for (let step = 0; step <= DRAG_STEP_COUNT; step += 1) {
    const progress = step / DRAG_STEP_COUNT;
    const touchPoints = fingers.map(({ from, to }, id) => ({
      id,
      x: from.x + (to.x - from.x) * progress,
      y: from.y + (to.y - from.y) * progress,
    }));
    await devTools.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints,
    });
    await app.page.waitForTimeout(FRAME_MS);
  }
  await devTools.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
}

export async function pressCalculatorKeys(
  app: AppDriver,
  keyNames: string[],
): Promise<void> {
  for (const name of keyNames) {
    await app
      .findRole('group', 'Calculator keypad')
      .getByRole('button', { name, exact: true })
      .tap();
  }
}
