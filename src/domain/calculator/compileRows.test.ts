import { compileRows } from './compileRows';
import { formatResult } from './formatResults';

function compileSources(expressions: string[], sliderValues = {}) {
  return compileRows({ expressions, sliderValues, angleUnit: 'radians' });
}

function getResults(expressions: string[], sliderValues = {}) {
  return compileSources(expressions, sliderValues).map(
    ({ expression }) => expression && formatResult(expression),
  );
}

it('compiles the other rows when one is invalid or blank', () => {
  const kinds = compileSources(['x^^2', ' ', 'y=x']).map(
    row => row.expression?.kind,
  );
  expect(kinds).toEqual(['error', undefined, 'function']);
});

it('gives an unknown constant one slider, under its first row', () => {
  const rows = compileSources(['y=x^2+kx+9', 'y=kx+b'], { k: 6 });
  expect(rows.map(row => row.sliders)).toEqual([
    [{ letter: 'k', value: 6 }],
    [{ letter: 'b', value: 1 }],
  ]);
});

it('solves an equation at the slider value', () => {
  expect(getResults(['x^2+kx+9=0'], { k: 6 })).toEqual(['x = −3']);
});

it('replaces the slider with a row that defines the constant', () => {
  const expressions = ['kx=48', 'k=24'];
  expect(compileSources(expressions)[0]?.sliders).toEqual([]);
  expect(getResults(expressions)[0]).toBe('x = 2');
});

it('solves for the only letter of an equation instead of adding a slider', () => {
  expect(compileSources(['3a+5=11'])[0]?.sliders).toEqual([]);
});

it('evaluates and composes functions that other rows define', () => {
  const results = getResults(['g(3)', 'f(x)=x^2', 'g(t)=f(t-1)+t']);
  expect(results[0]).toBe('= 7');
});

it('solves a second equation for a defined function', () => {
  expect(getResults(['f(x)=2x+1', 'f(x)=9'])[1]).toBe('x = 4');
});

it('rejects definitions that depend on each other', () => {
  const kinds = compileSources(['a=b+1', 'b=a+1']).map(
    row => row.expression?.kind,
  );
  expect(kinds).toEqual(['error', 'error']);
});

it('rejects a composition that expands exponentially', () => {
  const rows = compileSources([
    'f(x)=x+x+x',
    `${'f('.repeat(40)}x${')'.repeat(40)}`,
  ]);
  expect(rows[1]?.expression).toEqual({
    kind: 'error',
    message: 'That’s too complex. Try a simpler version.',
  });
});
