import { createDocument } from '#features/model/domain';
import type {
  Document,
  ElementType,
  Id,
  Project,
  RecordEntry,
  RecordOf,
  TableName,
} from '#features/model/domain';
import { createDefaultSchedule, SCHEDULE_CATEGORIES } from '#features/schedules/domain';
import { convertTemplateLength } from './convertTemplateLength';
import { createAnnotationStyles } from './createAnnotationStyles';
import { createCirculationTypes } from './createCirculationTypes';
import { createComponentRecords, STARTING_COMPONENT_NAMES } from './createComponentRecords';
import { createTemplateMaterials } from './createTemplateMaterials';
import { createTemplateFamilies, createTemplateTypes } from './createTemplateTypes';
import { createTemplateViews } from './createTemplateViews';
import { createViewTemplates } from './createViewTemplates';
import { PROJECT_TEMPLATES, type TemplateId } from './projectTemplates';
import { createStructureRecords } from './structure/createStructureRecords';
import { createTemplateTextures } from './templateAppearances';
import type { TemplateContext } from './TemplateContext';

interface ProjectFields extends Pick<Project, 'id' | 'name' | 'units' | 'createdAt'> {
  readonly templateId: TemplateId;
}

export function createTemplateDocument(
  fields: ProjectFields,
  context: TemplateContext,
  componentNames = STARTING_COMPONENT_NAMES,
): Document {
  const { createId, translate } = context;
  const template = PROJECT_TEMPLATES[fields.templateId];
  const [existingPhase, newPhase] = ['existing', 'new'].map((nameKey, order) => ({
    id: createId(),
    name: translate(`templates:phases.${nameKey}`),
    order,
  }));
  const levels = template.levels.map(({ nameKey, elevation }, order) => ({
    id: createId(),
    name: translate(`templates:levels.${nameKey}`, { number: order + 1 }),
    elevation: convertTemplateLength(template, elevation),
    pinned: false,
    order,
  }));
  const storeys = levels.filter((_, index) => template.levels[index].isStorey);
  const views = createTemplateViews(template, {
    ...context,
    phaseId: newPhase.id,
    units: fields.units,
    levels,
    storeys,
  });
  const materials = createTemplateMaterials(context);
  const families = createTemplateFamilies(context);
  const types = createTemplateTypes(template, { ...context, materials, families });
  const circulation = createCirculationTypes(template, context, materials);
  const structure = createStructureRecords(template, { ...context, materials });
  const components = componentNames.map(name =>
    createComponentRecords(name, template, { ...context, materials }),
  );
  types.push(
    ...circulation.types,
    ...structure.types,
    ...components.flatMap(records => records.types),
  );

  return createDocument([
    ...createEntries('project', [createProjectRecord(fields, types)]),
    ...createEntries('phases', [existingPhase, newPhase]),
    ...createEntries('levels', levels),
    ...createEntries('textures', createTemplateTextures()),
    ...createEntries('materials', Object.values(materials)),
    ...createEntries('families', Object.values(families)),
    ...createEntries('families', circulation.families),
    ...createEntries('families', structure.families),
    ...createEntries(
      'families',
      components.map(({ family }) => family),
    ),
    ...createEntries('elementTypes', types),
    ...createEntries('views', views),
    ...createEntries(
      'schedules',
      SCHEDULE_CATEGORIES.map(category => createDefaultSchedule(createId(), category, translate)),
    ),
    ...createEntries('annotationStyles', createAnnotationStyles(context)),
    ...createEntries('viewTemplates', createViewTemplates(template.drawingScale, context)),
  ]);
}

function createProjectRecord(fields: ProjectFields, types: readonly ElementType[]): Project {
  const template = PROJECT_TEMPLATES[fields.templateId];
  return {
    ...fields,
    northAngle: 0,
    location: template.location,
    riserRange: {
      minimum: convertTemplateLength(template, template.riserRange.minimum),
      maximum: convertTemplateLength(template, template.riserRange.maximum),
    },
    defaultTypeIds: listFirstTypeIds(types),
    modifiedAt: fields.createdAt,
  };
}

function listFirstTypeIds(types: readonly ElementType[]): Id[] {
  return types
    .filter(type => type === types.find(({ category }) => category === type.category))
    .map(type => type.id);
}

function createEntries<Table extends TableName>(
  table: Table,
  records: readonly RecordOf<Table>[],
): RecordEntry[] {
  return records.map(record => ({ table, record }) as RecordEntry);
}
