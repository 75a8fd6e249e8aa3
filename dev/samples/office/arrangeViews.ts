import type { Editor } from '#features/editor/application';
import { ELEMENT_DEFINITIONS } from '#features/elements/domain';
import { categorySchema } from '#features/model/domain';
import type { Category, Id, SectionView, View } from '#features/model/domain';
import { type StoreyBuilder, createPoint, type Coordinates } from '#features/projects/application';
import { createSection } from '#features/views/application';
import { isPlanView } from '#features/views/domain';
import {
  dot2,
  expandBounds2,
  getBoundsCorners,
  getDirection2,
  getLoopCurves,
  isSamePoint2,
} from '#shared/domain/geometry';
import { translate } from '../createMetricEditor';
import { ENTRANCE_X, FACADE, GRID_EXTENSION, REINFORCED_X } from './officeLayout';

const CONCEALED_CATEGORIES: Category[] = ['footing', 'rebar'];

const NON_STRUCTURAL_CATEGORIES = categorySchema.options.filter(
  category =>
    category in ELEMENT_DEFINITIONS &&
    !['column', 'beam', ...CONCEALED_CATEGORIES].includes(category),
);

/** Adds sections and a 3D view of the frame, and moves the elevations clear of the building. */
export function arrangeViews(editor: Editor, storey: StoreyBuilder): void {
  const updateView = (id: Id, fields: Partial<SectionView>): void =>
    storey.runCommand(({ model, putRecord }) =>
      putRecord('views', { ...model.getRecord('views', id), ...fields } as View),
    );
  const addSection = (start: Coordinates, end: Coordinates): Id =>
    storey.runCommand(
      createSection({ start: createPoint(start), end: createPoint(end), translate }),
    );

  const sides = getLoopCurves(getBoundsCorners(expandBounds2(FACADE, GRID_EXTENSION + 3000)));
  for (const view of editor.model.listRecords('views')) {
    if (view.kind === 'elevation') {
      const direction = getDirection2(...view.sectionLine);
      const [{ start, end }] = sides.filter(side =>
        isSamePoint2(getDirection2(side.start, side.end), direction),
      );
      updateView(view.id, {
        sectionLine: [start, end],
        groundLine: [dot2(start, direction) + 5000, dot2(end, direction) - 5000].map(x => ({
          x,
          y: 0,
        })),
        style: 'shaded',
        hiddenCategories: CONCEALED_CATEGORIES,
      });
    } else if (isPlanView(view)) {
      updateView(view.id, { hiddenCategories: [...view.hiddenCategories, 'rebar'] });
    } else {
      const structureView = {
        ...view,
        name: 'Structure',
        hiddenCategories: NON_STRUCTURAL_CATEGORIES,
      };
      storey.runCommand(({ createId, putRecord }) =>
        putRecord('views', { ...structureView, id: createId() }),
      );
      updateView(view.id, { hiddenCategories: CONCEALED_CATEGORIES });
    }
  }

  const { minX, minY, maxX, maxY } = expandBounds2(FACADE, GRID_EXTENSION - 600);
  addSection([ENTRANCE_X + 700, minY], [ENTRANCE_X + 700, maxY]);
  addSection([minX, 10_300], [maxX, 10_300]);
  const detailId = addSection([REINFORCED_X + 100, -2000], [REINFORCED_X + 100, 3000]);
  updateView(detailId, {
    name: 'Frame detail',
    scale: 20,
    farClip: 1000,
    cropBox: { minX: -1500, minY: -1600, maxX: 3000, maxY: 4300 },
  });
}
