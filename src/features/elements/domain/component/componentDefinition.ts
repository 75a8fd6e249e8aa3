import type { Component, NumberParameter, Reference } from '#features/model/domain';
import { getCurveMidpoint, getLoopCurves, isReflection } from '#shared/domain/geometry';
import type { ElementDefinition } from '../ElementDefinition';
import { validateLengthRange } from '../family';
import {
  COMMENTS_PARAMETER,
  createBooleanFieldParameter,
  createLengthFieldParameter,
  FOLLOW_WALLS_PARAMETER,
  LEVEL_PARAMETER,
  PINNED_PARAMETER,
} from '../parameters';
import {
  ROTATION_HANDLE_DISTANCE_MM,
  ROTATION_PARAMETER,
  transformPlacement,
} from '../placement/pointPlacement';
import { placeInstance } from '../prototypes';
import {
  getComponentBounds,
  getComponentFootprint,
  getComponentInstance,
  getComponentPoint,
  getComponentSilhouette,
} from './componentGeometry';
import {
  applyComponentType,
  followTypeValues,
  isCeilingMounted,
  isCentred,
  resizeComponent,
} from './componentSizes';
import { getComponentHandles } from './getComponentHandles';
import { COMPONENT_SIZE_RANGE_MM, getComponentBuilder, SIZE_NAMES } from './readComponentType';
import { buildComponentSymbol } from './symbol/buildComponentSymbol';
import { getPlanAppearance } from './symbol/getPlanAppearance';

const SIZE_PARAMETERS = SIZE_NAMES.map((name): NumberParameter<Component> => ({
  ...createLengthFieldParameter(name, 'dimensions'),
  setValue: (draft, value, model) => resizeComponent(draft, name, value, model),
}));

function getComponentReferences(component: Component): Reference[] {
  const sides = getLoopCurves(getComponentFootprint(component));
  return [
    ...sides.map((curve, index): Reference => ({ feature: `side:${index}`, kind: 'edge', curve })),
    ...[0, 1].map((index): Reference => ({
      feature: `centreLine:${index}`,
      kind: 'axis',
      curve: { start: getCurveMidpoint(sides[index]), end: getCurveMidpoint(sides[index + 2]) },
    })),
  ];
}

export const componentDefinition: ElementDefinition<Component> = {
  labelKey: 'elements:categories.component',
  parameters: [
    LEVEL_PARAMETER,
    createLengthFieldParameter('heightOffset', 'constraints'),
    ROTATION_PARAMETER,
    { ...createBooleanFieldParameter('isMirrored'), isToolOption: true },
    FOLLOW_WALLS_PARAMETER,
    PINNED_PARAMETER,
    ...SIZE_PARAMETERS,
    COMMENTS_PARAMETER,
  ],
  validate: (component, model) => {
    // Refuses a family that this version cannot build.
    getComponentBuilder(model, component.typeId);
    SIZE_NAMES.forEach(name => validateLengthRange(name, component[name], COMPONENT_SIZE_RANGE_MM));
  },
  applyType: applyComponentType,
  updateFromDependencies: followTypeValues,
  getBounds: getComponentBounds,
  getHandles: getComponentHandles,
  getReferences: (component, model) =>
    getComponentReferences(component).filter(
      ({ kind }) => kind === 'axis' || !isCentred(component, model),
    ),
  buildSolids: (component, { model }) => placeInstance(getComponentInstance(component, model)),
  findInstance: getComponentInstance,
  buildPlanSymbol: buildComponentSymbol,
  isSymbolBelowCut: (component, context) => getPlanAppearance(component, context) === 'opaque',
  buildPlanSolids: (component, context) =>
    getPlanAppearance(component, context) === 'solids' ? undefined : [],
  getPlanRegions: getComponentSilhouette,
  // These are the points that a new size leaves where they are.
  getPinnedPoints: (component, records) => {
    const y = isCentred(component, records) ? 0 : component.depth / 2;
    const { minZ, maxZ } = getComponentBounds(component, records);
    return [
      {
        ...getComponentPoint(component, 0, y),
        z: isCeilingMounted(component, records) ? maxZ : minZ,
      },
      getComponentPoint(component, ROTATION_HANDLE_DISTANCE_MM, y),
    ];
  },
  transform: (draft, { plan, offsetZ }) => {
    transformPlacement(draft, plan);
    draft.heightOffset += offsetZ;
    if (isReflection(plan)) {
      // The reflected x axis has the back on its other side.
      draft.rotation = (draft.rotation + 180) % 360;
      draft.isMirrored = !draft.isMirrored;
    }
  },
};
