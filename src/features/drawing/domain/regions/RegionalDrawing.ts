import isEqual from 'fast-deep-equal';
import type { ModelChange, ModelReader, SunSettings } from '#features/model/domain';
import { calculateModelBounds, calculateSunDirection } from '#features/views/domain';
import type { DisplayGroup } from '#shared/domain/display-list';
import { hasBoundsOverlap2, WORLD_FRAME, type Bounds2 } from '#shared/domain/geometry';
import { scaleProgress, type Job } from '#shared/domain/job';
import type { DrawnElements } from '../picking/DrawnElements';
import { isSunlit, type ViewSetup } from '../ViewSetup';
import { drawRegion, type DrawnRegion, type Sunlight } from './drawRegion';
import { createSunRays } from './listRegionElementIds';

/**
 * The drawing of a view with too many elements to keep their solids. Only one region has solids at
 * a time, and an edit redraws each region that has read something that it changes.
 */
export class RegionalDrawing {
  private readonly regions = new Map<Bounds2, DrawnRegion>();
  private readonly currentAreas = new Set<Bounds2>();
  private sunlight?: Sunlight;

  /** `areas` come from `divideView`. */
  constructor(
    private readonly model: ModelReader,
    private readonly setup: ViewSetup,
    private readonly areas: readonly Bounds2[],
  ) {}

  /** Includes the light of `sun` in a realistic view. The job must be abandoned at a commit. */
  *drawGroups(sun: SunSettings): Job<DisplayGroup[]> {
    if (isSunlit(this.setup)) {
      this.updateSunlight(sun);
    }
    const staleAreas = this.areas.filter(area => !this.currentAreas.has(area));
    for (const [index, area] of staleAreas.entries()) {
      const progress = index / staleAreas.length;
      const job = drawRegion(this.model, this.setup, area, this.sunlight);
      this.regions.set(area, yield* scaleProgress(job, progress, progress));
      this.currentAreas.add(area);
    }
    return Array.from(this.regions.values()).flatMap(region => region.groups);
  }

  markStaleRegions(change: ModelChange): void {
    this.regions.forEach(({ reads }, area) => {
      if (change.hasAffectedReads(reads)) {
        this.currentAreas.delete(area);
      }
    });
  }

  /** Returns the elements of the regions at `bounds`, as they were last drawn. */
  listDrawnElements(bounds: Bounds2): DrawnElements[] {
    return this.areas
      .filter(area => hasBoundsOverlap2(area, bounds))
      .flatMap(area => this.regions.get(area) ?? []);
  }

  private updateSunlight(sun: SunSettings): void {
    const direction = calculateSunDirection(sun, this.model.getProject());
    const sunlight = {
      sun,
      rays: createSunRays(direction, calculateModelBounds(this.model, WORLD_FRAME)),
    };
    if (!isEqual(sunlight, this.sunlight)) {
      this.sunlight = sunlight;
      this.currentAreas.clear();
    }
  }
}
