import { ANNOTATION_DEFINITIONS, DEFAULT_STYLE_GRAPHICS } from '#features/annotations/domain';
import {
  createFillingFamily,
  createFillingType,
  FILLING_BUILDER_NAMES,
} from '#features/elements/domain';
import { createDocument } from '#features/model/domain';
import { createPlanView } from '#features/views/domain';
import { CIRCULATION_TEST_FAMILIES, CIRCULATION_TEST_TYPES } from './library/circulationRecords';
import { STRUCTURE_TEST_FAMILIES, STRUCTURE_TEST_TYPES } from './library/structureRecords';

export function createMaterial(id, fields = {}) {
  return {
    id,
    name: id,
    class: '',
    description: '',
    cutPattern: 'none',
    surfacePattern: 'none',
    colour: '#C8C8C4',
    cutColour: '#E4E4E2',
    opacity: 1,
    textureId: null,
    textureScale: 1,
    textureRotation: 0,
    tint: '#FFFFFF',
    roughness: 1,
    ...fields,
  };
}

/** Each layer is `[materialId, thickness, function]`. */
export function createLayeredType(id, category, layers) {
  return {
    id,
    kind: 'layered',
    category,
    name: id,
    layers: layers.map(([materialId, thickness, layerFunction = 'structure']) => ({
      materialId,
      thickness,
      function: layerFunction,
    })),
  };
}

const FAMILIES = FILLING_BUILDER_NAMES.map(builderName =>
  createFillingFamily({ id: builderName, name: builderName, builderName }),
);

function createTestFillingType(id, familyId, params = {}) {
  return createFillingType({
    id,
    name: id,
    family: FAMILIES.find(family => family.id === familyId),
    params,
    materialIds: { frame: 'paint', leaf: 'timber', glass: 'glass', hardware: 'steel' },
  });
}

const RECORDS = {
  project: [
    {
      id: '00000000-0000-4000-8000-000000000001',
      name: 'Test project',
      units: 'mm',
      templateId: 'metric',
      northAngle: 0,
      location: { lat: 50, lon: 8 },
      riserRange: { minimum: 150, maximum: 190 },
      defaultTypeIds: [],
      createdAt: '2027-01-01T00:00:00.000Z',
      modifiedAt: '2027-01-01T00:00:00.000Z',
    },
  ],
  phases: [{ id: 'phase-new', name: 'New construction', order: 0 }],
  levels: [
    { id: 'level-1', name: 'Level 1', elevation: 0, order: 0, pinned: false },
    { id: 'level-2', name: 'Level 2', elevation: 3000, order: 1, pinned: false },
  ],
  materials: [
    createMaterial('concrete', { cutPattern: 'concrete' }),
    createMaterial('brick', {
      cutPattern: 'brick',
      surfacePattern: 'brickCourses',
      colour: '#B9765A',
      cutColour: '#F6D9CC',
    }),
    createMaterial('wool', { cutPattern: 'insulation', cutColour: '#FEF3C7' }),
    createMaterial('plaster'),
    createMaterial('timber', { cutPattern: 'timber', colour: '#8A6240' }),
    createMaterial('glass', { colour: '#BFD9EA', opacity: 0.35 }),
    createMaterial('paint', { colour: '#F4F4F2' }),
    createMaterial('steel', { cutPattern: 'steel', colour: '#9CA3AF' }),
  ],
  families: [...FAMILIES, ...CIRCULATION_TEST_FAMILIES, ...STRUCTURE_TEST_FAMILIES],
  elementTypes: [
    ...CIRCULATION_TEST_TYPES,
    ...STRUCTURE_TEST_TYPES,
    createLayeredType('wall-100', 'wall', [['concrete', 100]]),
    createLayeredType('wall-200', 'wall', [['concrete', 200]]),
    createLayeredType('wall-300', 'wall', [['concrete', 300]]),
    createLayeredType('wall-cavity', 'wall', [
      ['brick', 100, 'finish'],
      ['wool', 100, 'insulation'],
      ['concrete', 150],
    ]),
    createLayeredType('floor-200', 'floor', [['concrete', 200]]),
    createLayeredType('roof-200', 'roof', [['concrete', 200]]),
    createLayeredType('ceiling-20', 'ceiling', [['plaster', 20, 'finish']]),
    createTestFillingType('door-900', 'singleDoor'),
    createTestFillingType('door-double', 'doubleDoor', { width: 1600 }),
    createTestFillingType('door-double-glazed', 'doubleGlazedDoor', { width: 1600 }),
    createTestFillingType('door-glazed', 'glazedDoor'),
    createTestFillingType('window-1200', 'casementWindow'),
    createTestFillingType('window-double', 'doubleCasementWindow', { width: 2000 }),
    createTestFillingType('window-fixed', 'fixedWindow'),
  ],
  annotationStyles: Object.keys(ANNOTATION_DEFINITIONS).map((kind, order) => ({
    ...DEFAULT_STYLE_GRAPHICS,
    id: `style-${kind}`,
    name: kind,
    kind,
    order,
  })),
  views: [1, 2].map(number =>
    createPlanView({
      id: `plan-${number}`,
      kind: 'plan',
      name: `Level ${number}`,
      levelId: `level-${number}`,
      phaseId: 'phase-new',
    }),
  ),
};

/** A document without elements whose ids are readable. `additionalRecords` has an array per table. */
export function createTestDocument(additionalRecords = {}) {
  return createDocument(
    [...Object.entries(RECORDS), ...Object.entries(additionalRecords)].flatMap(([table, records]) =>
      records.map(record => ({ table, record })),
    ),
  );
}
