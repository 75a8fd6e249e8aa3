import { transformRecords } from '#features/editor/application';
import {
  getComponentFootprint,
  getElementDefinition,
  getWallLayout,
} from '#features/elements/domain';
import type { Column, Component, Grid, Id, ReferencePlane, Wall } from '#features/model/domain';
import {
  clamp,
  createTranslation,
  getCurvePoint,
  getCurveTangent,
  getLeftNormal,
  getLoopCurves,
  JOIN_TOLERANCE_MM,
  projectOntoCurve,
  scale2,
} from '#shared/domain/geometry';
import {
  createLineBand,
  findParallelNeighbour,
  listDatumBands,
  listWallBands,
  measureDimension,
} from '../../../domain';
import type {
  Band,
  DimensionContext,
  ParallelNeighbour,
  TemporaryDimension,
  WallSide,
} from '../../../domain';

const SIDES: readonly WallSide[] = [1, -1];

/** The first half of a wall has its bulge handle, and its middle has its length. */
const WALL_DIMENSION_RATIO = 0.8;

/** Returns the clear distance to the next parallel wall on each side, or else to the next datum. */
export function listWallNeighbourDimensions(
  { model }: DimensionContext,
  wall: Wall,
): TemporaryDimension[] {
  if (wall.bulge) {
    return [];
  }
  const layout = getWallLayout(wall, model);
  const middleElevation = (layout.baseElevation + layout.topElevation) / 2;
  const walls = listWallBands(model, layout.curve, layout.baseElevation + 1, middleElevation);
  return SIDES.flatMap(
    side =>
      findParallelNeighbour(layout, walls, side) ??
      findParallelNeighbour(layout, listDatumBands(model), side) ??
      [],
  ).map(neighbour => {
    const distanceAlong =
      neighbour.start + WALL_DIMENSION_RATIO * (neighbour.end - neighbour.start);
    return createNeighbourDimension(wall.id, layout, neighbour, distanceAlong);
  });
}

/** A datum is often longer than the screen, so its dimensions are at the focus point. */
export function listDatumNeighbourDimensions(
  { model, focusPoint }: DimensionContext,
  datum: Grid | ReferencePlane,
): TemporaryDimension[] {
  const band = createLineBand(datum);
  const { distanceAlong } = projectOntoCurve(band.curve, focusPoint);
  return SIDES.flatMap(side => findParallelNeighbour(band, listDatumBands(model), side) ?? []).map(
    neighbour =>
      createNeighbourDimension(
        datum.id,
        band,
        neighbour,
        clamp(distanceAlong, neighbour.start, neighbour.end),
      ),
  );
}

/** Returns the distance from each centre line of a column to the nearest parallel datum. */
export function listColumnDimensions(
  { model }: DimensionContext,
  column: Column,
): TemporaryDimension[] {
  const references = getElementDefinition('column').getReferences?.(column, model) ?? [];
  return references
    .filter(({ kind }) => kind === 'axis')
    .flatMap(({ curve, feature }) => {
      const band = createLineBand(curve);
      return SIDES.flatMap(side => findParallelNeighbour(band, listDatumBands(model), side) ?? [])
        .sort((a, b) => a.clearDistance - b.clearDistance)
        .slice(0, 1)
        .map(neighbour => ({
          ...createNeighbourDimension(
            column.id,
            band,
            neighbour,
            (neighbour.start + neighbour.end) / 2,
          ),
          key: feature,
        }));
    });
}

/** Returns the clear distance to the nearest parallel wall along each axis of a component. */
export function listComponentDimensions(
  { model }: DimensionContext,
  component: Component,
): TemporaryDimension[] {
  const { minZ, maxZ } = getElementDefinition('component').getBounds(component, model);
  const [front, right] = getLoopCurves(getComponentFootprint(component));
  const bands = [
    { curve: right, leftOffset: component.width, rightOffset: 0, key: 'sideDistance' },
    { curve: front, leftOffset: component.depth, rightOffset: 0, key: 'frontDistance' },
  ];
  return bands.flatMap(({ key, ...band }) => {
    const walls = listWallBands(model, band.curve, minZ + 1, maxZ - 1);
    return SIDES.flatMap(side => findParallelNeighbour(band, walls, side) ?? [])
      .sort((a, b) => a.clearDistance - b.clearDistance)
      .filter(({ side }) => !isTouchingWall(band, walls, side))
      .slice(0, 1)
      .map(neighbour => ({
        // At one end, clear of the handles in the middle of each side.
        ...createNeighbourDimension(component.id, band, neighbour, neighbour.start),
        key,
      }));
  });
}

function isTouchingWall(band: Band, walls: readonly Band[], side: WallSide): boolean {
  const halfWidth = band.leftOffset / 2;
  const nearest = findParallelNeighbour(
    { ...band, leftOffset: halfWidth, rightOffset: halfWidth },
    walls,
    side,
  );
  return nearest !== undefined && nearest.clearDistance <= halfWidth + JOIN_TOLERANCE_MM;
}

function createNeighbourDimension(
  id: Id,
  { curve, leftOffset, rightOffset }: Band,
  { side, clearDistance }: ParallelNeighbour,
  distanceAlong: number,
): TemporaryDimension {
  const faceOffset = side === 1 ? leftOffset : rightOffset;
  const start = getCurvePoint(curve, distanceAlong, faceOffset);
  const end = getCurvePoint(curve, distanceAlong, faceOffset + side * clearDistance);
  const normal = getLeftNormal(getCurveTangent(curve, 0));
  return {
    ...measureDimension({ start, end }, 0),
    key: side === 1 ? 'leftDistance' : 'rightDistance',
    labelKey: 'tools:values.clearDistance',
    applyValue: distance =>
      transformRecords([id], {
        plan: createTranslation(scale2(normal, side * (clearDistance - distance))),
        offsetZ: 0,
      }),
  };
}
