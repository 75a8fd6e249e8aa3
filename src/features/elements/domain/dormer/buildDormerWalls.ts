import { getFamilyType, getLayeredType, getTotalThickness } from '#features/model/domain';
import type { Dormer, RecordReader } from '#features/model/domain';
import {
  clipSolidsBetween,
  createRegion,
  extrudeRegion,
  getBoundsCorners,
  getCurvePoint,
  getCurveTangent,
  getPlaneZ,
  WORLD_FRAME,
} from '#shared/domain/geometry';
import type { Frame3 } from '#shared/domain/geometry';
import type { ElementSolid } from '../ElementDefinition';
import { extrudeFillingParts } from '../filling/extrudeFillingParts';
import { createFillingShape, type FillingShape } from '../filling/FillingPart';
import { readFillingType } from '../filling/readFillingType';
import { createSiteRegion } from '../roof/hosting/getRoofSite';
import { getFaceBounds } from '../roof/RoofFace';
import { buildLayers } from '../roof/solids/buildFaceLayers';
import { buildWindowParts } from '../window/buildWindowParts';
import type { DormerLayout } from './getDormerLayout';

/** The least wall that remains around the window. The upstand below it takes the flashing. */
const WINDOW_MARGINS_MM = { side: 40, head: 80, upstand: 150 };

/** Returns the cheeks, the front wall and its window. */
export function buildDormerWalls(
  dormer: Dormer,
  layout: DormerLayout,
  records: RecordReader,
): ElementSolid[] {
  const { site, planes, depthLimit, faces } = layout;
  const wallType = getLayeredType(records, dormer.wallTypeId);
  const thickness = getTotalThickness(wallType);
  const window = fitDormerWindow(dormer, records);
  const frame = getWindowFrame(layout, window);
  const minZ = getPlaneZ(site.face.plane, dormer.point);
  const { maxZ } = getFaceBounds(faces);
  const opening = { minX: -window.width / 2, minY: 0, maxX: window.width / 2, maxY: window.height };

  const walls = buildLayers(wallType, (minOffset, maxOffset) => {
    const innerX = dormer.width / 2 - thickness + minOffset;
    const outerX = dormer.width / 2 - thickness + maxOffset;
    const sillZ = frame.origin.z;
    const outline = { minX: -outerX, minY: minZ - sillZ, maxX: outerX, maxY: maxZ - sillZ };
    const front = extrudeRegion(
      createRegion(getBoundsCorners(outline), [getBoundsCorners(opening)]),
      {
        frame,
        minZ: thickness / 2 - maxOffset,
        maxZ: thickness / 2 - minOffset,
      },
    );
    const cheeks = [
      { minX: -outerX, maxX: -innerX },
      { minX: innerX, maxX: outerX },
    ]
      .map(span =>
        createSiteRegion(site, { ...span, minY: thickness - minOffset, maxY: depthLimit }),
      )
      .map(region => extrudeRegion(region, { minZ, maxZ }));
    return clipSolidsBetween([front, ...cheeks], [site.face.plane], planes);
  });
  const windowType = getFamilyType(records, dormer.windowTypeId);
  return [...walls, ...extrudeFillingParts(buildWindowParts(window), frame, windowType)];
}

/** The window has the size of its type, or as much of it as the front wall has room for. */
export function fitDormerWindow(dormer: Dormer, records: RecordReader): FillingShape {
  const wallThickness = getTotalThickness(getLayeredType(records, dormer.wallTypeId));
  const { side, head, upstand } = WINDOW_MARGINS_MM;
  const type = readFillingType(records, dormer.windowTypeId);
  return createFillingShape(type, {
    width: Math.min(type.width, dormer.width - 2 * (wallThickness + side)),
    height: Math.min(type.height, dormer.height - head - upstand),
    wallThickness,
  });
}

/** The origin is the middle of the sill, and z points into the room. */
function getWindowFrame({ site, eaveElevation }: DormerLayout, window: FillingShape): Frame3 {
  const { x, y } = getCurveTangent(site.axis, 0);
  return {
    origin: {
      ...getCurvePoint(site.axis, 0, window.wallThickness / 2),
      z: eaveElevation - WINDOW_MARGINS_MM.head - window.height,
    },
    xAxis: { x: -x, y: -y, z: 0 },
    yAxis: WORLD_FRAME.zAxis,
    zAxis: { x: -y, y: x, z: 0 },
  };
}
