import { drawView } from '#features/drawing/domain';
import { unwrapResult } from '#features/editor/application';
import {
  createColumn,
  createComponent,
  createWall,
  insertHostedElement,
} from '#features/elements/application';
import { isCeilingMounted, resolveFillingType } from '#features/elements/domain';
import { listLevels } from '#features/model/domain';
import type { Command, FamilyType, Id, RecordReader, View } from '#features/model/domain';
import { createCameraView, createViewBase } from '#features/views/domain';
import { createDisplayList, PAINT_ORDER } from '#shared/domain/display-list';
import type { DisplayList, TextContext } from '#shared/domain/display-list';
import type { Job } from '#shared/domain/job';
import { createScratchEditor, type EditorContent } from './createScratchEditor';

const ORIGIN = { x: 0, y: 0 };

/** Short enough for the profile to show. */
const COLUMN_HEIGHT_MM = 900;

/** The wall extends this far beyond a door or window. */
const HOST_MARGIN_MM = 500;

/** Draws an element of `type` by itself, from the solids that it has in a model. */
export function* drawTypeAxonometric(
  type: FamilyType,
  content: EditorContent,
  text: TextContext,
): Job<DisplayList> {
  const { model, runTransaction } = yield* createScratchEditor(content, 'sample');
  unwrapResult(runTransaction(createSample(type)));
  const { groups, scale } = yield* drawView(model, createSampleView(type, model), text);
  return createDisplayList(
    groups.filter(group => group.paintOrder !== PAINT_ORDER.surfacePattern),
    scale,
  );
}

function createSample(type: FamilyType): Command<Id> {
  return transaction => {
    const { id: typeId, category } = type;
    const [{ id: levelId }] = listLevels(transaction.model);
    const topConstraint = { kind: 'height' } as const;
    if (category === 'column') {
      return createColumn({
        levelId,
        typeId,
        point: ORIGIN,
        topConstraint,
        height: COLUMN_HEIGHT_MM,
      })(transaction);
    }
    if (category !== 'door' && category !== 'window') {
      return createComponent({ levelId, typeId, point: ORIGIN })(transaction);
    }
    const { width, height, sillHeight } = resolveFillingType(type, transaction.model);
    const offsetAlong = width / 2 + HOST_MARGIN_MM;
    const hostWallId = createWall({
      levelId,
      baseLine: [ORIGIN, { x: 2 * offsetAlong, y: 0 }],
      topConstraint,
      height: sillHeight + height + HOST_MARGIN_MM,
    })(transaction);
    return insertHostedElement({ category, typeId, hostWallId, offsetAlong })(transaction);
  };
}

/** Looks at the front right corner, from below if the element hangs from a ceiling. */
function createSampleView({ id: typeId, category }: FamilyType, records: RecordReader): View {
  const isOverhead = category === 'component' && isCeilingMounted({ typeId }, records);
  return createCameraView({
    ...createViewBase(records, 'sample-view'),
    name: '',
    kind: 'threeD',
    hiddenCategories: ['wall'],
    camera: {
      eye: { x: 6000, y: -10_000, z: isOverhead ? -4000 : 6500 },
      target: { ...ORIGIN, z: 0 },
      fov: 35,
      projection: 'axonometric',
    },
  });
}
