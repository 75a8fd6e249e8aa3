import { getRepresentedCategory } from '#features/elements/domain';
import type { Annotation, Id, RecordReader, RepresentedCategory } from '#features/model/domain';
import { PAINT_ORDER } from '#shared/domain/display-list';

/** The names follow the AIA CAD Layer Guidelines, which consultants' programs expect. */
const CATEGORY_LAYERS: Record<RepresentedCategory, string> = {
  wall: 'A-WALL',
  curtainWall: 'A-GLAZ-CURT',
  door: 'A-DOOR',
  window: 'A-GLAZ',
  opening: 'A-WALL-OPNG',
  floor: 'A-FLOR',
  ceiling: 'A-CLNG',
  roof: 'A-ROOF',
  dormer: 'A-ROOF-DORM',
  roofWindow: 'A-GLAZ-ROOF',
  stair: 'A-FLOR-STRS',
  ramp: 'A-FLOR-RAMP',
  railing: 'A-FLOR-HRAL',
  column: 'S-COLS',
  beam: 'S-BEAM',
  footing: 'S-FNDN',
  rebar: 'S-RBAR',
  component: 'A-FURN',
  room: 'A-AREA',
  roomSeparator: 'A-AREA-BNDY',
  propertyLine: 'C-PROP',
};

const ANNOTATION_LAYERS: Record<Annotation['kind'], string> = {
  dimension: 'A-ANNO-DIMS',
  tag: 'A-ANNO-IDEN',
  text: 'A-ANNO-TEXT',
  spotElevation: 'A-ANNO-ELEV',
  detailLine: 'A-DETL',
  filledRegion: 'A-DETL-PATT',
};

/** AutoCAD colour indexes by the start of a layer's name. Other layers are black or white. */
const LAYER_COLOURS = {
  'A-ANNO': 3,
  'A-DOOR': 1,
  'A-FURN': 8,
  'A-GLAZ': 4,
  'A-GRID': 6,
  'A-PATT': 9,
  'S-': 5,
};
const FOREGROUND_COLOUR = 7;

export function getRecordLayer(records: RecordReader, id: Id): string {
  const entry = records.locateRecord(id);
  switch (entry?.table) {
    case 'elements':
      return CATEGORY_LAYERS[getRepresentedCategory(entry.record)];
    case 'annotations':
      return ANNOTATION_LAYERS[entry.record.kind];
    case 'grids':
      return 'A-GRID';
    case 'levels':
      return 'A-FLOR-LEVL';
    default:
      return 'A-ANNO-SYMB';
  }
}

/** Returns the layer of graphics that belong to no single record. */
export function getGroupLayer(paintOrder: number): string {
  switch (paintOrder) {
    case PAINT_ORDER.surfacePattern:
      return 'A-PATT';
    case PAINT_ORDER.cutPattern:
      return 'A-PATT-MCUT';
    case PAINT_ORDER.annotation:
      return 'A-ANNO-TEXT';
    case PAINT_ORDER.titleBlock:
      return 'A-ANNO-TTLB';
    default:
      return 'A-GENF';
  }
}

export function getLayerColour(layer: string): number {
  return (
    Object.entries(LAYER_COLOURS).find(([prefix]) => layer.startsWith(prefix))?.[1] ??
    FOREGROUND_COLOUR
  );
}
