import { getBoundsCorners } from '#shared/domain/geometry';
import { listProfileFits } from '../domain/import/native/listProfileFits';

test('a section of 300 × 500 whose vertices lie on one circle is not round', () => {
  const section = [
    [70, 240],
    [150, 200],
    [0, 250],
    [88, 234],
  ].flatMap(([x, y]) => getBoundsCorners({ minX: -x, minY: -y, maxX: x, maxY: y }));

  expect(listProfileFits(section, true)).toEqual([]);
});
