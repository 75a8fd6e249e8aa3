import { unwrapResult, type Editor } from '#features/editor/application';
import {
  createSlabInEnclosure,
  createWall,
  insertHostedElement,
} from '#features/elements/application';
import { listLevels, type Command, type Id } from '#features/model/domain';
import { drawThumbnail } from '#features/projects/application';
import type { TemplateChoice, TemplateId } from '#features/projects/domain';
import { getDistance2, scale2 } from '#shared/domain/geometry';
import { completeJob } from '#shared/domain/job';
import { MM_PER_METRE } from '#shared/domain/units';
import { createEnglishText } from '../cli/englishText';
import { createHouse } from './createHouse';
import { createTemplateEditor } from './createMetricEditor';

type Opening = 'door' | 'window';

/** In metres. The exterior is on the left, and the openings are spaced evenly. */
type SampleWall = readonly [x1: number, y1: number, x2: number, y2: number, ...openings: Opening[]];

/** One storey without a roof, so that the layers of its walls and its floor finish show. */
const SAMPLE_WALLS: Record<TemplateId, readonly SampleWall[]> = {
  metric: [
    [0, 0, 0, 7],
    [0, 7, 12, 7, 'window', 'window', 'window', 'window'],
    [12, 7, 12, 0, 'window', 'window'],
    [12, 0, 0, 0, 'window', 'window', 'door', 'window', 'window'],
  ],
  imperial: [
    [0, 0, 0, 9, 'window', 'window'],
    [0, 9, 11, 9, 'window', 'window', 'window'],
    [11, 9, 11, 3, 'window', 'window'],
    [11, 3, 5, 3, 'window', 'door'],
    [5, 3, 5, 0],
    [5, 0, 0, 0, 'window', 'window'],
  ],
  residential: [
    [0, 0, 0, 8, 'window', 'window'],
    [0, 8, 9, 8, 'window', 'door', 'window'],
    [9, 8, 9, 0, 'window', 'window'],
    [9, 0, 5, 0, 'window', 'door'],
    [5, 0, 4, -1],
    [4, -1, 2, -1, 'window'],
    [2, -1, 1, 0],
    [1, 0, 0, 0],
  ],
};

const INTERIOR_POINT = { x: 2000, y: 4000 };

/** Returns the SVG of the sample house, or of a small building of an empty template's default types. */
export function drawTemplatePicture(templateId: TemplateChoice): string {
  const { model } = templateId === 'sampleHouse' ? createHouse() : createSmallBuilding(templateId);
  return completeJob(drawThumbnail(model, createEnglishText('mm').text));
}

function createSmallBuilding(templateId: TemplateId): Editor {
  const editor = createTemplateEditor(templateId, templateId);
  const [{ id: levelId }] = listLevels(editor.model).filter(level => level.elevation === 0);
  const commands = [
    ...SAMPLE_WALLS[templateId].map(wall => createSampleWall(wall, levelId)),
    createSlabInEnclosure({ category: 'floor', levelId, point: INTERIOR_POINT }),
  ];
  commands.forEach(command => unwrapResult(editor.runTransaction(command)));
  return editor;
}

function createSampleWall([x1, y1, x2, y2, ...openings]: SampleWall, levelId: Id): Command<Id> {
  return transaction => {
    const start = scale2({ x: x1, y: y1 }, MM_PER_METRE);
    const end = scale2({ x: x2, y: y2 }, MM_PER_METRE);
    const spacing = getDistance2(start, end) / openings.length;
    const hostWallId = createWall({ levelId, baseLine: [start, end] })(transaction);
    openings.forEach((category, index) => {
      insertHostedElement({ category, hostWallId, offsetAlong: (index + 0.5) * spacing })(
        transaction,
      );
    });
    return hostWallId;
  };
}
