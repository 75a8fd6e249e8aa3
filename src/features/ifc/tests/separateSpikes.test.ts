import { separateSpikes } from '../domain/export/separateSpikes';

/** A rectangle of 1000 × 10, and a point that lies 30 mm beyond it in line with its left edge. */
const vertices = [
  { x: 0, y: 0, z: 0 },
  { x: 1000, y: 0, z: 0 },
  { x: 1000, y: 10, z: 0 },
  { x: 0, y: 10, z: 0 },
  { x: 0, y: 40, z: 0.04 },
];

describe('separateSpikes', () => {
  it('makes a triangle of a spike', () => {
    expect(separateSpikes([[0, 1, 2, 3, 4]], vertices)).toEqual([[[0, 1, 2, 3]], [[3, 4, 0]]]);
  });

  it('keeps a vertex that lies on a straight edge', () => {
    expect(separateSpikes([[0, 1, 2, 4, 3]], vertices)).toEqual([[[0, 1, 2, 4, 3]]]);
  });
});
