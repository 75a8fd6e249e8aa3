import {
  appendGrid,
  copyGrid,
  copyLevel,
  createLevel,
  setGridSpacing,
  setStoreyHeight,
} from '#features/datums/application';
import * as modify from '#features/editor/application';
import {
  createBeamsAtGrids,
  createFooting,
  createRebar,
  toggleTopAttachment,
} from '#features/elements/application';
import { createBeamDraft } from '#features/elements/domain';
import { findDefinition, getPhaseStatus, listPhases } from '#features/model/domain';
import type { Command, ModelTransform, RecordEntry } from '#features/model/domain';
import { getViewFrame } from '#features/views/domain';
import * as geometry from '#shared/domain/geometry';
import { translate } from '../../samples/createMetricEditor';
import type { ModelSampler } from '../ModelSampler';
import type { CommandFactory, OptionalCommand } from './CommandFactory';

function pickTransform(entry: RecordEntry, sampler: ModelSampler): ModelTransform {
  const { random } = sampler;
  const centre = sampler.pickPoint(entry);
  const angle = random.pickItem([Math.PI / 2, Math.PI, 0.01, random.getNumber(0, 6)]);
  const plan = random.pickItem([
    geometry.createTranslation(sampler.pickOffset()),
    geometry.createRotation(centre, angle),
    geometry.createReflection(centre, geometry.add2(centre, geometry.createUnitVector(angle))),
    geometry.createScaling(centre, random.pickItem([0.01, 0.5, 1.1, 3])),
  ]);
  return { plan, offsetZ: random.pickItem([0, 0, 0, -400, 3000]) };
}

function pickCurve(entry: RecordEntry, sampler: ModelSampler): modify.CurvePick {
  return { id: entry.record.id, point: sampler.pickPoint(entry) };
}

function pickLine(sampler: ModelSampler): geometry.Curve {
  const start = sampler.pickPoint();
  const direction = geometry.createUnitVector((sampler.random.getInteger(0, 7) * Math.PI) / 4);
  return { start, end: geometry.addScaled2(start, direction, 1000) };
}

const setParameter: CommandFactory = (entry, sampler) => {
  const { model, definitions } = sampler.editor;
  const parameter = sampler.random.pickItem(
    (findDefinition(definitions, entry)?.parameters ?? []).filter(
      ({ setValue, isAvailable }) => setValue && (isAvailable?.(entry.record, model) ?? true),
    ),
  );
  return (
    parameter &&
    modify.setParameter(
      [entry.record.id],
      parameter.key,
      sampler.pickValue(parameter, entry.record),
    )
  );
};

const moveHandle: CommandFactory = (entry, sampler) => {
  const { model, definitions } = sampler.editor;
  const viewFrame = getViewFrame(model.getRecord('views', sampler.pickId('views')), model);
  const handles = findDefinition(definitions, entry)?.getHandles?.(entry.record, model, viewFrame);
  const handle = sampler.random.pickItem(handles ?? []);
  const offset = { ...sampler.pickOffset(), z: sampler.pickOffset().x };
  return (
    handle &&
    modify.moveHandle({
      id: entry.record.id,
      handleKey: handle.key,
      position: geometry.add3(handle.position, offset),
      viewFrame,
    })
  );
};

export const MODELLING_FACTORIES: Record<string, CommandFactory> = {
  setParameter,
  moveHandle,
  transform: (entry, sampler) =>
    modify.transformRecords([entry.record.id], pickTransform(entry, sampler)),
  copy: (entry, sampler) => modify.copyRecords([entry.record.id], pickTransform(entry, sampler)),
  paste: ({ record }, sampler) =>
    modify.pasteClipboard({
      clipboard: modify.copyToClipboard(sampler.editor, [record.id]),
      levelId: sampler.pickId('levels'),
      offset: sampler.pickOffset(),
    }),
  copyToLevels: ({ record }, sampler) =>
    modify.copyToLevels([record.id], [sampler.pickId('levels')]),
  createArray: ({ record: { id } }, sampler) =>
    sampler.random.pickItem([
      modify.createLinearArray({ ids: [id], count: 3, step: { ...sampler.pickOffset(), z: 0 } }),
      modify.createRadialArray({ ids: [id], count: 3, centre: sampler.pickPoint(), stepAngle: 1 }),
    ]),
  editCurve: (entry, sampler) =>
    sampler.random.pickItem<Command<unknown>>([
      modify.splitRecord(pickCurve(entry, sampler)),
      modify.trimToCorner(pickCurve(entry, sampler), pickCurve(sampler.pickEntry(), sampler)),
      modify.trimToBoundary(pickCurve(entry, sampler), pickLine(sampler)),
      modify.offsetRecord({
        ...pickCurve(entry, sampler),
        distance: sampler.pickNumber(),
        isCopy: sampler.random.getBoolean(),
      }),
    ]),
  align: ({ record: { id } }, sampler) =>
    modify.alignRecord({ id, source: pickLine(sampler), target: pickLine(sampler) }),
  delete: ({ table, record }) => table !== 'project' && modify.deleteRecords([record.id]),
  pin: ({ record }, { random }) => modify.setPinned([record.id], random.getBoolean(0.3)),
  editStructure: ({ table, record }, { random }) =>
    table === 'elements' &&
    random.pickItem<Command<unknown> | false>([
      record.category === 'wall' && toggleTopAttachment(record.id),
      ['wall', 'column'].includes(record.category) && createFooting({ hostId: record.id }),
      createRebar({ hostId: record.id }),
    ]),
  replaceExisting: () => transaction => {
    const { model, previous } = transaction;
    const phaseId = listPhases(model).slice(-1)[0].id;
    const elementIds = model
      .searchElements(geometry.INFINITE_BOUNDS, ['roof', 'floor', 'ceiling'])
      .filter(element => getPhaseStatus(model, element, phaseId) === 'existing')
      .map(({ id }) => id);
    modify.setParameter(elementIds, 'overhang', 100)(transaction);
    const recordChanges = elementIds.map(id => ({
      table: 'elements' as const,
      id,
      before: previous.getRecord('elements', id),
    }));
    return modify.replaceExistingElements({ phaseId, elementIds, recordChanges })(transaction);
  },
  editDatums: (_entry, sampler) => {
    const grid = sampler.pickRecord('grids');
    const levelId = sampler.pickId('levels');
    const level = { elevation: sampler.pickNumber(), translate };
    return sampler.random.pickItem<OptionalCommand>([
      createLevel(level),
      copyLevel({ ...level, levelId, shouldCopyElements: true }),
      copyLevel({ levelId, shouldCopyElements: true, translate }),
      setStoreyHeight({ levelId, height: sampler.pickNumber() }),
      appendGrid({ isVertical: sampler.random.getBoolean() }),
      grid && copyGrid(grid.id),
      grid && setGridSpacing({ gridId: grid.id, spacing: sampler.pickNumber() }),
      grid &&
        (transaction =>
          createBeamsAtGrids(createBeamDraft(transaction.model, levelId), [grid.id])(transaction)),
    ]);
  },
};
