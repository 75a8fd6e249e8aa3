import { createGrid, createReferencePlane } from '#features/datums/application';
import { createLineElement } from '#features/elements/application';
import type { Command } from '#features/model/domain';
import { createSection } from '#features/views/application';
import type { Curve } from '#shared/domain/geometry';
import {
  createDatumLineShape,
  createWallLineShape,
  SINGLE_LINE_SHAPE,
  type Shape,
} from '../../domain';
import { getWorkLevelId } from '../getWorkLevelId';
import { commitFigure, repeatForCurves } from '../machines/figure/commitFigure';
import { getModeShape, SHAPE_MODES } from '../machines/figure/shapeModes';
import { startFigureTool } from '../machines/figure/startFigureTool';
import type { ToolBehaviour, ToolStarter } from '../Tool';
import type { ToolHost } from '../ToolHost';

type CommandFactory = (curve: Curve, host: ToolHost) => Command<unknown>;

function createStarter(
  createCommand: CommandFactory,
  getShape: (host: ToolHost) => Shape = () => SINGLE_LINE_SHAPE,
): ToolStarter {
  return host =>
    startFigureTool(host, {
      getShape: () => getShape(host),
      placeFigure: figure =>
        commitFigure(
          host,
          figure,
          repeatForCurves(curve => createCommand(curve, host)),
        ),
    });
}

function createElementFactory(category: 'roomSeparator' | 'propertyLine'): CommandFactory {
  return ({ start, end, bulge }, { view, editor }) =>
    createLineElement({
      category,
      levelId: getWorkLevelId(view.getView(), editor.model),
      baseLine: [start, end],
      bulge,
    });
}

export const ROOM_SEPARATOR_TOOL: ToolBehaviour = {
  modes: SHAPE_MODES,
  start: createStarter(createElementFactory('roomSeparator'), host =>
    getModeShape(host, createWallLineShape(host.editor.model, host.view.getView())),
  ),
};

export const PROPERTY_LINE_TOOL: ToolBehaviour = {
  modes: SHAPE_MODES,
  start: createStarter(createElementFactory('propertyLine'), getModeShape),
};

function getDatumShape(host: ToolHost): Shape {
  return createDatumLineShape(host.editor.model);
}

export const GRID_TOOL: ToolBehaviour = { start: createStarter(createGrid, getDatumShape) };

export const REFERENCE_PLANE_TOOL: ToolBehaviour = {
  start: createStarter(createReferencePlane, getDatumShape),
};

export const SECTION_TOOL: ToolBehaviour = {
  start: createStarter(({ start, end }, host) =>
    createSection({ start, end, translate: host.getEnvironment().text.translate }),
  ),
};
