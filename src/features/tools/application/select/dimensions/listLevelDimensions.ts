import { setParameter } from '#features/editor/application';
import { listLevels, type Level } from '#features/model/domain';
import { measureDimension } from '../../../domain';
import type { DimensionContext, TemporaryDimension } from '../../../domain';

/** Returns the elevation, and the heights of the storeys below and above. */
export function listLevelDimensions(
  { model, focusPoint: { x } }: DimensionContext,
  { id, elevation }: Level,
): TemporaryDimension[] {
  const elevations = listLevels(model).map(level => level.elevation);
  const adjacentElevations = [
    ...elevations.filter(other => other < elevation).slice(-1),
    ...elevations.filter(other => other > elevation).slice(0, 1),
  ];
  return [
    {
      key: 'elevation',
      kind: 'length',
      labelKey: 'tools:values.elevation',
      value: elevation,
      position: null,
      applyValue: newElevation => setParameter([id], 'elevation', newElevation),
    },
    ...adjacentElevations.map((other): TemporaryDimension => ({
      ...measureDimension({ start: { x, y: other }, end: { x, y: elevation } }, 0),
      key: other < elevation ? 'heightBelow' : 'heightAbove',
      labelKey: 'tools:values.storeyHeight',
      applyValue: height =>
        setParameter([id], 'elevation', other + Math.sign(elevation - other) * height),
    })),
  ];
}
