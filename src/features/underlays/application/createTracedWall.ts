import { getCurveRecord } from '#features/editor/application';
import { createVisibleWalls } from '#features/elements/application';
import { createWallError, getWallLayout, type WallLayout } from '#features/elements/domain';
import type { Command, Id, ModelReader, Wall } from '#features/model/domain';
import {
  calculateBounds2,
  expandBounds2,
  extrudeBounds,
  JOIN_TOLERANCE_MM,
  offsetCurve,
  projectOntoCurve,
  sliceCurve,
} from '#shared/domain/geometry';
import { MAXIMUM_BRIDGED_GAP_MM } from '../domain';
import { joinNeighbours } from './joinNeighbours';

const PARALLEL_DEVIATION_MM = 10;

/** An existing wall, and the range along it that a traced wall covers. */
interface Overlap {
  readonly existingWall: Wall;
  readonly layout: WallLayout;
  readonly startDistance: number;
  readonly endDistance: number;
}

/** Creates `wall` joined to its neighbours. If it runs on from a wall of its type, that is extended. */
export function createTracedWall(wall: Wall): Command<Id> {
  return transaction => {
    const [overlap] = wall.bulge ? [] : listOverlaps(transaction.model, wall);
    if (overlap) {
      extendWall(overlap)(transaction);
      return overlap.existingWall.id;
    }
    const { start, end, bulge } = joinNeighbours(transaction, wall);
    return createVisibleWalls([{ ...wall, baseLine: [start, end], bulge }])(transaction)[0];
  };
}

function listOverlaps(model: ModelReader, wall: Wall): Overlap[] {
  const { curve, centreOffset, thickness, baseElevation } = getWallLayout(wall, model);
  const { start, end } = offsetCurve(curve, centreOffset);
  const area = expandBounds2(calculateBounds2([start, end]), thickness);
  return model
    .searchElements(extrudeBounds(area, baseElevation + 1, baseElevation + 1), ['wall'])
    .filter(
      other =>
        other.typeId === wall.typeId &&
        other.levelId === wall.levelId &&
        other.phaseCreatedId === wall.phaseCreatedId &&
        other.designOptionId === wall.designOptionId &&
        !other.bulge,
    )
    .flatMap(existingWall => {
      const layout = getWallLayout(existingWall, model);
      const positions = [start, end].map(point => projectOntoCurve(layout.curve, point));
      const [startDistance, endDistance] = positions
        .map(({ distanceAlong }) => distanceAlong)
        .sort((a, b) => a - b);
      const isAlongside = positions.every(
        ({ leftOffset }) =>
          Math.abs(leftOffset - layout.centreOffset) < thickness - JOIN_TOLERANCE_MM,
      );
      const isParallel =
        Math.abs(positions[0].leftOffset - positions[1].leftOffset) <= PARALLEL_DEVIATION_MM;
      const isTouching =
        startDistance <= layout.length + JOIN_TOLERANCE_MM && endDistance >= -JOIN_TOLERANCE_MM;
      return isAlongside && isParallel && isTouching
        ? { existingWall, layout, startDistance, endDistance }
        : [];
    });
}

/** One face of a wall overruns the other at each corner, so a small excess is no extension. */
function extendWall({ existingWall, layout, startDistance, endDistance }: Overlap): Command {
  return transaction => {
    const isStartExtended = startDistance < -MAXIMUM_BRIDGED_GAP_MM;
    const isEndExtended = endDistance > layout.length + MAXIMUM_BRIDGED_GAP_MM;
    if (!isStartExtended && !isEndExtended) {
      throw createWallError(
        'wallAlreadyPlaced',
        `wall "${existingWall.id}" covers the traced line`,
      );
    }
    const { start, end } = sliceCurve(
      layout.curve,
      isStartExtended ? startDistance : 0,
      isEndExtended ? endDistance : layout.length,
    );
    const curve = joinNeighbours(transaction, { ...existingWall, baseLine: [start, end] });
    // `updateCurve` would drag a wall that is joined to the old end along.
    const { table, record } = getCurveRecord(transaction, {
      id: existingWall.id,
      point: start,
    }).replaceCurve(curve);
    transaction.putRecord(table, record);
  };
}
