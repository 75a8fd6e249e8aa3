import type {
  Category,
  Element,
  Handle,
  ModelReader,
  Rebar,
  RecordReader,
  SpatialDefinition,
} from '#features/model/domain';
import {
  add3,
  calculateBounds2,
  dot3,
  normalize3,
  subtract3,
  WORLD_FRAME,
} from '#shared/domain/geometry';
import type { Bounds3, Frame3, Point3 } from '#shared/domain/geometry';
import type { ElementDefinition } from '../../ElementDefinition';
import { floorDefinition } from '../../floor/floorDefinition';
import { wallDefinition } from '../../wall/wallDefinition';
import { beamDefinition } from '../beam/beamDefinition';
import { columnDefinition } from '../column/columnDefinition';
import { footingDefinition } from '../footing/footingDefinition';
import { createHostedPartBehaviour, listHostedParts } from '../hostedParts';
import { createStructureError } from '../structureErrors';
import { getRebarLayout } from './getRebarLayout';
import { REBAR_PARAMETERS } from './rebarParameters';
import { buildRebarCutSymbol, buildRebarPlanSymbol } from './rebarSymbols';
import { sweepBar } from './sweepBar';

const HOST_DEFINITIONS: Partial<Record<Category, Pick<SpatialDefinition<Element>, 'getBounds'>>> = {
  column: columnDefinition,
  beam: beamDefinition,
  footing: footingDefinition,
  floor: floorDefinition,
  wall: wallDefinition,
};

function getHostBounds(rebar: Rebar, records: RecordReader): Bounds3 {
  const host = records.getRecord('elements', rebar.hostId);
  const definition = HOST_DEFINITIONS[host.category];
  if (!definition) {
    throw createStructureError(
      'hostNotConcrete',
      `category "${host.category}" cannot host reinforcement`,
    );
  }
  return definition.getBounds(host, records);
}

function validateRebar(rebar: Rebar, model: ModelReader): void {
  const otherSets = listHostedParts(model, rebar.hostId, 'rebar').filter(
    ({ id }) => id !== rebar.id,
  );
  // Stirrups push the other sets inward, where they may no longer fit.
  for (const { id } of [rebar, ...otherSets]) {
    const { refusal } = getRebarLayout(model, id);
    if (refusal) {
      throw refusal;
    }
  }
  const { body } = getRebarLayout(model, rebar.id);
  const clashingSet = otherSets.find(other =>
    hasSamePosition(rebar, other, body?.hasPerimeterBars),
  );
  if (clashingSet) {
    throw createStructureError(
      'rebarAlreadyPlaced',
      `rebar "${rebar.id}" coincides with rebar "${clashingSet.id}"`,
    );
  }
}

function hasSamePosition(a: Rebar, b: Rebar, hasPerimeterBars = false): boolean {
  const isSharingFace = a.faces === b.faces || a.faces === 'both' || b.faces === 'both';
  const isSameLayer =
    a.shape === 'stirrup' || hasPerimeterBars || (isSharingFace && a.isCrosswise === b.isCrosswise);
  return a.shape === b.shape && a.cover === b.cover && isSameLayer;
}

/** Returns a handle on the cover line of each side of the host that the view sees edge-on. */
function getCoverHandles(rebar: Rebar, model: ModelReader, viewFrame: Frame3): Handle<Rebar>[] {
  const { body, rows } = getRebarLayout(model, rebar.id);
  if (!body || rows.length === 0) {
    return [];
  }
  const { minX, minY, maxX, maxY } = calculateBounds2(body.regions[0][0]);
  const x = (minX + maxX) / 2;
  const sides = [
    { point: { x, y: (minY + maxY) / 2, z: rebar.cover }, inward: WORLD_FRAME.zAxis },
    { point: { x, y: minY + rebar.cover, z: body.thickness / 2 }, inward: WORLD_FRAME.yAxis },
  ];
  return sides.flatMap(({ point, inward }, index): Handle<Rebar>[] => {
    const position = body.convertToModel(point);
    const direction = normalize3(subtract3(body.convertToModel(add3(point, inward)), position));
    const moveTo = (draft: Rebar, target: Point3): void => {
      draft.cover = Math.max(0, rebar.cover + dot3(direction, subtract3(target, position)));
    };
    return Math.abs(dot3(direction, viewFrame.zAxis)) < Math.SQRT1_2
      ? [{ key: `cover:${index}`, kind: 'edge', position, direction, moveTo }]
      : [];
  });
}

export const rebarDefinition: ElementDefinition<Rebar> = {
  ...createHostedPartBehaviour(getHostBounds),
  labelKey: 'elements:categories.rebar',
  parameters: REBAR_PARAMETERS,
  isEmbeddedInHost: true,
  validate: validateRebar,
  isValidatedWithNeighbours: true,
  getBounds: getHostBounds,
  getHandles: getCoverHandles,
  buildPlanSymbol: buildRebarPlanSymbol,
  buildCutSymbol: buildRebarCutSymbol,
  buildSolids: (rebar, { model }) => {
    const { rows, diameter, materialId } = getRebarLayout(model, rebar.id);
    return rows
      .flat()
      .map(bar => ({ solid: sweepBar(bar, diameter), materialId, isReplacedByPlanSymbol: true }));
  },
};
