import { findBundleErrors } from './bundleRules';

const VALID_BUNDLE = {
  projectDirectory: '/dev/app',
  sourcePaths: [
    '/dev/app/index.js',
    '/dev/app/node_modules/react/dev/index.js',
  ],
  bytecodeByteCount: 14_000_000,
};

it('accepts other directories named dev and bytecode at the limit', () => {
  expect(findBundleErrors(VALID_BUNDLE)).toEqual([]);
});

it('rejects a module from dev/', () => {
  const sourcePaths = ['/dev/app/dev/billing.fake.ts'];
  expect(findBundleErrors({ ...VALID_BUNDLE, sourcePaths })).toEqual([
    expect.stringContaining('billing.fake.ts'),
  ]);
});

it('rejects bytecode above the limit', () => {
  expect(
    findBundleErrors({ ...VALID_BUNDLE, bytecodeByteCount: 14_000_001 }),
  ).toEqual([expect.stringContaining('14000001')]);
});
