import { removeClearGlass } from '../domain/realistic/surfaces/glass';
import { createBox, createFrontView } from './drawTestScene';

function listOpaqueSolids(paneFields) {
  const pane = { ...createBox([0, 0, 0], [1000, 10, 1000], 'glass'), ...paneFields };
  const view = createFrontView(-1000, { kind: 'elevation' });
  const materials = new Map([['glass', { opacity: 0.3 }]]);
  return removeClearGlass({ solids: [pane] }, { view, materials }).solids;
}

describe('glass in a realistic elevation', () => {
  it('hides the room behind the slender parts of an imported window', () => {
    expect(listOpaqueSolids({ isSlender: true })).toHaveLength(1);
  });

  it('is clear in a railing', () => {
    expect(listOpaqueSolids({ isSlender: true, isFreestanding: true })).toEqual([]);
  });
});
