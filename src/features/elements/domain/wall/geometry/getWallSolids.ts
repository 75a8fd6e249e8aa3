import isEqual from 'fast-deep-equal';
import type { Derivation, Id, ModelReader } from '#features/model/domain';
import {
  clipSolidsBetween,
  hasBoundsOverlap2,
  isSamePoint2,
  mergeBounds2,
  type Bounds2,
  type Solid,
} from '#shared/domain/geometry';
import type { ElementSolid } from '../../ElementDefinition';
import { createTopCutter } from '../attachment/createTopCutter';
import { getWallBand } from '../attachment/getWallBand';
import { getWallTop } from '../attachment/getWallTop';
import { buildCellSolids, groupNearCells, subtractCell, type Cell } from '../cells';
import { isTopAttached } from '../getWallLayout';
import { getWallShape, type WallShape } from '../joins';
import { listProfileBasePlanes, listProfileTopFaces } from '../profile/profileFaces';
import { getJoinedLayers } from './getJoinedLayers';
import { listEmbeddedCells } from './listEmbeddedCells';
import { listOpeningCells } from './listOpeningCells';
import { listSpandrels } from './listSpandrels';
import { removeOverlaps } from './removeOverlaps';

type TopCutter = (solids: readonly Solid[]) => Solid[];

/** A stretch of a layer that touches no other, such as the plaster between two branches. */
interface PartInput {
  readonly layerIndex: number;
  readonly cells: readonly Cell[];
  readonly voids: readonly Cell[];
}

interface LayerBody {
  readonly shape: WallShape;
  readonly parts: readonly { readonly input: PartInput; readonly solids: ElementSolid[] }[];
}

/** One for each layer index, so that a job can build a long wall one layer at a time. */
const layerDerivations: Derivation<LayerBody>[] = [];

/** Moving a branch changes few parts of a long wall, so the others keep their solids. */
function createLayerDerivation(layerIndex: number): Derivation<LayerBody> {
  return (model, wallId, previousBody) => {
    const shape = getWallShape(model, wallId);
    const previousParts = previousBody?.shape === shape ? previousBody.parts : [];
    const cutTops = findTopCutter(model, shape);
    const parts = model
      .derive(buildPartInputs, wallId)
      .filter(input => input.layerIndex === layerIndex)
      .map(
        input =>
          previousParts.find(part => isSameInput(part.input, input)) ?? {
            input,
            solids: buildPartSolids(shape, input, cutTops),
          },
      );
    return { shape, parts };
  };
}

function buildPartInputs(model: ModelReader, wallId: Id): PartInput[] {
  return listPartInputs(model, getWallShape(model, wallId));
}

export function listPartInputs(model: ModelReader, shape: WallShape): PartInput[] {
  const joinedLayers = getJoinedLayers(model, shape.wall.id);
  const area = joinedLayers
    .flat()
    .reduce<Bounds2>((bounds, cell) => mergeBounds2(bounds, cell.bounds), shape.bounds);
  const voids = listOpeningCells(model, shape, area).concat(listEmbeddedCells(model, shape, area));
  return removeOverlaps(model, shape, joinedLayers, area).flatMap((layerCells, layerIndex) =>
    groupNearCells(layerCells).map(({ cells, bounds }) => ({
      layerIndex,
      cells,
      voids: voids.filter(cell => hasBoundsOverlap2(cell.bounds, bounds)),
    })),
  );
}

function isSameInput(a: PartInput, b: PartInput): boolean {
  return isSamePoint2(a.cells[0].ring[0], b.cells[0].ring[0]) && isEqual(a, b);
}

export function buildPartSolids(
  shape: WallShape,
  { layerIndex, cells, voids }: PartInput,
  cutTops: TopCutter | undefined,
): ElementSolid[] {
  const solids = buildCellSolids(voids.reduce(subtractCell, cells), (start, end) =>
    shape.path.isCurvedEdge(start, end),
  );
  return createLayerSolids(shape, layerIndex, cutTops?.(solids) ?? solids);
}

function buildSpandrelSolids(model: ModelReader, wallId: Id): ElementSolid[] {
  const shape = getWallShape(model, wallId);
  return listSpandrels(model, wallId).flatMap(({ layerIndex, solid }) =>
    createLayerSolids(shape, layerIndex, findTopCutter(model, shape)?.([solid]) ?? [solid]),
  );
}

/** Cached. The wall between its shaped openings and their bounding rectangles. */
export function getSpandrelSolids(model: ModelReader, wallId: Id): ElementSolid[] {
  return model.derive(buildSpandrelSolids, wallId);
}

function createLayerSolids(
  { layout, path }: WallShape,
  layerIndex: number,
  solids: readonly Solid[],
): ElementSolid[] {
  const { materialId, thickness, leftOffset, function: layerFunction } = layout.layers[layerIndex];
  const centreOffset = leftOffset - thickness / 2;
  const centreLine = {
    start: path.getPoint(0, centreOffset),
    end: path.getPoint(layout.length, centreOffset),
    bulge: layout.curve.bulge,
  };
  return solids.map(solid => ({
    solid,
    materialId,
    layer: { thickness, function: layerFunction, centreLine },
  }));
}

export function findTopCutter(model: ModelReader, { wall }: WallShape): TopCutter | undefined {
  return isTopAttached(wall) || wall.profile ? model.derive(createWallCutter, wall.id) : undefined;
}

/** The planes at the ends of the base line continue into the joins. */
function createWallCutter(model: ModelReader, wallId: Id): TopCutter {
  const { wall, layout } = getWallShape(model, wallId);
  const { length, thickness } = layout;
  const cutAtAttachments = createTopCutter(
    isTopAttached(wall) ? getWallTop(wall, layout, model, getWallBand(layout, 0, length)) : [],
  );
  const cutAtProfile = createTopCutter(
    listProfileTopFaces(wall, layout, -thickness, length + thickness),
  );
  const basePlanes = listProfileBasePlanes(wall, layout);
  return solids => clipSolidsBetween(cutAtProfile(cutAtAttachments(solids)), basePlanes, []);
}

/** Cached. The solids of the wall's layers, joined and with every opening cut. */
export function getWallSolids(model: ModelReader, wallId: Id): ElementSolid[] {
  const layerSolids = getWallShape(model, wallId).layout.layers.flatMap((_layer, index) => {
    layerDerivations[index] ??= createLayerDerivation(index);
    return model.derive(layerDerivations[index], wallId).parts.flatMap(part => part.solids);
  });
  return layerSolids.concat(getSpandrelSolids(model, wallId));
}
