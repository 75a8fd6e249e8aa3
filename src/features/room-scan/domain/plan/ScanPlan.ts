import type { ScanConfidence } from '#shared/application/ports';
import {
  calculateBounds2,
  createBandRegion,
  tessellateCurve,
  transformCurve,
  transformPoint,
} from '#shared/domain/geometry';
import type { Bounds2, Curve, Point2, Ring, Transform2 } from '#shared/domain/geometry';

interface ItemBase {
  readonly id: string;
  readonly confidence: ScanConfidence;
  readonly storey: number;
}

/** In mm above the floor. */
export interface HeightRange {
  readonly bottom: number;
  readonly top: number;
}

/** One face of a wall, or an opening in it. The scanned room is to the right of `curve`. */
export interface PlanSurface extends ItemBase, HeightRange {
  readonly type: 'wall' | 'door' | 'window' | 'opening';
  readonly curve: Curve;
  readonly parentId?: string;
}

export interface PlanOpening extends PlanSurface {
  readonly type: 'door' | 'window' | 'opening';
}

/** `curve` spans the width through the centre, and has the front to its right. */
export interface PlanFurniture extends ItemBase, HeightRange {
  readonly type: 'furniture';
  readonly subtype?: string;
  readonly curve: Curve;
  readonly depth: number;
}

export interface PlanFloor extends ItemBase {
  readonly type: 'floor';
  /** Counterclockwise. */
  readonly outline: Ring;
}

export type PlanItem = PlanSurface | PlanFurniture | PlanFloor;

export interface PlanSection {
  readonly label: string;
  readonly point: Point2;
  readonly storey: number;
}

/** A scan seen from above, in mm. */
export interface ScanPlan {
  readonly items: readonly PlanItem[];
  readonly sections: readonly PlanSection[];
}

export function listFaces({ items }: ScanPlan): PlanSurface[] {
  return items.filter((item): item is PlanSurface => item.type === 'wall');
}

/** Doors come first, then windows, then plain openings. */
export function listOpenings({ items }: ScanPlan): PlanOpening[] {
  return ['door', 'window', 'opening'].flatMap(type =>
    items.filter((item): item is PlanOpening => item.type === type),
  );
}

export function listFloors({ items }: ScanPlan): PlanFloor[] {
  return items.filter(item => item.type === 'floor');
}

export function listFurniture({ items }: ScanPlan): PlanFurniture[] {
  return items.filter(item => item.type === 'furniture');
}

/** Returns the outline of a floor or a piece of furniture, or the polyline of a surface. */
export function listItemPoints(item: PlanItem): readonly Point2[] {
  switch (item.type) {
    case 'floor':
      return item.outline;
    case 'furniture':
      return createBandRegion(item.curve, item.depth / 2, -item.depth / 2)[0];
    default:
      return tessellateCurve(item.curve);
  }
}

export function getPlanBounds({ items }: ScanPlan): Bounds2 {
  return calculateBounds2(items.flatMap(listItemPoints));
}

export function excludeItems(plan: ScanPlan, excludedIds: readonly string[]): ScanPlan {
  return { ...plan, items: plan.items.filter(({ id }) => !excludedIds.includes(id)) };
}

/** `transform` must be a rotation, a translation or both. */
export function transformPlan({ items, sections }: ScanPlan, transform: Transform2): ScanPlan {
  const movePoint = (point: Point2): Point2 => transformPoint(transform, point);
  return {
    items: items.map(item =>
      item.type === 'floor'
        ? { ...item, outline: item.outline.map(movePoint) }
        : { ...item, curve: transformCurve(transform, item.curve) },
    ),
    sections: sections.map(section => ({ ...section, point: movePoint(section.point) })),
  };
}

/** Returns one plan for each storey, from the lowest. */
export function splitIntoStoreys({ items, sections }: ScanPlan): ScanPlan[] {
  return Array.from(new Set(items.map(item => item.storey)))
    .sort((a, b) => a - b)
    .map(storey => ({
      items: items.filter(item => item.storey === storey),
      sections: sections.filter(section => section.storey === storey),
    }));
}
