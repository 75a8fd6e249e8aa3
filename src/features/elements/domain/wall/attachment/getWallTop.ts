import type { RecordReader, Wall } from '#features/model/domain';
import {
  createHorizontalPlane,
  intersectRegions,
  projectOntoCurve,
  subtractRegions,
} from '#shared/domain/geometry';
import type { Region } from '#shared/domain/geometry';
import { isSliver } from '../../enclosure/isSliver';
import type { WallLayout } from '../getWallLayout';
import { getWallBand } from './getWallBand';
import { listShapingFaces, type TopFace } from './topFaces';

/**
 * Returns faces that cover `area`. A roof that ends within the wall's thickness decides the whole
 * thickness. A floor does not, so that the outer leaf passes the edge of a slab.
 */
export function getWallTop(
  wall: Wall,
  layout: WallLayout,
  records: RecordReader,
  area: Region,
): TopFace[] {
  const faces = listShapingFaces(wall, records, area, layout.baseElevation);
  const plane = createHorizontalPlane(layout.unattachedTopElevation);
  const extensions = listUncoveredRegions(area, faces).flatMap(region =>
    faces.filter(face => face.isRoof).flatMap(face => extendAcrossWall(face, layout, region)),
  );
  const attachedFaces = [...faces, ...extensions];
  return [
    ...attachedFaces,
    ...listUncoveredRegions(area, attachedFaces).map(region => ({ region, plane, isRoof: false })),
  ];
}

export function listUncoveredRegions(area: Region, faces: readonly TopFace[]): Region[] {
  const coveredRegions = faces.map(face => face.region);
  return faces.length === 0
    ? [area]
    : subtractRegions([area], coveredRegions).filter(region => !isSliver(region[0]));
}

function extendAcrossWall(face: TopFace, layout: WallLayout, uncovered: Region): TopFace[] {
  const distances = face.region[0].map(
    point => projectOntoCurve(layout.curve, point).distanceAlong,
  );
  const band = getWallBand(
    layout,
    Math.min(...distances),
    Math.max(...distances),
    layout.thickness,
  );
  return intersectRegions([uncovered], [band])
    .filter(region => !isSliver(region[0]))
    .map(region => ({ ...face, region }));
}
