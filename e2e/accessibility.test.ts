import axe from 'axe-core';
import assert from 'node:assert/strict';
import { testApp } from './support/appTest';
import { ALL_TOURS } from './tours/allTours';
import { waitForAnimations } from './tours/tour';

async function listSeriousViolations(app) {
  await waitForAnimations(app);
  await app.page.evaluate(axe.source);
  const { violations } = await app.page.evaluate(() =>
    window.axe.run({ resultTypes: ['violations'] }),
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.html.slice(0, 120)}`),
    );
}

for (const [index, tour] of ALL_TOURS.entries()) {
  const colorScheme = index % 2 === 0 ? 'light' : 'dark';
  testApp(
    `axe-core finds no serious violation on the ${tour.name} tour (${colorScheme})`,
    { ...tour.options, colorScheme },
    async app => {
      const findings = [];
      await tour.run(app, async stateName => {
        findings.push(
          ...(await listSeriousViolations(app)).map(
            violation => `${stateName}: ${violation}`,
          ),
        );
      });
      assert.deepEqual(findings, []);
    },
  );
}
