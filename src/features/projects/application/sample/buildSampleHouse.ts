import type { Editor } from '#features/editor/application';
import type { Translate } from '#shared/domain/display-list';
import type { Job } from '#shared/domain/job';
import { annotatePlans } from './annotations/annotatePlans';
import { annotateSections } from './annotations/annotateSections';
import { buildFurniture } from './buildFurniture';
import { buildCameras } from './buildCameras';
import { buildGroundFloor } from './buildGroundFloor';
import { buildLongSection } from './buildLongSection';
import { buildRoof } from './buildRoof';
import { buildSchedules } from './buildSchedules';
import { buildSheets } from './buildSheets';
import { buildCanopy, buildTerrace } from './buildTerrace';
import { buildUpperFloor } from './buildUpperFloor';
import { buildViews } from './buildViews';
import { buildRenovation } from './renovation/buildRenovation';
import { createSampleHouse } from './SampleHouse';

const BUILD_STEPS = [
  buildGroundFloor,
  buildUpperFloor,
  buildRoof,
  buildTerrace,
  buildCanopy,
  buildFurniture,
  buildViews,
  annotatePlans,
  annotateSections,
  buildLongSection,
  buildCameras,
  buildSchedules,
  buildRenovation,
  buildSheets,
];

/** Builds a two-storey brick house in `editor`, which holds a new project from the metric template. */
export function* buildSampleHouse(editor: Editor, translate: Translate): Job<void> {
  const house = createSampleHouse(editor, translate);
  for (const buildPart of BUILD_STEPS) {
    yield* buildPart(house);
    yield;
  }
}
