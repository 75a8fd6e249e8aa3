import {
  createPicture,
  drawCutMaterial,
  OUTLINE_STROKE,
  POINTS_PER_PAPER_MM,
} from '#features/materials/domain';
import { getTotalThickness } from '#features/model/domain';
import type { LayeredType, RecordReader } from '#features/model/domain';
import { createCircle } from '#shared/domain/display-list';
import type { DisplayList, Primitive } from '#shared/domain/display-list';
import { clamp, type Bounds2 } from '#shared/domain/geometry';
import { layOutText } from '#shared/domain/text';

const NUMBER_RADIUS = 9;
const NUMBER_FONT_SIZE = 11;
const MINIMUM_BAND_SIZE = 3;

/** A construction of this thickness, or a thicker one, fills the picture. */
const FULL_SIZE_THICKNESS_MM = 420;
const MINIMUM_SIZE_RATIO = 0.15;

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
