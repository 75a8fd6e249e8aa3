import fc from 'fast-check';
import { deleteRecords, setParameter, splitRecord } from '#features/editor/application';
import {
  add3,
  dot3,
  getCurvePoint,
  getSolidVolume,
  getTotalArea,
  isPointInRegion,
  subtract3,
  uniteRegions,
} from '#shared/domain/geometry';
import { moveRecords } from '#test/builders/commands';
import { createColdModel } from '#test/builders/createTestEditor';
import {
  createWallNetwork,
  rigidTransformArbitrary,
  wallNetworkArbitrary,
} from '#test/builders/buildings/wallNetworks';
import { getVolumeM3 } from '#test/builders/walls';
import { getElementGeometry, getWallFootprint, getWallLayout } from '../../domain';
import { countSolidsAt, listOpenEdges, listSolids, listTopRegions } from './measureWalls';

/** Walls of one height without openings, whose top faces show all of their volume. */
function createPrismaticNetwork(network, overrides = {}) {
  return createWallNetwork(
    network.map(({ start, end, fields }) => ({
      start,
      end,
      fields: { ...fields, baseOffset: 0, height: 3000, ...overrides },
    })),
  );
}

const editsArbitrary = fc.array(
  fc.tuple(
    fc.nat(),
    fc.constantFrom(
      id => moveRecords([id], [300, -500]),
      id => moveRecords([id], [0, 2000]),
      id => setParameter([id], 'flip', true),
      id => setParameter([id], 'height', 2600),
      id => splitRecord({ id, point: { x: 1500, y: 1500 } }),
      id => deleteRecords([id]),
    ),
  ),
  { minLength: 1, maxLength: 4 },
);

function listAllGeometry(model) {
  const ids = model.listRecords('elements').map(element => element.id);
  return ids.sort().map(id => getElementGeometry(model, id));
}

function applyEdits({ editor, wallIds }, edits) {
  for (const [wallIndex, createCommand] of edits) {
    listAllGeometry(editor.model);
    editor.runTransaction(createCommand(wallIds[wallIndex % wallIds.length]));
  }
}

const SAMPLE_OFFSETS = [
  { x: 2.9, y: 0.7, z: 1 },
  { x: -1.9, y: 2.3, z: 1 },
  { x: -0.8, y: -2.9, z: 1 },
];

function listPointsBesideVertices(solids) {
  return solids
    .flatMap(solid => solid.vertices)
    .map((vertex, index) => add3(vertex, SAMPLE_OFFSETS[index % SAMPLE_OFFSETS.length]));
}

function listWallVolumes({ editor, wallIds }) {
  return wallIds.map(id => getVolumeM3(editor.model, [id]));
}

