import { createEditor, unwrapResult } from '#features/editor/application';
import {
  listLevels,
  listPhases,
  loadModel,
  type Id,
  type Transaction,
} from '#features/model/domain';
import { insertCadUnderlay } from '#features/underlays/application';
import {
  getUnderlayCorners,
  listUnderlays,
  measureWallLayers,
  type CadDrawing,
} from '#features/underlays/domain';
import { frameView, listViewsOfKind } from '#features/views/domain';
import type { FilePath } from '#shared/application/ports';
import { calculateBounds2, extrudeBounds, type Bounds2 } from '#shared/domain/geometry';
import { getUnitSystem } from '#shared/domain/units';
import { RECORD_DEFINITIONS } from '../domain';
import { createProjectFromDocument } from './createProject';
import { createStartingDocument, type StartingPoint } from './createStartingDocument';
import type { ProjectTaskContext } from './ProjectServices';
import type { ProjectSession } from './ProjectSession';

/** What the user chooses for the project. */
export interface DrawingProjectOptions extends Pick<StartingPoint, 'name'> {
  readonly mmPerUnit: number;
  readonly directory: FilePath;
  /** True if the plan starts in the first phase, so that what is traced counts as existing. */
  readonly isSurvey: boolean;
}

interface DrawingProject extends DrawingProjectOptions, Omit<StartingPoint, 'templateId'> {
  readonly drawing: CadDrawing;
  readonly fileName: string;
}

/** Creates a project from the empty template, with the drawing as an underlay of its lowest level. */
export async function createProjectFromDrawing(
  { drawing, fileName, mmPerUnit, isSurvey, ...project }: DrawingProject,
  context: ProjectTaskContext,
): Promise<ProjectSession> {
  const { jobRunner, createId } = context;
  const templateId = getUnitSystem(project.units);
  const template = await jobRunner.run(createStartingDocument({ ...project, templateId }, context));
  const editor = createEditor(
    await jobRunner.run(loadModel(template, RECORD_DEFINITIONS)),
    createId,
  );
  const levelId = listLevels(editor.model)[0].id;
  const wallExtents = await jobRunner.run(measureWallLayers(drawing));
  unwrapResult(
    editor.runTransaction(transaction => {
      insertCadUnderlay(drawing, { fileName, levelId, mmPerUnit })(transaction);
      frameViews(transaction, wallExtents);
      if (isSurvey) {
        showFirstPhase(transaction, levelId);
      }
    }),
  );
  return createProjectFromDocument(editor.store.getState().document, project, context);
}

function showFirstPhase({ model, putRecord }: Transaction, levelId: Id): void {
  const levelName = model.getRecord('levels', levelId).name;
  const plan = listViewsOfKind(model, 'plan').find(view => view.name === levelName);
  if (plan) {
    putRecord('views', { ...plan, phaseId: listPhases(model)[0].id });
  }
}

/** The template's elevations would otherwise stand inside the drawing, and cut what is traced. */
function frameViews({ model, putRecord }: Transaction, extents: Bounds2): void {
  const elevations = listLevels(model).map(level => level.elevation);
  const area = calculateBounds2(
    listUnderlays(model).flatMap(underlay => getUnderlayCorners({ ...underlay, extents })),
  );
  const bounds = extrudeBounds(area, elevations[0], Math.max(...elevations));
  model
    .listRecords('views')
    .forEach(view => putRecord('views', frameView(view, bounds, elevations[0])));
}
