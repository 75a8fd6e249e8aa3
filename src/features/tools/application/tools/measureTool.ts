import { JOIN_TOLERANCE_MM, type Point2 } from '#shared/domain/geometry';
import { measureDimension, RECTANGLE_SHAPE, SINGLE_LINE_SHAPE } from '../../domain';
import type { Figure, Shape, ShapeValue } from '../../domain';
import type { PlacedFigure } from '../machines/figure/FigureContext';
import { startFigureTool } from '../machines/figure/startFigureTool';
import type { ToolBehaviour } from '../Tool';

const MEASURE_SHAPE: Shape = { ...SINGLE_LINE_SHAPE, listValues: listMeasuredValues };

/** Shows a distance until the next one is measured. It adds nothing to the model. */
export const MEASURE_TOOL: ToolBehaviour = {
  start: host =>
    startFigureTool(host, { getShape: () => MEASURE_SHAPE, placeFigure: createPlacedFigure }),
};

function createPlacedFigure(figure: Figure): PlacedFigure {
  return { ...figure, isCurrent: () => true, replaceWith: createPlacedFigure };
}

/** A diagonal also shows its horizontal and vertical components. */
function listMeasuredValues(points: readonly Point2[], mmPerPoint: number): ShapeValue[] {
  const [start, end] = points;
  const [length, angle] = SINGLE_LINE_SHAPE.listValues(points, mmPerPoint);
  const [width, depth] = RECTANGLE_SHAPE.listValues(points, mmPerPoint);
  const components = [
    { ...width, labelKey: 'tools:values.horizontal' },
    { ...depth, labelKey: 'tools:values.vertical' },
  ];
  const isDiagonal = components.every(({ value }) => value > JOIN_TOLERANCE_MM);
  return [
    { ...length, ...measureDimension({ start, end }, 0) },
    { ...angle, position: null },
    ...(isDiagonal ? components : []),
  ];
}
