import type { MeshElement } from '#features/model/domain';
import { isReflection } from '#shared/domain/geometry';
import type { ElementDefinition } from '../ElementDefinition';
import { transformPlacement } from '../placement/pointPlacement';
import { drawMeshSwings } from './drawMeshSwings';
import { createMeshError } from './meshErrors';
import {
  buildMeshSolids,
  findMeshInstance,
  getMeshBounds,
  getMeshReferences,
  listMeshCorners,
} from './meshGeometry';
import { MESH_PARAMETERS } from './meshParameters';
import { buildSpaceLabel, getSpaceRegions, isSpace } from './meshSpaces';
import { followImport, hasImportChanged } from './referenceImport';

/** Without a symbol, these get a dashed outline where they are above a plan's cut. */
const OVERHEAD_CATEGORIES = ['beam', 'floor', 'roof', 'stair', 'wall'];

export const meshDefinition: ElementDefinition<MeshElement> = {
  labelKey: 'elements:categories.mesh',
  parameters: MESH_PARAMETERS,
  validate: ({ id, importId, pinned }) => {
    if (importId && !pinned) {
      throw createMeshError(
        'partOfReference',
        `part "${id}" of import "${importId}" must be pinned`,
      );
    }
  },
  updateFromDependencies: followImport,
  isPinIgnored: hasImportChanged,
  initializeCopy: draft => {
    delete draft.importId;
  },
  getBounds: getMeshBounds,
  getPinnedPoints: listMeshCorners,
  getReferences: getMeshReferences,
  buildSolids: (element, { model }) => (isSpace(element) ? [] : buildMeshSolids(element, model)),
  findInstance: (element, model) =>
    isSpace(element) ? undefined : findMeshInstance(element, model),
  buildPlanSymbol: (element, context) => {
    if (isSpace(element)) {
      return buildSpaceLabel(element, context);
    }
    return OVERHEAD_CATEGORIES.includes(element.representedCategory)
      ? undefined
      : drawMeshSwings(element, context);
  },
  getPlanRegions: (element, model) => (isSpace(element) ? getSpaceRegions(element, model) : []),
  transform: (draft, { plan, offsetZ }) => {
    transformPlacement(draft, plan);
    draft.heightOffset += offsetZ;
    draft.isMirrored = draft.isMirrored !== isReflection(plan);
  },
};
