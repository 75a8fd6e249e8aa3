import { placeScan } from '#features/room-scan/application';
import {
  createDefaultScanOptions,
  createScanPlan,
  parseRoomPlanJson,
} from '#features/room-scan/domain';
import { isUnderlay } from '#features/model/domain';
import * as underlays from '#features/underlays/application';
import { encodeCadChunk, type CadDrawing } from '#features/underlays/domain';
import { expandBounds2, getBoundsCorners } from '#shared/domain/geometry';
import { FIXED_ROOM } from '#test/builders/scans';
import type { CommandFactory, OptionalCommand } from './CommandFactory';
import { createLibrary } from './libraryFactories';

const STEPS_PER_UNIT = 1000;
const PHOTO = { base64Chunks: ['/9j/'], width: 2000, height: 1000 };

/** The two faces of the walls of a room. */
function createCadDrawing(): CadDrawing {
  const bounds = { minX: 0, minY: 0, maxX: 6000, maxY: 4000 };
  const paths = [bounds, expandBounds2(bounds, -200)]
    .map(getBoundsCorners)
    .map(corners => [...corners, corners[0]]);
  const style = {
    layerIndex: 0,
    colour: 'ink',
    dashes: [],
    lineWeight: null,
    isPattern: false,
  } as const;
  const data = encodeCadChunk([{ style, paths, fills: [], texts: [] }], bounds, STEPS_PER_UNIT);
  return {
    format: 'dxf',
    mmPerUnit: 1,
    layers: [{ name: 'Walls', visible: true, colour: 'ink', lineType: 'Continuous' }],
    bounds,
    mainBounds: bounds,
    primitiveCount: paths.length,
    chunks: [{ bounds, data }],
    report: {
      skipped: [],
      externalReferences: [],
      denseHatchCount: 0,
      outlierCount: 0,
      paperSpaceEntityCount: 0,
      isPaperSpace: false,
    },
  };
}

const editUnderlay: CommandFactory = (_entry, sampler) => {
  const { editor, random } = sampler;
  const underlay = random.pickItem(editor.model.listRecords('imports').filter(isUnderlay));
  if (!underlay || random.getBoolean(0.3)) {
    const target = { fileName: sampler.pickText(), levelId: sampler.pickId('levels') };
    const mmPerUnit = random.pickItem([1, 1, 25.4, 1000]);
    return random.getBoolean()
      ? underlays.insertCadUnderlay(createCadDrawing(), { ...target, mmPerUnit })
      : underlays.insertPhotoUnderlay(PHOTO, target);
  }
  return random.pickItem<OptionalCommand>([
    underlay.layers.length > 0 &&
      underlays.setLayerVisibility(underlay.id, [0], random.getBoolean()),
    underlays.setUnderlayAppearance(underlay.id, { opacity: random.getNumber(0, 1) }),
    underlays.setUnderlayVisibility(underlay.id, sampler.pickId('views'), random.getBoolean()),
  ]);
};

const placeRoomScan: CommandFactory = (entry, sampler) => {
  const { random, text } = sampler;
  const plan = createScanPlan(parseRoomPlanJson(JSON.stringify(FIXED_ROOM)));
  const pose = {
    anchor: { x: 0, y: 0 },
    origin: sampler.pickPoint(entry),
    rotation: random.pickItem([0, Math.PI / 2, random.getNumber(0, 6)]),
  };
  return transaction => {
    const options = {
      ...createDefaultScanOptions(transaction.model, sampler.pickId('levels')),
      phaseId: sampler.pickId('phases'),
      excludedIds: plan.items.filter(() => random.getBoolean(0.1)).map(({ id }) => id),
    };
    const library = createLibrary(transaction);
    return placeScan({ plan, options, library }, pose, text)(transaction);
  };
};

export const IMPORT_FACTORIES: Record<string, CommandFactory> = { editUnderlay, placeRoomScan };
