import { EMPTY_BOUNDS, mergeBounds2, type Bounds2, type PathVertex } from '#shared/domain/geometry';
import type { CadStyle } from '../../cad';
import type { Figure } from '../Figure';
import { MAXIMUM_COORDINATE } from '../limits';
import { calculateFigureBounds, listExtremePoints } from './calculateFigureBounds';

export interface FlatPrimitive {
  readonly figure: Figure;
  readonly style: CadStyle;
  readonly bounds: Bounds2;
}

export function createPrimitive(figure: Figure, style: CadStyle): FlatPrimitive {
  return { figure, style, bounds: calculateFigureBounds(figure) };
}

export function mergePrimitiveBounds(primitives: readonly FlatPrimitive[]): Bounds2 {
  return primitives.reduce<Bounds2>(
    (merged, { bounds }) => mergeBounds2(merged, bounds),
    EMPTY_BOUNDS,
  );
}

/** False for a figure without points, or with a number that is out of range or NaN. */
export function isValidFigure(figure: Figure): boolean {
  const points = listExtremePoints(figure);
  const hasSize = figure.kind !== 'text' || figure.line.size > 0;
  return hasSize && points.length > 1 && points.every(isValidVertex);
}

export function isValidVertex({ x, y, bulge = 0 }: PathVertex): boolean {
  return Math.max(Math.abs(x), Math.abs(y), Math.abs(bulge)) <= MAXIMUM_COORDINATE;
}
