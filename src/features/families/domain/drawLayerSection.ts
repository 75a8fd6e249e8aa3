import { getTotalThickness } from '#features/model/domain';
import type { LayeredType, Material, RecordReader } from '#features/model/domain';
import {
  createCircle,
  createDisplayGroup,
  createDisplayList,
  createPolygon,
  createPolylines,
  PAINT_ORDER,
} from '#shared/domain/display-list';
import type { DisplayList, Primitive } from '#shared/domain/display-list';
import { clamp, getBoundsCorners, type Bounds2 } from '#shared/domain/geometry';
import { createCutPatternLines } from '#shared/domain/patterns';
import { layOutText } from '#shared/domain/text';

// These pictures are drawn in screen points, so that hatches look alike at every thickness.
const POINTS_PER_PAPER_MM = 7;
const NUMBER_RADIUS = 9;
const NUMBER_FONT_SIZE = 11;
const MINIMUM_BAND_SIZE = 3;

/** A construction of this thickness, or a thicker one, fills the picture. */
const FULL_SIZE_THICKNESS_MM = 420;
const MINIMUM_SIZE_RATIO = 0.15;

const OUTLINE_STROKE = { colour: 'ink', width: 0.2 } as const;
const HATCH_STROKE = { colour: 'ink', width: 0.13, opacity: 0.7 } as const;

export interface LayerSectionOptions {
  /** In screen points. */
  readonly width: number;
  readonly height: number;
  /** Fills the picture whatever the type's thickness. */
  readonly isStretched?: boolean;
  readonly hasLayerNumbers?: boolean;
}

/** Draws a wall with its exterior on the left, and a floor or ceiling with its top at the top. */
export function drawLayerSection(
  type: LayeredType,
  records: RecordReader,
  options: LayerSectionOptions,
): DisplayList {
  const bands = layOutBands(type, options);
  const layers = bands.flatMap((band, index) => {
    const material = records.getRecord('materials', type.layers[index].materialId);
    return drawCutMaterial(material, band, type.category === 'wall');
  });
  const numbers = options.hasLayerNumbers ? drawLayerNumbers(bands, type.category === 'wall') : [];
  return createPicture([...layers, ...numbers], {
    minX: 0,
    minY: 0,
    maxX: options.width,
    maxY: options.height,
  });
}

export function drawCutSwatch(material: Material, size: number): DisplayList {
  const bounds = { minX: 0, minY: 0, maxX: size, maxY: size };
  return createPicture(drawCutMaterial(material, bounds, false), bounds);
}

function createPicture(primitives: readonly Primitive[], bounds: Bounds2): DisplayList {
  const group = createDisplayGroup(PAINT_ORDER.cutLine, primitives, POINTS_PER_PAPER_MM);
  return { ...createDisplayList([group], POINTS_PER_PAPER_MM), bounds };
}

function layOutBands(
  type: LayeredType,
  { width, height, isStretched }: LayerSectionOptions,
): Bounds2[] {
  const isWall = type.category === 'wall';
  const thickness = getTotalThickness(type);
  const availableSize = isWall ? width : height;
  const size =
    availableSize *
    (isStretched ? 1 : clamp(thickness / FULL_SIZE_THICKNESS_MM, MINIMUM_SIZE_RATIO, 1));
  const minimumBandSize = Math.min(MINIMUM_BAND_SIZE, size / type.layers.length / 2);
  const pointsPerMm = (size - minimumBandSize * type.layers.length) / thickness;
  let end = (availableSize - size) / 2;
  return type.layers.map(layer => {
    const start = end;
    end += minimumBandSize + layer.thickness * pointsPerMm;
    return isWall
      ? { minX: start, maxX: end, minY: 0, maxY: height }
      : { minX: 0, maxX: width, minY: height - end, maxY: height - start };
  });
}

function drawCutMaterial(
  { cutPattern, cutColour }: Material,
  band: Bounds2,
  isVertical: boolean,
): Primitive[] {
  const region = [getBoundsCorners(band)];
  const start = { x: (band.minX + band.maxX) / 2, y: (band.minY + band.maxY) / 2 };
  const layer = isVertical
    ? { thickness: band.maxX - band.minX, centreLine: { start, end: { ...start, y: band.maxY } } }
    : { thickness: band.maxY - band.minY, centreLine: { start, end: { ...start, x: band.maxX } } };
  const hatchLines = createCutPatternLines({
    pattern: cutPattern,
    regions: [region],
    scale: POINTS_PER_PAPER_MM,
    layer,
  });
  return [
    createPolygon(region, {
      fill: { colour: cutPattern === 'solid' ? 'ink' : cutColour },
      stroke: OUTLINE_STROKE,
    }),
    createPolylines(hatchLines, HATCH_STROKE),
  ];
}

/** The numbers step along the layers, so that those of thin layers do not overlap. */
function drawLayerNumbers(bands: readonly Bounds2[], isVertical: boolean): Primitive[] {
  return bands.flatMap(({ minX, minY, maxX, maxY }, index) => {
    const ratio = (index + 1) / (bands.length + 1);
    const centre = isVertical
      ? { x: (minX + maxX) / 2, y: maxY * (1 - ratio) }
      : { x: maxX * ratio, y: (minY + maxY) / 2 };
    return [
      createCircle(centre, NUMBER_RADIUS, { fill: { colour: 'paper' }, stroke: OUTLINE_STROKE }),
      ...layOutText({
        text: String(index + 1),
        position: centre,
        size: NUMBER_FONT_SIZE / POINTS_PER_PAPER_MM,
        scale: POINTS_PER_PAPER_MM,
        alignment: 'centre',
        verticalAlignment: 'middle',
        weight: 'semiBold',
      }),
    ];
  });
}
