import type { Command } from '#features/model/domain';
import { offsetCurve, projectOntoCurve, type Curve } from '#shared/domain/geometry';
import type { LinePick } from '../linePicks';
import { createReshapeEdit } from '../previewEdit';
import type { PairEdit } from './startPairTool';

/** Returns an edit that brings `source` to `target`. A typed gap stops it short, on its own side. */
export function createGapEdit(
  target: LinePick,
  source: LinePick,
  createCommand: (line: Curve) => Command,
  gap = 0,
): PairEdit {
  const side = projectOntoCurve(target.curve, source.point).leftOffset < 0 ? -1 : 1;
  return {
    ...createReshapeEdit([source.id], createCommand(offsetCurve(target.curve, side * gap))),
    listValues: () => [
      {
        key: 'gap',
        kind: 'length',
        labelKey: 'tools:values.gap',
        value: gap,
        position: null,
        applyValue: newGap => createGapEdit(target, source, createCommand, newGap),
      },
    ],
  };
}
