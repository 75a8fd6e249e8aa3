import type { CameraView, PlanView, SectionView, View } from '#features/model/domain';
import type { LengthUnit } from '#shared/domain/units';

type ViewFields<Target extends View, RequiredKey extends keyof Target> = Partial<Target> &
  Pick<Target, 'id' | 'name' | 'phaseId' | RequiredKey>;

const DEFAULT_GRAPHICS = {
  style: 'hidden',
  scale: 100,
  detailLevel: 'fine',
  phaseFilter: 'all',
  hiddenCategories: [],
  filterIds: [],
  templateId: null,
  designOptionIds: [],
  hiddenElementIds: [],
  cropBox: null,
  sun: { date: '2026-06-21', minuteOfDay: 14 * 60 + 30, utcOffsetMinutes: null, hasShadows: true },
} satisfies Partial<View>;

const METRIC_VIEW_RANGES: Record<PlanView['kind'], PlanView['viewRange']> = {
  plan: { top: 2300, cut: 1200, bottom: -300 },
  // Any higher, and the window sills of the next storey would show beside the walls.
  ceilingPlan: { top: 3600, cut: 2300, bottom: 0 },
};

/** 7'-6", 4' and -1' for a plan; 12' and 7'-6" for a ceiling plan. */
const IMPERIAL_VIEW_RANGES: typeof METRIC_VIEW_RANGES = {
  plan: { top: 2286, cut: 1219.2, bottom: -304.8 },
  ceilingPlan: { top: 3657.6, cut: 2286, bottom: 0 },
};

export function getDefaultViewRange(
  kind: PlanView['kind'],
  units: LengthUnit,
): PlanView['viewRange'] {
  return (units === 'ft-in' ? IMPERIAL_VIEW_RANGES : METRIC_VIEW_RANGES)[kind];
}

export function createPlanView(fields: ViewFields<PlanView, 'kind' | 'levelId'>): PlanView {
  return {
    ...DEFAULT_GRAPHICS,
    viewRange: METRIC_VIEW_RANGES[fields.kind],
    underlayLevelId: null,
    ...fields,
  };
}

export function createSectionView(
  fields: ViewFields<SectionView, 'kind' | 'sectionLine'>,
): SectionView {
  return { ...DEFAULT_GRAPHICS, farClip: null, groundLine: [], ...fields };
}

export function createCameraView(fields: ViewFields<CameraView, 'kind' | 'camera'>): CameraView {
  return {
    ...DEFAULT_GRAPHICS,
    style: 'shaded',
    aspectRatio: 3 / 2,
    isFramingAutomatic: fields.kind === 'threeD',
    sectionBox: null,
    shouldShowLevels: false,
    ...fields,
  };
}
