import { orientLoops } from '#shared/domain/geometry';

const VERTICES = [
  { x: 0, y: 0, z: 0 },
  { x: 1, y: 0, z: 0 },
  { x: 0, y: 1, z: 0 },
  { x: 0, y: 0, z: 1 },
];
const OUTWARD_LOOPS = [
  [0, 2, 1],
  [0, 1, 3],
  [1, 2, 3],
  [2, 0, 3],
];

test.each([0, 1, 2, 4])('turns a tetrahedron with %d reversed faces outwards', reversedCount => {
  const loops = OUTWARD_LOOPS.map((loop, index) =>
    index < reversedCount ? [...loop].reverse() : loop,
  );

  expect(orientLoops(loops, VERTICES)).toEqual(OUTWARD_LOOPS);
});
