import fc from 'fast-check';
import { insertHostedElement } from '#features/elements/application';
import { getWallLayout } from '#features/elements/domain';
import { createRotation, transformPoint } from '#shared/domain/geometry';
import { createLayeredType, createTestDocument } from '../createTestDocument';
import { createTestEditor } from '../createTestEditor';
import { addWall } from '../walls';

const ELEMENT_TYPES = [
  createLayeredType('wall-stud', 'wall', [
    ['plaster', 15, 'finish'],
    ['timber', 90],
    ['plaster', 15, 'finish'],
  ]),
];

/** Its document also has the type `wall-stud`: 90 of timber between two layers of 15 of plaster. */
export function createWallEditor() {
  return createTestEditor(createTestDocument({ elementTypes: ELEMENT_TYPES }));
}

/** Returns `defaultValue` three times out of four. */
function createBiasedArbitrary(defaultValue, ...otherValues) {
  return fc.oneof(
    { arbitrary: fc.constant(defaultValue), weight: 3 },
    fc.constantFrom(...otherValues),
  );
}

// A small grid makes corners, branches, crossings and overlaps frequent. The shifts give ends that
// lie inside another wall or on its face.
const coordinateArbitrary = fc
  .tuple(fc.integer({ min: 0, max: 2 }), createBiasedArbitrary(0, 0, 60, -100))
  .map(([index, shift]) => index * 2000 + shift);
const pointArbitrary = fc.tuple(coordinateArbitrary, coordinateArbitrary);
const joinTypeArbitrary = createBiasedArbitrary('automatic', 'mitre', 'butt', 'none');

const wallArbitrary = fc
  .record({
    start: pointArbitrary,
    end: pointArbitrary,
    fields: fc.record({
      typeId: fc.constantFrom('wall-200', 'wall-300', 'wall-cavity', 'wall-stud'),
      locationLine: createBiasedArbitrary('center', 'finishExt', 'finishInt'),
      flip: fc.boolean(),
      bulge: createBiasedArbitrary(0, 0.2, -0.4, 1),
      baseOffset: createBiasedArbitrary(0, -300, 500),
      height: createBiasedArbitrary(3000, 2400),
      joinTypes: fc.tuple(joinTypeArbitrary, joinTypeArbitrary),
    }),
    opening: createBiasedArbitrary(
      undefined,
      { lengthRatio: 0.5, sillHeight: 900, height: 1200 },
      { lengthRatio: 0.27, sillHeight: 0, height: 2100 },
    ),
  })
  .filter(({ start, end, fields }) => {
    const chordLength = Math.hypot(end[0] - start[0], end[1] - start[1]);
    return chordLength > (fields.bulge ? 1000 : 0);
  });

/** Up to eight walls of mixed types, heights and shapes, no two with the same base line. */
export const wallNetworkArbitrary = fc.uniqueArray(wallArbitrary, {
  minLength: 2,
  maxLength: 8,
  selector: ({ start, end }) => [start, end].map(String).sort().join(),
});

/** A rotation together with a translation of up to 1 km. */
export const rigidTransformArbitrary = fc
  .tuple(
    fc.integer({ min: 0, max: 359 }),
    fc.integer({ min: -1e6, max: 1e6 }),
    fc.integer({ min: -1e6, max: 1e6 }),
  )
  .map(([degrees, e, f]) => ({
    ...createRotation({ x: 0, y: 0 }, (degrees * Math.PI) / 180),
    e,
    f,
  }));

/** Returns an editor with the walls of `network`. An opening that does not fit is left out. */
export function createWallNetwork(network, transform = createRotation({ x: 0, y: 0 }, 0)) {
  const editor = createWallEditor();
  const mapPoint = ([x, y]) => Object.values(transformPoint(transform, { x, y }));
  const wallIds = network.map(({ start, end, fields, opening }) => {
    const hostWallId = addWall(editor, mapPoint(start), mapPoint(end), fields);
    if (opening) {
      const { lengthRatio, sillHeight, height } = opening;
      const { length } = getWallLayout(
        editor.model.getRecord('elements', hostWallId),
        editor.model,
      );
      const offsetAlong = length * lengthRatio;
      editor.runTransaction(
        insertHostedElement({ category: 'opening', hostWallId, offsetAlong, sillHeight, height }),
      );
    }
    return hostWallId;
  });
  return { editor, wallIds };
}
