export function matchPoint(x, y) {
  return { x: expect.closeTo(x), y: expect.closeTo(y) };
}
