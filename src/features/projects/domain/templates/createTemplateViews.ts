import type { Camera, Id, Level, PlanView, View } from '#features/model/domain';
import {
  createCameraView,
  createGroundLine,
  createPlanView,
  createSectionView,
  getDefaultViewRange,
} from '#features/views/domain';
import type { LengthUnit } from '#shared/domain/units';
import type { ProjectTemplate } from './ProjectTemplate';
import type { TemplateContext } from './TemplateContext';

/** Counterclockwise around the area where drawing starts, so that each elevation looks inwards. */
const ELEVATION_CORNERS = [
  { x: -4000, y: -4000 },
  { x: 16000, y: -4000 },
  { x: 16000, y: 14000 },
  { x: -4000, y: 14000 },
];
const ELEVATION_NAME_KEYS = ['south', 'east', 'north', 'west'];

/** Roof and site plans are cut above the building. */
const OVERHEAD_CUT_HEIGHT_MM = 300_000;
const OVERHEAD_BOTTOM_ELEVATION_MM = -3000;

export const SOUTH_EAST_CAMERA: Camera = {
  eye: { x: 22000, y: -19000, z: 17500 },
  target: { x: 6000, y: 5000, z: 1500 },
  fov: 35,
  projection: 'axonometric',
};

interface ViewFactoryContext extends TemplateContext {
  readonly phaseId: Id;
  readonly units: LengthUnit;
  /** Both are sorted from the lowest to the highest. */
  readonly levels: readonly Level[];
  readonly storeys: readonly Level[];
}

export function createTemplateViews(
  template: ProjectTemplate,
  context: ViewFactoryContext,
): View[] {
  const { translate, phaseId, units, levels, storeys } = context;

  function createCommonFields(name: string): Pick<View, 'id' | 'name' | 'phaseId' | 'scale'> {
    return { id: context.createId(), name, phaseId, scale: template.drawingScale };
  }

  const plans = storeys.map(level =>
    createPlanView({
      ...createCommonFields(level.name),
      kind: 'plan',
      levelId: level.id,
      viewRange: getDefaultViewRange('plan', units),
    }),
  );
  const ceilingPlans = storeys.map(level =>
    createPlanView({
      ...createCommonFields(translate('templates:views.ceilingPlan', { level: level.name })),
      kind: 'ceilingPlan',
      levelId: level.id,
      viewRange: getDefaultViewRange('ceilingPlan', units),
    }),
  );
  const roofPlan = createPlanView({
    ...createCommonFields(translate('templates:views.roofPlan')),
    ...createOverheadFields(levels[levels.length - 1]),
  });
  const sitePlan = createPlanView({
    ...createCommonFields(translate('templates:views.sitePlan')),
    ...createOverheadFields(storeys[0]),
    scale: template.sitePlanScale,
    detailLevel: 'coarse',
  });
  const elevations = ELEVATION_NAME_KEYS.map((nameKey, index) => {
    const start = ELEVATION_CORNERS[index];
    const end = ELEVATION_CORNERS[(index + 1) % ELEVATION_CORNERS.length];
    return createSectionView({
      ...createCommonFields(translate(`templates:views.${nameKey}`)),
      kind: 'elevation',
      sectionLine: [start, end],
      groundLine: createGroundLine([start, end]),
    });
  });
  const threeDView = createCameraView({
    ...createCommonFields(translate('templates:views.threeD')),
    kind: 'threeD',
    camera: SOUTH_EAST_CAMERA,
  });
  return [...plans, ...ceilingPlans, roofPlan, sitePlan, ...elevations, threeDView];
}

function createOverheadFields(
  level: Level,
): Pick<PlanView, 'kind' | 'levelId' | 'viewRange' | 'hiddenCategories'> {
  return {
    kind: 'plan',
    levelId: level.id,
    viewRange: {
      top: OVERHEAD_CUT_HEIGHT_MM,
      cut: OVERHEAD_CUT_HEIGHT_MM,
      bottom: OVERHEAD_BOTTOM_ELEVATION_MM - level.elevation,
    },
    hiddenCategories: ['room', 'roomSeparator'],
  };
}
