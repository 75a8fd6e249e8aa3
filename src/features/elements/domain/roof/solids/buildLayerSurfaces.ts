import { getLayeredType, getTotalThickness } from '#features/model/domain';
import type { FootprintRoof, RecordReader } from '#features/model/domain';
import { intersectRegions } from '#shared/domain/geometry';
import { buildOffsetFaces } from '../footprint/buildOffsetFaces';
import { findUntrimmedOutline, getEaveOutline } from '../footprint/getEaveOutline';
import { getRoofFaces, raiseLocalFaces } from '../getRoofFaces';
import { limitLayerHeight } from './limitLayerHeight';
import type { OffsetSurface } from './overlayFaces';

/** Returns the underside and the top of each layer, by their offset from the underside. */
export function buildLayerSurfaces(
  roof: FootprintRoof,
  records: RecordReader,
): Record<number, OffsetSurface> {
  const { layers } = getLayeredType(records, roof.typeId);
  const outline = getEaveOutline(roof);
  const untrimmedOutline = findUntrimmedOutline(roof) ?? outline;
  let surface: OffsetSurface = { offset: 0, faces: getRoofFaces(roof, records) };
  const surfaces: Record<number, OffsetSurface> = { 0: surface };
  for (let index = layers.length - 1; index >= 0; index--) {
    const offset = getTotalThickness({ layers: layers.slice(index) });
    const localFaces = buildOffsetFaces(untrimmedOutline, offset)?.flatMap(face =>
      intersectRegions([face.region], outline.regions).map(region => ({ ...face, region })),
    );
    const faces = localFaces ? raiseLocalFaces(localFaces, roof, records) : surface.faces;
    surface = limitLayerHeight(surface, { offset, faces });
    surfaces[offset] = surface;
  }
  return surfaces;
}
