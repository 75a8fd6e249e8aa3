import { getLayeredType, getTotalThickness } from '#features/model/domain';
import type { ModelReader, ParameterDescriptor, Roof } from '#features/model/domain';
import { sumBy } from '#shared/domain/collections';
import { getRegionArea, getSlopeFactor } from '#shared/domain/geometry';
import {
  COMMENTS_PARAMETER,
  createQuantityParameter,
  FOLLOW_WALLS_PARAMETER,
  LEVEL_PARAMETER,
  PINNED_PARAMETER,
} from '../parameters';
import { EXTRUSION_PARAMETERS } from './extrusion/extrusionParameters';
import { FOOTPRINT_PARAMETERS } from './footprint/footprintParameters';
import { getRoofFaces } from './getRoofFaces';
import { cutRoofFaces, listRoofOpenings } from './hosting/roofOpenings';

function restrictToShape(
  shape: Roof['shape'],
  parameters: readonly ParameterDescriptor<Roof>[],
): ParameterDescriptor<Roof>[] {
  return parameters.map(parameter => ({
    ...parameter,
    isAvailable: (roof: Roof, model: ModelReader) =>
      roof.shape === shape && (parameter.isAvailable?.(roof, model) ?? true),
  }));
}

function getThickness(roof: Roof, model: ModelReader): number {
  return getTotalThickness(getLayeredType(model, roof.typeId));
}

/** Measured on the slope, without the openings. */
function getArea(roof: Roof, model: ModelReader): number {
  return sumBy(
    cutRoofFaces(getRoofFaces(roof, model), listRoofOpenings(model, roof.id)),
    ({ region, plane }) => getRegionArea(region) * getSlopeFactor(plane),
  );
}

export const ROOF_PARAMETERS: readonly ParameterDescriptor<Roof>[] = [
  LEVEL_PARAMETER,
  ...restrictToShape('footprint', [...FOOTPRINT_PARAMETERS, FOLLOW_WALLS_PARAMETER]),
  ...restrictToShape('extrusion', EXTRUSION_PARAMETERS),
  PINNED_PARAMETER,
  createQuantityParameter('thickness', 'length', getThickness),
  createQuantityParameter('area', 'area', getArea),
  createQuantityParameter<Roof>(
    'volume',
    'volume',
    (roof, model) => getArea(roof, model) * getThickness(roof, model),
  ),
  COMMENTS_PARAMETER,
];
