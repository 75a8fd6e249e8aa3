import {
  calculateBounds2,
  JOIN_TOLERANCE_MM,
  offsetRegions,
  POINT_TOLERANCE_MM,
} from '#shared/domain/geometry';
import type { Point2, Region } from '#shared/domain/geometry';
import { clipPolyline } from '#shared/domain/patterns';
import type { BarRow, ConcreteBody } from './ConcreteBody';
import { createCoverError, distributeBars, getMinimumSpacing, type BarSet } from './distributeBars';

/** Lays out straight bars or a mat at the faces of `body`. The cross bars of a mat lie inside. */
export function layOutLayers(set: BarSet, body: ConcreteBody): BarRow[] {
  const isCrosswise = set.isCrosswise && body.shapes.includes('mat');
  const directions = set.shape === 'mat' ? [isCrosswise, !isCrosswise] : [isCrosswise];
  const innerDepth = set.inset + (directions.length - 1) * set.diameter;
  const requiredThickness =
    set.faces === 'both' ? 2 * innerDepth + getMinimumSpacing(set) : innerDepth + set.inset;
  if (requiredThickness > body.thickness + POINT_TOLERANCE_MM) {
    throw createCoverError(set);
  }
  // The tolerance keeps the outermost bars, which lie on the inset outline, inside it.
  const regions = offsetRegions(body.regions, POINT_TOLERANCE_MM - set.inset);
  const faces = set.faces === 'both' ? ['bottom', 'top'] : [set.faces];
  return regions.flatMap(region =>
    directions.flatMap((isAlongY, layerIndex) => {
      const lines = isAlongY
        ? listLinesAlongX(
            set,
            region.map(ring => ring.map(swapAxes)),
          ).map(line => line.map(swapAxes))
        : listLinesAlongX(set, region);
      const depth = set.inset + layerIndex * set.diameter;
      return faces.map(face => {
        const z = face === 'bottom' ? depth : body.thickness - depth;
        return lines.map(line => ({
          points: line.map(point => ({ ...point, z })),
          isClosed: false,
        }));
      });
    }),
  );
}

function swapAxes({ x, y }: Point2): Point2 {
  return { x: y, y: x };
}

/** `region` bounds the centre lines sideways. The ends of a bar continue to the cover. */
function listLinesAlongX(set: BarSet, region: Region): Point2[][] {
  const { minX, minY, maxX, maxY } = calculateBounds2(region[0]);
  const extension = set.inset - set.cover - POINT_TOLERANCE_MM;
  return distributeBars(set, minY + POINT_TOLERANCE_MM, maxY - POINT_TOLERANCE_MM).flatMap(y =>
    clipPolyline(
      [
        { x: minX - JOIN_TOLERANCE_MM, y },
        { x: maxX + JOIN_TOLERANCE_MM, y },
      ],
      region,
    )
      .filter(([start, end]) => end.x - start.x > set.diameter)
      .map(([start, end]) => [
        { x: start.x - extension, y },
        { x: end.x + extension, y },
      ]),
  );
}
