import assert from 'node:assert/strict';
import { NEW_STUDENT, testApp } from './support/appTest';
import {
  dragFingers,
  pressCalculatorKeys,
  readGraph,
} from './support/calculatorActions';
import { startMathModule } from './support/playerActions';

async function graphParabola(app) {
  await startMathModule(app);
  await app.tap('Calculator');
  await pressCalculatorKeys(app, [
    'y',
    'Equals',
    'x',
    'Power',
    '2',
    'Minus',
    '4',
  ]);
  return readGraph(app);
}

async function waitForNewViewport(app) {
  await app.findRole('img', /^Graph, x from (?!−10 to 10)/).waitFor();
  return readGraph(app);
}

testApp(
  'acceptance check 8: a tap near x = 2 on y = x^2 − 4 reads (2, 0), and x^^2 is a syntax error',
  NEW_STUDENT,
  async app => {
    const { x, y } = (await graphParabola(app)).convertToPixel(2.2, 0.3);
    await app.page.touchscreen.tap(x, y);
    await app.waitForText('(2, 0)');
    await app.findRole('textbox', 'Expression 1').fill('x^^2');
    await app.waitForText(/^Syntax error/);
  },
);

testApp('one finger pans the graph', NEW_STUDENT, async app => {
  const { convertToPixel } = await graphParabola(app);
  await dragFingers(app, [
    { from: convertToPixel(-5, -2), to: convertToPixel(0, -2) },
  ]);
  const { xMin, xMax } = await waitForNewViewport(app);
  assert.ok(
    Math.abs(xMin + 15) < 1.5 && Math.abs(xMax - 5) < 1.5,
    `x runs from ${xMin} to ${xMax}`,
  );
});

testApp(
  'two fingers zoom about the point between them',
  NEW_STUDENT,
  async app => {
    const focus = (await graphParabola(app)).convertToPixel(-2, -1);
    const moveFinger = direction => ({
      from: { x: focus.x + 30 * direction, y: focus.y },
      to: { x: focus.x + 120 * direction, y: focus.y },
    });
    await dragFingers(app, [moveFinger(-1), moveFinger(1)]);
    const zoomed = await waitForNewViewport(app);
    assert.ok(zoomed.xMax - zoomed.xMin < 10);
    assert.ok(Math.abs(zoomed.convertToPixel(-2, -1).x - focus.x) < 20);
  },
);

testApp(
  'the expressions survive the next question and a restart',
  NEW_STUDENT,
  async app => {
    await graphParabola(app);
    await app.tap('Close calculator');
    await app.tap('Next');
    await app.relaunch();
    await app.tap(/^Resume/);
    await app.tap('Calculator');
    assert.equal(
      await app.findRole('textbox', 'Expression 1').inputValue(),
      'y = x^2 − 4',
    );
  },
);

testApp(
  'mathjs is not loaded until the calculator opens',
  NEW_STUDENT,
  async app => {
    const countCalculatorScripts = () =>
      app.page.evaluate(
        () =>
          performance
            .getEntriesByType('resource')
            .filter(entry => entry.name.includes('CalculatorSheet')).length,
      );
    await startMathModule(app);
    assert.equal(await countCalculatorScripts(), 0);
    await app.tap('Calculator');
    await readGraph(app);
    assert.equal(await countCalculatorScripts(), 1);
  },
);

/** Bank questions, the rows that a student would type, and the marked point that gives the answer. */
const WORKED_QUESTIONS = [
  ['sys-020', ['3x+4y=4', '5x+6y=5'], '(−2, 2.5), intersection'],
  ['sys-021', ['1/2x+2/3y=1', '3x+2y=18'], '(10, −6), intersection'],
  ['sys-028', ['x+y=50', '.04x+.14y=.07(50)'], '(35, 15), intersection'],
  ['nlf-073', ['y=(x-2)(x-10)'], '(6, −16), minimum'],
  ['cir-006', ['x²−8x+41'], '(4, 25), minimum'],
  ['nle-081', ['h(t)=-192t^2+120t+3', 'y=15'], '(0.5, 15), intersection'],
  ['cir-004', ['x^2-14x+y^2+4y=11'], '(7, 6), '],
  ['cir-039', ['(x+5)^2+(y-8)^2=36'], '(−5, 14), '],
  ['inq-004', ['x+y>=90', '7.5x+4y<=520'], '(45.7'],
  ['inq-050', ['x−y≤1', '2x+y≥2'], '(1, 0), '],
];

for (const [questionId, rows, expectedPoint] of WORKED_QUESTIONS) {
  testApp(`the marked points solve ${questionId}`, NEW_STUDENT, async app => {
    await startMathModule(app);
    await app.tap('Calculator');
    for (const [index, row] of rows.entries()) {
      await app.findRole('textbox', `Expression ${index + 1}`).fill(row);
      await app.page.keyboard.press('Enter');
    }
    await app.tap('Marked points');
    const labels = await app
      .findRole('list', 'Marked points')
      .getByRole('button')
      .evaluateAll(buttons => buttons.map(button => button.ariaLabel));
    assert.ok(
      labels.some(label => label.startsWith(expectedPoint)),
      labels.join('\n'),
    );
  });
}
