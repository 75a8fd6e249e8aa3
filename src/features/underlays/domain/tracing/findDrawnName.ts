import type { RecordReader, Underlay, View } from '#features/model/domain';
import { findMinimumBy } from '#shared/domain/collections';
import {
  addScaled2,
  calculateBounds2,
  createUnitVector,
  expandBounds2,
  getLeftNormal,
  getSegmentDistance,
  type Point2,
} from '#shared/domain/geometry';
import { FONT_METRICS, measureText } from '#shared/domain/text';
import type { CadText } from '../cad';
import { convertToDrawingPoint, listShownUnderlays, readChunkBatches, type Chunk } from '../record';
import { searchChunks } from './searchChunks';

/** Two letters, as in "WC" or "W.C.", or a Chinese character. Sizes and areas have neither. */
const NAME_PATTERN =
  /[a-z\u00c0-\u00d6\u00d8-\u04ff]\.?[a-z\u00c0-\u00d6\u00d8-\u04ff]|[\u4e00-\u9fff]/i;
/** In em. */
const MAXIMUM_LINE_PITCH = 1.8;

type LayerText = CadText & { readonly layerIndex: number };

const textsByChunk = new WeakMap<Chunk, readonly LayerText[]>();

/** Returns the name of one or two lines that an underlay shows at `point`. A longer text is a note. */
export function findDrawnName(
  records: RecordReader,
  view: View,
  point: Point2,
  radius: number,
): string | undefined {
  return listShownUnderlays(records, view)
    .map(underlay => listLabelLines(records, underlay, point, radius))
    .find(lines => lines.length === 1 || lines.length === 2)
    ?.map(({ text }) => text.trim())
    .join(' ');
}

function listLabelLines(
  records: RecordReader,
  underlay: Underlay,
  planPoint: Point2,
  radius: number,
): CadText[] {
  const point = convertToDrawingPoint(underlay, planPoint);
  const reach = radius / underlay.mmPerUnit;
  const bounds = expandBounds2(calculateBounds2([point]), reach);
  const texts = searchChunks(records, underlay, bounds)
    .flatMap(listNameTexts)
    .filter(({ layerIndex }) => underlay.layers[layerIndex]?.visible);
  const nearestText = findMinimumBy(texts, text => getTextDistance(text, point));
  if (!nearestText || getTextDistance(nearestText, point) > reach + nearestText.size / 2) {
    return [];
  }
  const adjacentTexts = texts.filter(text => isSameLabel(text, nearestText));
  return texts
    .filter(text => adjacentTexts.some(other => isSameLabel(text, other)))
    .sort((a, b) => b.position.y - a.position.y);
}

function listNameTexts(chunk: Chunk): readonly LayerText[] {
  const texts =
    textsByChunk.get(chunk) ??
    readChunkBatches(chunk).flatMap(batch =>
      batch.texts
        .filter(({ text }) => NAME_PATTERN.test(text))
        .map(text => ({ ...text, layerIndex: batch.style.layerIndex })),
    );
  textsByChunk.set(chunk, texts);
  return texts;
}

function isSameLabel(a: LayerText, b: LayerText): boolean {
  const pitch = Math.min(
    getTextDistance(a, getMidline(b)[0]),
    getTextDistance(b, getMidline(a)[0]),
  );
  return a.layerIndex === b.layerIndex && a.size === b.size && pitch <= MAXIMUM_LINE_PITCH * a.size;
}

function getTextDistance(text: CadText, point: Point2): number {
  return getSegmentDistance(point, ...getMidline(text));
}

function getMidline({ text, position, size, rotation }: CadText): [Point2, Point2] {
  const direction = createUnitVector(rotation);
  const start = addScaled2(position, getLeftNormal(direction), (FONT_METRICS.capHeight * size) / 2);
  return [start, addScaled2(start, direction, measureText(text, 'Inter-Regular') * size)];
}
