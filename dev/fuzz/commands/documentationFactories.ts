import { duplicateStyle, updateStyle } from '#features/annotations/application';
import { sheetSchema, titleBlockSchema } from '#features/model/domain';
import * as schedules from '#features/schedules/application';
import {
  buildScheduleTable,
  listScheduleFields,
  SCHEDULE_CATEGORIES,
} from '#features/schedules/domain';
import * as sheets from '#features/sheets/application';
import { completeJob } from '#shared/domain/job';
import type { CommandFactory, OptionalCommand } from './CommandFactory';

const editSchedule: CommandFactory = (_entry, sampler) => {
  const { editor, random, text } = sampler;
  const schedule = sampler.pickRecord('schedules');
  if (!schedule || random.getBoolean(0.1)) {
    return schedules.createSchedule(random.pickItem(SCHEDULE_CATEGORIES), text.translate);
  }
  if (random.getBoolean(0.1)) {
    return schedules.duplicateSchedule(schedule.id);
  }
  const fields = listScheduleFields(editor.model, schedule.category, text);
  const rule = sampler.pickRule(fields);
  return schedules.updateSchedule(
    schedule.id,
    random.pickItem([
      { columns: fields.filter(() => random.getBoolean()).map(({ key }) => key) },
      { sort: { param: random.pickItem(fields).key, isDescending: random.getBoolean() } },
      { filter: rule ? [rule] : [] },
      { hasTotals: random.getBoolean() },
      { phaseId: sampler.pickId('phases') },
      { designOptionIds: sampler.pickOptionalIds('designOptions') },
    ]),
  );
};

const editScheduleCell: CommandFactory = (_entry, sampler) => {
  const { editor, random, text } = sampler;
  const schedule = sampler.pickRecord('schedules');
  const table = schedule && completeJob(buildScheduleTable(editor.model, schedule, text));
  const row = random.pickItem(table?.rows ?? []);
  if (!row) {
    return undefined;
  }
  const key = random.pickItem(Object.keys(row.cells));
  const parameter = row.cells[key]?.parameter;
  const element = editor.model.getRecord('elements', row.elementId);
  return parameter && schedules.setCellValue(row, key, sampler.pickValue(parameter, element));
};

const editSheet: CommandFactory = (_entry, sampler) => {
  const { random } = sampler;
  const sheet = sampler.pickRecord('sheets');
  const format = {
    size: random.pickItem(sheetSchema.shape.size.options),
    orientation: random.pickItem(sheetSchema.shape.orientation.options),
    layout: random.pickItem(titleBlockSchema.shape.layout.options),
  };
  const names = { number: sampler.pickText(), name: sampler.pickText() };
  return random.pickItem<OptionalCommand>([
    sheets.createSheet({ ...format, ...names, titleFields: { status: sampler.pickText() } }),
    sheet && sheets.duplicateSheet(sheet.id),
    sheet && sheets.setSheetFormat(sheet.id, format),
  ]);
};

const editPlacement: CommandFactory = (_entry, sampler) => {
  const { editor, random, text } = sampler;
  const sheet = sampler.pickRecord('sheets');
  if (!sheet) {
    return undefined;
  }
  const placement = random.pickItem(sheet.placements);
  if (!placement || random.getBoolean(0.4)) {
    const content = sampler.pickRecord(random.getBoolean(0.7) ? 'views' : 'schedules');
    return (
      content && sheets.addPlacement(sheet.id, sheets.createPlacement(editor.model, content.id))
    );
  }
  if (random.getBoolean(0.3)) {
    const drawer = new sheets.SheetDrawer(editor, text, { style: 'hidden' });
    const layout = completeJob(drawer.layOutPlacement(sheet, placement));
    return sheets.setPlacementScale(sheet.id, layout, sampler.pickScale());
  }
  return random.getBoolean()
    ? sheets.updatePlacement(sheet.id, placement.viewId, { origin: sampler.pickOffset() })
    : sheets.removePlacement(sheet.id, placement.viewId);
};

const editAnnotationStyle: CommandFactory = (_entry, sampler) => {
  const styleId = sampler.pickId('annotationStyles');
  return sampler.random.pickItem<OptionalCommand>([
    duplicateStyle(styleId),
    updateStyle(styleId, { name: sampler.pickText() }),
    updateStyle(styleId, { textSize: sampler.pickNumber() }),
    updateStyle(styleId, { lineWidth: sampler.pickNumber() }),
  ]);
};

export const DOCUMENTATION_FACTORIES: Record<string, CommandFactory> = {
  editSchedule,
  editScheduleCell,
  editSheet,
  editPlacement,
  editAnnotationStyle,
};
