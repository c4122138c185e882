import { clipPolyline, subtractBoxes, type Point } from './coordinates';

const BOX = { left: 0, top: 0, right: 10, bottom: 10 };
/** Starts inside `BOX`, leaves through its bottom edge and returns. */
const POLYLINE: Point[] = [
  [2, 2],
  [2, 5],
  [2, 15],
  [8, 15],
  [8, 5],
];

test('clipPolyline returns one part per passage through the box', () => {
  expect(clipPolyline(POLYLINE, BOX).map(String)).toEqual([
    '2,2,2,5,2,10',
    '8,10,8,5',
  ]);
});

test('subtractBoxes returns the continuous part outside the box', () => {
  expect(subtractBoxes(POLYLINE, [BOX]).map(String)).toEqual([
    '2,10,2,15,8,15,8,10',
  ]);
});

test('subtractBoxes merges overlapping boxes', () => {
  const segment: Point[] = [
    [-10, 5],
    [30, 5],
  ];
  const boxes = [{ ...BOX, left: 5, right: 20 }, BOX];
  expect(subtractBoxes(segment, boxes).map(String)).toEqual([
    '-10,5,0,5',
    '20,5,30,5',
  ]);
});
