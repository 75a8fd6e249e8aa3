import { createBeam, createColumn, createSlab } from '#features/elements/application';
import type { StoreyBuilder } from '#features/projects/application';
import { expandBounds2, getBoundsCorners, getLoopCurves } from '#shared/domain/geometry';
import { ENTRANCE_X, FACADE } from './officeLayout';

const AREA = {
  minX: ENTRANCE_X - 2250,
  minY: FACADE.minY - 2700,
  maxX: ENTRANCE_X + 2250,
  maxY: FACADE.minY - 300,
};

const TOP = { topConstraint: { kind: 'height' }, height: 3100 } as const;

/** A free-standing steel porch in front of the entrance. */
export function buildCanopy(storey: StoreyBuilder): void {
  const { levelId } = storey;
  const outline = getBoundsCorners(expandBounds2(AREA, 225));
  storey.addFloor('Concrete slab 200', [outline]);
  for (const { start, end } of getLoopCurves(getBoundsCorners(AREA))) {
    storey.runCommand(
      createColumn({
        ...TOP,
        levelId,
        point: start,
        typeId: storey.getTypeId('Hollow column 150 × 150'),
      }),
    );
    storey.runCommand(
      createBeam({ ...TOP, levelId, baseLine: [start, end], typeId: storey.getTypeId('IPE 300') }),
    );
  }
  storey.runCommand(
    createSlab({ category: 'floor', levelId, boundary: [outline], heightOffset: TOP.height + 200 }),
  );
}
