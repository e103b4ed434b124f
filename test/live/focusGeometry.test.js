import {toFocusPoint, toViewPoint} from '../../src/live/focusGeometry';

test('maps a tap in a 9:16 view straight onto the picture', () => {
  expect(toFocusPoint({x: 90, y: 480}, {width: 360, height: 640})).toEqual({x: 0.25, y: 0.75});
});

test('undoes the mirroring of the front camera', () => {
  expect(toFocusPoint({x: 90, y: 320}, {width: 360, height: 640, isMirrored: true}).x).toBe(0.75);
});

test('accounts for the sides that a tall portrait view crops', () => {
  expect(toFocusPoint({x: 0, y: 0}, {width: 360, height: 800})).toEqual({
    x: expect.closeTo(0.1),
    y: 0,
  });
});

test('accounts for the top and bottom that a wide landscape view crops', () => {
  expect(toFocusPoint({x: 0, y: 0}, {width: 800, height: 360})).toEqual({
    x: 0,
    y: expect.closeTo(0.1),
  });
});

test('toViewPoint returns to the tapped point', () => {
  const preview = {width: 390, height: 844, isMirrored: true};

  const viewPoint = toViewPoint(toFocusPoint({x: 70, y: 300}, preview), preview);

  expect(viewPoint).toEqual({x: expect.closeTo(70), y: expect.closeTo(300)});
});
