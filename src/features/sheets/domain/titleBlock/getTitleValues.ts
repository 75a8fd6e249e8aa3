import type { Project, RecordReader, Sheet } from '#features/model/domain';
import { formatScale, isDrawingView, listSheets } from '#features/views/domain';
import type { Translate } from '#shared/domain/display-list';

export type TitleField =
  | keyof Sheet['titleFields']
  | keyof NonNullable<Project['titleFields']>
  | 'project'
  | 'number'
  | 'title'
  | 'scale'
  | 'size'
  | 'sheet';

export type TitleValues = Partial<Record<TitleField, string>>;

export function getTitleValues(
  records: RecordReader,
  sheet: Sheet,
  translate: Translate,
): TitleValues {
  const project = records.getProject();
  const sheetIds = listSheets(records).map(({ id }) => id);
  return {
    ...project.titleFields,
    ...sheet.titleFields,
    project: project.name,
    number: sheet.number,
    title: sheet.name,
    scale: formatSheetScale(records, sheet, translate),
    size: sheet.size,
    sheet: `${sheetIds.indexOf(sheet.id) + 1} / ${sheetIds.length}`,
  };
}

function formatSheetScale(records: RecordReader, sheet: Sheet, translate: Translate): string {
  const scales = sheet.placements.flatMap(({ viewId, scale }) => {
    const view = records.findRecord('views', viewId);
    return view && isDrawingView(view) ? scale : [];
  });
  if (scales.length === 0) {
    return '–';
  }
  return new Set(scales).size === 1
    ? formatScale(scales[0], records.getProject().units)
    : translate('sheets:scaleAsShown');
}
