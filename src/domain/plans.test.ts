import { computeYearlySavingPercent } from './plans';

test.each([
  [9.99, 49.99, 58],
  [1500, 9000, 50],
  [5, 60, null],
  [5, 70, null],
])(
  'monthly %d and yearly %d save %s percent',
  (monthlyPrice, yearlyPrice, percent) => {
    const plans = [
      { id: 'monthly', price: monthlyPrice },
      { id: 'yearly', price: yearlyPrice },
    ];
    expect(computeYearlySavingPercent(plans)).toBe(percent);
  },
);