describe('a random wall network', () => {
  it('has only closed solids that face outward', () => {
    fc.assert(
      fc.property(wallNetworkArbitrary, rigidTransformArbitrary, (network, transform) => {
        const { editor, wallIds } = createWallNetwork(network, transform);

        const solids = listSolids(editor.model, wallIds);

        expect(solids.flatMap(listOpenEdges)).toEqual([]);
        expect(solids.filter(solid => !(getSolidVolume(solid) > 0))).toEqual([]);
      }),
    );
  });

  it('has only planar faces', () => {
    fc.assert(
      fc.property(wallNetworkArbitrary, rigidTransformArbitrary, (network, transform) => {
        const { editor, wallIds } = createWallNetwork(network, transform);

        const distances = listSolids(editor.model, wallIds).flatMap(({ vertices, faces }) =>
          faces.flatMap(({ loops, normal }) =>
            loops
              .flat()
              .map(index => dot3(normal, subtract3(vertices[index], vertices[loops[0][0]]))),
          ),
        );

        expect(distances.filter(distance => Math.abs(distance) > 0.02)).toEqual([]);
      }),
    );
  });

  it('has no two solids that overlap in plan', () => {
    fc.assert(
      fc.property(wallNetworkArbitrary, network => {
        const { editor, wallIds } = createPrismaticNetwork(network);

        const regions = listTopRegions(listSolids(editor.model, wallIds));

        expect(getTotalArea(regions) / getTotalArea(uniteRegions(regions))).toBeCloseTo(1, 4);
      }),
    );
  });

  it('has no two solids that overlap beside a vertex, at any height', () => {
    fc.assert(
      fc.property(wallNetworkArbitrary, network => {
        const { editor, wallIds } = createWallNetwork(network);
        const solids = listSolids(editor.model, wallIds);

        const points = listPointsBesideVertices(solids);

        expect(points.filter(point => countSolidsAt(solids, point) > 1)).toEqual([]);
      }),
    );
  });

  it('leaves no gap where walls overlap', () => {
    fc.assert(
      fc.property(wallNetworkArbitrary, network => {
        const { editor, wallIds } = createPrismaticNetwork(network);
        const solids = listSolids(editor.model, wallIds);
        const footprints = wallIds.flatMap(id => getWallFootprint(editor.model, id));

        const points = listPointsBesideVertices(solids).filter(
          point =>
            point.z < 3000 && footprints.some(footprint => isPointInRegion(point, footprint)),
        );

        expect(points.filter(point => countSolidsAt(solids, point) === 0)).toEqual([]);
      }),
    );
  });

  it('leaves no gap along the centre line of a wall', () => {
    fc.assert(
      fc.property(wallNetworkArbitrary, network => {
        // A corner trims an end that overshoots it, so only ends on the grid are kept.
        const gridWalls = network.filter(({ start, end }) =>
          [...start, ...end].every(coordinate => coordinate % 2000 === 0),
        );
        const { editor, wallIds } = createPrismaticNetwork(gridWalls, { locationLine: 'center' });
        const solids = listSolids(editor.model, wallIds);

        const points = wallIds.flatMap(id => {
          const { curve, length } = getWallLayout(
            editor.model.getRecord('elements', id),
            editor.model,
          );
          return [0.002, 0.02, 0.06, 0.15, 0.5, 0.85, 0.94, 0.98, 0.998].map(ratio => ({
            ...getCurvePoint(curve, length * ratio + 0.013, 0.37),
            z: 1200,
          }));
        });

        expect(points.filter(point => countSolidsAt(solids, point) === 0)).toEqual([]);
      }),
    );
  });

  it('does not depend on the creation order', () => {
    fc.assert(
      fc.property(wallNetworkArbitrary, network => {
        const expectedVolumes = listWallVolumes(createWallNetwork(network));

        const volumes = listWallVolumes(createWallNetwork([...network].reverse())).reverse();

        expect(volumes).toEqual(expectedVolumes.map(volume => expect.closeTo(volume, 4)));
      }),
    );
  });

  it('does not depend on rotation or translation', () => {
    fc.assert(
      fc.property(wallNetworkArbitrary, rigidTransformArbitrary, (network, transform) => {
        const expectedVolumes = listWallVolumes(createWallNetwork(network));

        const volumes = listWallVolumes(createWallNetwork(network, transform));

        expect(volumes).toEqual(expectedVolumes.map(volume => expect.closeTo(volume, 4)));
      }),
    );
  });

  it('has the same cached geometry after edits as a full rebuild', () => {
    fc.assert(
      fc.property(wallNetworkArbitrary, editsArbitrary, (network, edits) => {
        const walls = createWallNetwork(network);

        applyEdits(walls, edits);

        expect(listAllGeometry(walls.editor.model)).toEqual(
          listAllGeometry(createColdModel(walls.editor)),
        );
      }),
    );
  });

  it('is restored by undoing its edits', () => {
    fc.assert(
      fc.property(wallNetworkArbitrary, editsArbitrary, (network, edits) => {
        const walls = createWallNetwork(network);
        const { store, undo } = walls.editor;
        const expectedElements = store.getState().document.elements.toObject();
        let stepCount = 0;
        const unsubscribe = store.subscribe(() => stepCount++);
        applyEdits(walls, edits);
        unsubscribe();

        Array.from({ length: stepCount }).forEach(undo);

        expect(store.getState().document.elements.toObject()).toEqual(expectedElements);
      }),
    );
  });
});
