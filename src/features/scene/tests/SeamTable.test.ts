import { createElementGeometry } from '#features/elements/domain';
import { extrudeRegion, getBoundsCorners } from '#shared/domain/geometry';
import { SeamTable } from '../domain';

const BOX_EDGE_COUNT = 12;
const END_EDGE_COUNT = 4;

function createBox(minX, maxX) {
  const ring = getBoundsCorners({ minX, minY: 0, maxX, maxY: 200 });
  return { solid: extrudeRegion([ring], { minZ: 0, maxZ: 3000 }), materialId: 'concrete' };
}

const createInput = (boxes, groupKey = 'wall') => ({
  groupKey,
  geometry: createElementGeometry(boxes),
});

const countEdges = (seams, id) => seams.listDrawnPoints(id).flat().length / 2;

/** `middle` has two separate boxes, of which one continues `west` and the other `east`. */
function createRow() {
  const seams = new SeamTable();
  const middleBoxes = [createBox(1000, 2000), createBox(3000, 4000)];
  seams.replaceElement('west', createInput([createBox(0, 1000)]));
  seams.replaceElement('middle', createInput(middleBoxes));
  seams.replaceElement('east', createInput([createBox(4000, 5000)]));
  return { seams, middleBoxes };
}

describe('SeamTable', () => {
  it.each(['west', 'east'])('omits the end of %s that its neighbour continues', id => {
    expect(countEdges(createRow().seams, id)).toBe(BOX_EDGE_COUNT - END_EDGE_COUNT);
  });

  it('restores the edges that a removed element covered', () => {
    const { seams } = createRow();

    seams.replaceElement('middle', undefined);

    expect(countEdges(seams, 'west')).toBe(BOX_EDGE_COUNT);
  });

  it('restores the edges next to an element that moves to another group', () => {
    const { seams, middleBoxes } = createRow();

    seams.replaceElement('middle', createInput(middleBoxes, 'demolished'));

    expect(countEdges(seams, 'west')).toBe(BOX_EDGE_COUNT);
  });

  it('reports only the neighbours of the solids that changed', () => {
    const { seams, middleBoxes } = createRow();

    const ids = seams.replaceElement(
      'middle',
      createInput([middleBoxes[0], createBox(3500, 4000)]),
    );

    expect(new Set(ids)).toEqual(new Set(['east']));
  });

  it('keeps the points of a neighbour whose seams come out the same', () => {
    const { seams } = createRow();
    const [points] = seams.listDrawnPoints('east');

    seams.replaceElement('middle', createInput([createBox(3500, 4000)]));

    expect(seams.listDrawnPoints('east')[0]).toBe(points);
  });
});
