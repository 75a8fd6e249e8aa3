import type { Component, Element, RecordReader, Roof } from '#features/model/domain';
import {
  clipRegionsToPositiveZ,
  createHorizontalPlane,
  expandBounds2,
  extrudeBounds,
  JOIN_TOLERANCE_MM,
  subtractPlanes,
} from '#shared/domain/geometry';
import type { Region } from '#shared/domain/geometry';
import type { PlanSymbolContext } from '../../ElementDefinition';
import { getRoofFaces } from '../../roof';
import { cutRoofFaces, listRoofOpenings } from '../../roof/hosting/roofOpenings';
import { getBaseElevation, getComponentBounds, getComponentSilhouette } from '../componentGeometry';
import { getComponentBuilder } from '../readComponentType';
import { getPlanAppearance } from './getPlanAppearance';

/** Returns what lies between a component and the cut: a table over a chair, or eaves over a bed. */
export function listCoveringRegions(component: Component, context: PlanSymbolContext): Region[] {
  const { model, view, cutElevation } = context;
  const bounds = getComponentBounds(component, model);
  const area = extrudeBounds(expandBounds2(bounds, -JOIN_TOLERANCE_MM), bounds.minZ, cutElevation);
  const isShown = (other: Element): boolean =>
    !view.hiddenCategories.includes(other.category) && !view.hiddenElementIds.includes(other.id);
  const isAbove = (other: Component): boolean =>
    getSurfaceElevation(other, model) > getSurfaceElevation(component, model) &&
    getPlanAppearance(other, context) === 'opaque';
  return [
    ...model
      .searchElements(area, ['component'])
      .filter(isShown)
      .filter(isAbove)
      .flatMap(other => getComponentSilhouette(other, model)),
    ...model
      .searchElements(area, ['roof'])
      .filter(isShown)
      .flatMap(roof => listLowRoofRegions(roof, bounds.minZ, context)),
  ];
}

function getSurfaceElevation(component: Component, records: RecordReader): number {
  const { surfaceHeightRatio = 1 } = getComponentBuilder(records, component.typeId);
  return getBaseElevation(component, records) + surfaceHeightRatio * component.height;
}

/** Returns where the underside of `roof` is between `floorElevation` and the cut. */
function listLowRoofRegions(
  roof: Roof,
  floorElevation: number,
  { model, cutElevation }: PlanSymbolContext,
): Region[] {
  const [floor, cut] = [floorElevation, cutElevation].map(createHorizontalPlane);
  const faces = cutRoofFaces(getRoofFaces(roof, model), listRoofOpenings(model, roof.id));
  return faces.flatMap(({ region, plane }) => {
    const belowCut = clipRegionsToPositiveZ([region], subtractPlanes(cut, plane));
    return clipRegionsToPositiveZ(belowCut, subtractPlanes(plane, floor));
  });
}
