import {
  createBeam,
  createColumn,
  createFooting,
  createFootprintRoof,
  createLineElement,
  createRamp,
  createRebar,
  createStair,
  insertRoofElement,
} from '#features/elements/application';
import type { Id } from '#features/model/domain';
import type { StoreyBuilder } from '#features/projects/application';
import { expandBounds2, getBoundsCorners, getLoopCurves } from '#shared/domain/geometry';

interface TowerSize {
  readonly length: number;
  readonly depth: number;
}

/** Adds a stair and a portal frame to the lounge at the east end, and returns the column ids. */
export function buildLoungeStructure(
  storey: StoreyBuilder,
  { length, depth }: TowerSize,
  hasStair: boolean,
): Id[] {
  const { levelId } = storey;
  if (hasStair) {
    storey.runCommand(
      createStair({
        levelId,
        path: [3600, 7800].map(y => ({ x: length + 650, y })),
        railingSides: ['right'],
      }),
    );
  }
  const [start, end] = [-2500, 2500].map(offset => ({ x: length + 2600, y: depth / 2 + offset }));
  const typeId = storey.getTypeId('Round column Ø400');
  storey.runCommand(createBeam({ levelId, baseLine: [start, end] }));
  return [start, end].map(point => storey.runCommand(createColumn({ levelId, typeId, point })));
}

/** Adds reinforced footings, a ramp to the entrance and the boundary of the site. */
export function buildTowerBase(
  storey: StoreyBuilder,
  { length, depth }: TowerSize,
  hostIds: readonly Id[],
): void {
  const { levelId } = storey;
  for (const hostId of hostIds) {
    const footingId = storey.runCommand(createFooting({ hostId }));
    storey.runCommand(createRebar({ hostId: footingId, faces: 'bottom' }));
  }
  const path = [-5300, -300].map(x => ({ x, y: depth / 2 }));
  storey.runCommand(
    createRamp({ levelId, path, baseOffset: -300, height: 300, topConstraint: { kind: 'height' } }),
  );
  const site = expandBounds2({ minX: 0, minY: 0, maxX: length, maxY: depth }, 7000);
  for (const { start, end } of getLoopCurves(getBoundsCorners(site))) {
    storey.runCommand(
      createLineElement({ category: 'propertyLine', levelId, baseLine: [start, end] }),
    );
  }
}

/** Adds a hipped roof with dormers and roof windows over the top storey, and a flat one over the bow. */
export function buildTowerRoof(
  storey: StoreyBuilder,
  { length, depth }: TowerSize,
  bowBulge: number,
): void {
  const fields = { levelId: storey.levelId, heightOffset: 3000 };
  const outline = getBoundsCorners({ minX: 0, minY: 0, maxX: length, maxY: depth });
  const hostId = storey.runCommand(
    createFootprintRoof({ ...fields, boundary: [outline], form: 'hip', slope: 35 }),
  );
  for (const x of [0.3, 0.5, 0.7].map(ratio => ratio * length)) {
    storey.runCommand(insertRoofElement({ category: 'dormer', hostId, point: { x, y: 1200 } }));
    storey.runCommand(
      insertRoofElement({ category: 'roofWindow', hostId, point: { x, y: depth - 3000 } }),
    );
  }
  const bow = [
    { x: length, y: 0, bulge: bowBulge },
    { x: length, y: depth },
  ];
  storey.runCommand(createFootprintRoof({ ...fields, boundary: [bow], form: 'flat', overhang: 0 }));
}
