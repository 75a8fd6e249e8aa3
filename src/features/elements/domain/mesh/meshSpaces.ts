import type { MeshElement, RecordReader } from '#features/model/domain';
import type { Primitive } from '#shared/domain/display-list';
import {
  findInteriorPoint,
  getTotalArea,
  uniteRegions,
  type Region,
} from '#shared/domain/geometry';
import type { PlanSymbolContext } from '../ElementDefinition';
import { getAreaColour, layOutRoomLabel } from '../room/buildRoomSymbol';
import { buildMeshSolids, getSilhouette } from './meshGeometry';

/** The mesh of a room encloses air, so it is measured and labelled but has no visible solids. */
export function isSpace({ representedCategory }: MeshElement): boolean {
  return representedCategory === 'room';
}

export function getSpaceName({ params, ifc }: MeshElement): string {
  return String(params.name ?? ifc?.name ?? '');
}

export function getSpaceNumber({ params }: MeshElement): string {
  return String(params.number ?? '');
}

export function getSpaceRegions(element: MeshElement, records: RecordReader): Region[] {
  return uniteRegions(buildMeshSolids(element, records).flatMap(getSilhouette));
}

export function buildSpaceLabel(
  element: MeshElement,
  { model, view, text }: PlanSymbolContext,
): Primitive[] {
  if (view.levelId !== element.levelId) {
    return [];
  }
  const regions = getSpaceRegions(element, model);
  const area = text.formatArea(getTotalArea(regions));
  return layOutRoomLabel(
    [
      { text: getSpaceName(element), weight: 'semiBold' },
      { text: area, colour: getAreaColour(view.style) },
    ],
    regions.map(findInteriorPoint).find(Boolean) ?? element.point,
    view.scale,
    regions[0],
  );
}
