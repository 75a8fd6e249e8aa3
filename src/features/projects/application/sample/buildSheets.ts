import { listLevels, type Id } from '#features/model/domain';
import { addPlacement, createPlacement, createSheet } from '#features/sheets/application';
import { listViewsOfKind } from '#features/views/domain';
import type { Job } from '#shared/domain/job';
import { compareSequentialNames } from '#shared/domain/naming';
import type { SampleHouse } from './SampleHouse';

/** The position of the view's origin in paper mm, and a scale other than the view's own. */
type PlacementRow = readonly [viewId: Id, x: number, y: number, scale?: number];

interface SampleSheet {
  readonly number: string;
  /** Under `sample:sheets`. */
  readonly nameKey: string;
  readonly rows: readonly PlacementRow[];
}

const RENOVATION_ORIGINS = [
  [125, 290],
  [395, 290],
  [125, 120],
  [395, 120],
] as const;

export function* buildSheets(house: SampleHouse): Job<void> {
  const { editor, groundFloor: storey, translate } = house;
  const translateFields = (...keys: string[]): Record<string, string> =>
    Object.fromEntries(keys.map(key => [key, translate(`sample:sheets.${key}`)]));
  const [year, month, day] = editor.model.getProject().createdAt.split(/[-T]/);
  const titleFields = {
    revision: 'A',
    date: translate('sample:sheets.date', { year, month, day }),
    ...translateFields('creator', 'approver', 'documentType', 'status'),
  };
  storey.runCommand(({ model, putRecord }) =>
    putRecord('project', {
      ...model.getProject(),
      titleFields: translateFields('owner', 'client', 'address'),
    }),
  );
  for (const { number, nameKey, rows } of listSampleSheets(house)) {
    const name = translate(`sample:sheets.${nameKey}`);
    const sheetId = storey.runCommand(
      createSheet({
        number,
        name,
        size: 'A2',
        orientation: 'landscape',
        layout: 'corner',
        titleFields,
      }),
    );
    for (const [viewId, x, y, scale] of rows) {
      const placement = createPlacement(editor.model, viewId);
      storey.runCommand(
        addPlacement(sheetId, { ...placement, origin: { x, y }, scale: scale ?? placement.scale }),
      );
    }
    yield;
  }
}

function listSampleSheets({ editor: { model }, translate }: SampleHouse): SampleSheet[] {
  const findView = (name: string): Id =>
    model.listRecords('views').filter(view => view.name === name)[0].id;
  const findTemplateView = (key: string): Id =>
    findView(translate(`templates:views.${key}`, { level: lowerLevel }));
  const findSchedule = (category: string): Id =>
    model.listRecords('schedules').filter(schedule => schedule.category === category)[0].id;
  const [lowerLevel, upperLevel] = listLevels(model).map(level => level.name);
  const [crossSection, longSection] = listViewsOfKind(model, 'section').sort((a, b) =>
    compareSequentialNames(a.name, b.name),
  );

  const renovationPlans = listViewsOfKind(model, 'plan')
    .filter(view => view.templateId !== null)
    .sort((a, b) => a.name.localeCompare(b.name));

  return [
    { number: 'A-001', nameKey: 'overview', rows: [[findTemplateView('threeD'), 275, 208, 52]] },
    {
      number: 'A-101',
      nameKey: 'plans',
      rows: [
        [findView(lowerLevel), 108, 258],
        [findView(upperLevel), 384, 258],
        [findSchedule('room'), 47, 153],
        [findSchedule('wall'), 225, 153],
      ],
    },
    {
      number: 'A-102',
      nameKey: 'ceilingAndRoof',
      rows: [
        [findTemplateView('ceilingPlan'), 108, 258],
        [findTemplateView('roofPlan'), 384, 258],
        [findSchedule('door'), 47, 153],
        [findSchedule('window'), 225, 153],
      ],
    },
    {
      number: 'A-201',
      nameKey: 'elevations',
      rows: [
        [findTemplateView('south'), 108, 285],
        [findTemplateView('east'), 385, 285],
        [findTemplateView('north'), 198, 120],
        [findTemplateView('west'), 473, 120],
      ],
    },
    {
      number: 'A-301',
      nameKey: 'sections',
      rows: [
        [crossSection.id, 200, 225, 50],
        [longSection.id, 239, 56],
      ],
    },
    {
      number: 'A-401',
      nameKey: 'renovation',
      rows: renovationPlans.map(({ id }, index) => [id, ...RENOVATION_ORIGINS[index]]),
    },
  ];
}
