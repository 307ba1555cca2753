import { getColorAtPoint, getPointOfColor } from './wheelGeometry';

test.each([
  ['the center', { x: 100, y: 100 }, { r: 255, g: 255, b: 255 }],
  ['the top', { x: 100, y: 0 }, { r: 255, g: 0, b: 0 }],
  ['a point below the wheel', { x: 100, y: 500 }, { r: 0, g: 255, b: 255 }],
])('%s has the expected color', (_description, point, expectedColor) => {
  expect(getColorAtPoint(point, 100)).toEqual(expectedColor);
});

test('the thumb of a color lies on that color', () => {
  const color = { r: 180, g: 76, b: 255 };

  expect(getColorAtPoint(getPointOfColor(color, 100), 100)).toEqual(color);
});
