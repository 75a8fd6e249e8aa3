import { RecordReader } from '#features/model/domain';
import { createCameraView, createPlanView, createSectionView } from '#features/views/domain';
import { createDisplayList } from '#shared/domain/display-list';
import { createSolid, extrudeRegion, getBoundsCorners } from '#shared/domain/geometry';
import { completeJob } from '#shared/domain/job';
import { createTestDocument } from '#test/builders/createTestDocument';
import { createTestTextContext } from '#test/builders/createTestTextContext';
import { createLoop } from '#test/builders/elements';
import { createViewDrawing } from '../application';
import { drawView } from '../domain';
import { projectElement } from '../domain/projection/projectElement';
import { TiledDrawing } from '../domain/tiles/TiledDrawing';
import { createViewSetup } from '../domain/ViewSetup';

export const TEXT = createTestTextContext();

const VIEW_FIELDS = { id: 'view', name: 'View', phaseId: 'phase-new' };

export const PLAN = createPlanView({ ...VIEW_FIELDS, kind: 'plan', levelId: 'level-1' });

/** Looks along +y from `y`, so view x is model x and view y is the elevation. */
export function createFrontView(y = -10_000, fields = {}) {
  const sectionLine = createLoop([
    [-20_000, y],
    [20_000, y],
  ]);
  return createSectionView({ ...VIEW_FIELDS, kind: 'section', sectionLine, ...fields });
}

export function createThreeDView(camera) {
  return createCameraView({ ...VIEW_FIELDS, kind: 'threeD', camera: { fov: 90, ...camera } });
}

export function createBox([minX, minY, minZ], [maxX, maxY, maxZ], materialId = 'concrete') {
  const solid = extrudeRegion([getBoundsCorners({ minX, minY, maxX, maxY })], { minZ, maxZ });
  return { solid, materialId };
}

/** Splits the convex faces of `part` into triangles, as in an imported mesh. */
export function convertToMesh(part, isFaceKept = () => true) {
  const triangles = part.solid.faces
    .filter(isFaceKept)
    .flatMap(({ loops: [loop], ...face }) =>
      loop.slice(2).map((last, index) => ({ ...face, loops: [[loop[0], loop[index + 1], last]] })),
    );
  return { ...part, isOpen: true, solid: createSolid(part.solid.vertices, triangles) };
}

/** Draws each `ElementSolid` as an element of its own, in a single tile. */
export function drawSolids(parts, view) {
  const setup = createViewSetup(new RecordReader(createTestDocument()), view, TEXT);
  const drawing = new TiledDrawing(setup, { capacity: Infinity, minimumSize: Infinity });
  parts.forEach((part, index) => {
    const id = `solid-${index}`;
    const geometry = { solids: [part], bounds: part.solid.bounds };
    drawing.setElement(id, { body: projectElement(setup.projection, { elementId: id, geometry }) });
  });
  return createDisplayList(completeJob(drawing.drawGroups('complete')), view.scale);
}

export function drawModel({ model }, view = PLAN) {
  return completeJob(drawView(model, view, TEXT));
}

export function openView(model, viewId = 'plan-1') {
  return createViewDrawing({ model, viewId, text: TEXT });
}
