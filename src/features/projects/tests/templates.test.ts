import {
  findDefaultType,
  getTotalThickness,
  listElementTypes,
  listLevels,
  loadProjectFile,
} from '#features/model/domain';
import {
  createTemplateDocument,
  RECORD_DEFINITIONS,
  TEMPLATE_IDS,
} from '#features/projects/domain';
import { getViewFrame } from '#features/views/domain';
import { convertToLocalPoint } from '#shared/domain/geometry';
import { completeJob } from '#shared/domain/job';
import { createI18n, LANGUAGES } from '#shared/i18n';
import { createSequentialId } from '#test/builders/createTestEditor';
import { CURRENT_TIME, serializeDocument } from '#test/builders/projects';

const PROJECT_FIELDS = {
  id: '00000000-0000-4000-8000-000000000002',
  name: 'House',
  units: 'mm',
  createdAt: CURRENT_TIME,
};

/** Goes through a file, so that every record is validated. */
function loadTemplate(templateId, translate = createI18n('en').t) {
  const document = createTemplateDocument(
    { ...PROJECT_FIELDS, templateId },
    { createId: createSequentialId, translate },
  );
  return completeJob(loadProjectFile(serializeDocument(document), RECORD_DEFINITIONS)).model;
}

describe.each(TEMPLATE_IDS)('the %s template', templateId => {
  it('has a translation for every name', () => {
    const i18n = createI18n('en');
    const translate = jest.fn(i18n.t);

    loadTemplate(templateId, translate);

    expect(translate.mock.calls.filter(([key]) => !i18n.exists(key))).toEqual([]);
  });

  it.each(LANGUAGES)('has unique view, type and material names in %s', language => {
    const model = loadTemplate(templateId, createI18n(language).t);

    const names = ['views', 'elementTypes', 'materials'].flatMap(table =>
      model.listRecords(table).map(({ name }) => name),
    );

    expect([...new Set(names)]).toEqual(names);
  });

  it('has four elevations that face the drawing area', () => {
    const model = loadTemplate(templateId);
    const elevations = model.listRecords('views').filter(view => view.kind === 'elevation');

    const depthSigns = elevations.map(view =>
      Math.sign(convertToLocalPoint(getViewFrame(view, model), { x: 6000, y: 5000, z: 0 }).z),
    );

    expect(depthSigns).toEqual([-1, -1, -1, -1]);
  });
});

describe('the content of a template', () => {
  it.each([
    ['metric', { 'Level 1': 0, 'Level 2': 3000 }],
    ['imperial', { 'Level 1': 0, 'Level 2': 10 * 304.8, Roof: 20 * 304.8 }],
    ['residential', { Foundation: -900, 'Ground floor': 0, 'First floor': 2800, Roof: 5600 }],
  ])('includes the levels of %s', (templateId, expectedElevations) => {
    const levels = listLevels(loadTemplate(templateId));

    expect(levels.map(level => [level.name, level.elevation])).toEqual(
      Object.entries(expectedElevations),
    );
  });

  it.each([100, 200, 300])('includes the metric wall type Generic %d', thickness => {
    const type = listElementTypes(loadTemplate('metric'), 'wall').find(
      ({ name }) => name === `Generic ${thickness}`,
    );

    expect(type.layers).toMatchObject([{ thickness }]);
  });

  it.each([
    ['wall', { name: 'Brick cavity wall' }],
    ['door', { params: { width: 900, height: 2100 } }],
    ['window', { params: { width: 1200, height: 1200 } }],
  ])('sets the default metric %s type', (category, expectedType) => {
    expect(findDefaultType(loadTemplate('metric'), category)).toMatchObject(expectedType);
  });

  it('converts inches to millimetres', () => {
    const type = listElementTypes(loadTemplate('imperial'), 'wall').find(
      ({ name }) => name === 'Generic 8"',
    );

    expect(getTotalThickness(type)).toBe(203.2);
  });

  it('cuts the plans of a project in feet and inches at 4 ft', () => {
    const { views } = createTemplateDocument(
      { ...PROJECT_FIELDS, templateId: 'imperial', units: 'ft-in' },
      { createId: createSequentialId, translate: createI18n('en').t },
    );
    const plan = Array.from(views.values()).find(({ name }) => name === 'Level 1');

    expect(plan.viewRange.cut).toBeCloseTo(4 * 304.8);
  });

  it('is named in the language of its creation', () => {
    expect(listLevels(loadTemplate('residential', createI18n('de').t))[1].name).toBe('Erdgeschoss');
  });
});
