import type { CameraView, PlanView, SectionView, View } from '#features/model/domain';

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

const DEFAULT_VIEW_RANGES: Record<PlanView['kind'], PlanView['viewRange']> = {
  plan: { top: 2300, cut: 1200, bottom: -300 },
  // Any higher, and the window sills of the next storey would show beside the walls.
  ceilingPlan: { top: 3600, cut: 2300, bottom: 0 },
};

export function createPlanView(fields: ViewFields<PlanView, 'kind' | 'levelId'>): PlanView {
  return {
    ...DEFAULT_GRAPHICS,
    viewRange: DEFAULT_VIEW_RANGES[fields.kind],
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
