import type { Command, Id, RecordReader, Underlay } from '#features/model/domain';
import { calculateBounds2, getBoundsCentre2, type Point2 } from '#shared/domain/geometry';
import { listUnderlays, placeDrawing, type CadDrawing } from '../domain';

/** The longest side of a photo until it is calibrated. */
const PHOTO_SIDE_MM = 20_000;
const PHOTO_OPACITY = 0.7;

/** An upright JPEG file. Its size is in pixels. */
export interface PlanPhoto {
  readonly base64Chunks: readonly string[];
  readonly width: number;
  readonly height: number;
}

type UnderlayTarget = Pick<Underlay, 'fileName' | 'levelId'>;

export function insertCadUnderlay(
  {
    format,
    layers,
    mainBounds,
    chunks,
  }: Pick<CadDrawing, 'format' | 'layers' | 'mainBounds' | 'chunks'>,
  { fileName, levelId, mmPerUnit }: UnderlayTarget & Pick<Underlay, 'mmPerUnit'>,
): Command<Id> {
  return transaction =>
    insertUnderlay(
      {
        ...placeDrawing(mainBounds, mmPerUnit, listUnderlays(transaction.model)),
        kind: format,
        fileName,
        levelId,
        layers: layers.map(({ name, visible, colour }) => ({ name, visible, colour })),
        extents: mainBounds,
        mmPerUnit,
        opacity: 1,
      },
      chunks.map(chunk => chunk.data),
    )(transaction);
}

export function insertPhotoUnderlay(
  { base64Chunks, width, height }: PlanPhoto,
  { fileName, levelId }: UnderlayTarget,
): Command<Id> {
  const extents = { minX: 0, minY: 0, maxX: width, maxY: height };
  return transaction =>
    insertUnderlay(
      {
        kind: 'image',
        fileName,
        levelId,
        layers: [],
        extents,
        basePoint: getBoundsCentre2(extents),
        origin: getWorkAreaCentre(transaction.model),
        rotation: 0,
        mmPerUnit: PHOTO_SIDE_MM / Math.max(width, height),
        opacity: PHOTO_OPACITY,
      },
      base64Chunks,
    )(transaction);
}

/** The elevations surround the building, or in a new project the area where it is drawn. */
function getWorkAreaCentre(records: RecordReader): Point2 {
  const points = records
    .listRecords('views')
    .flatMap(view => (view.kind === 'elevation' ? view.sectionLine : []));
  return points.length > 0 ? getBoundsCentre2(calculateBounds2(points)) : { x: 0, y: 0 };
}

function insertUnderlay(
  fields: Omit<Underlay, 'id' | 'geometry' | 'isHalftone' | 'pinned'>,
  chunkTexts: readonly string[],
): Command<Id> {
  return ({ createId, putRecord }) => {
    const chunks = chunkTexts.map(data => ({ id: createId(), data }));
    chunks.forEach(chunk => putRecord('chunks', chunk));
    const id = createId();
    const geometry = { chunkIds: chunks.map(chunk => chunk.id) };
    putRecord('imports', { ...fields, id, geometry, isHalftone: false, pinned: false });
    return id;
  };
}
