import { createRegion, extrudeRegion, loftRings, WORLD_FRAME } from '#shared/domain/geometry';
import type { Frame3, LoftRing, Ring } from '#shared/domain/geometry';
import type { ComponentPart, ComponentSlot } from '../ComponentBuilder';
import { createRectangle, type Interval } from './rings';

const FRONT_FRAME: Frame3 = {
  ...WORLD_FRAME,
  yAxis: WORLD_FRAME.zAxis,
  zAxis: { x: 0, y: -1, z: 0 },
};

const SIDE_FRAME: Frame3 = {
  origin: WORLD_FRAME.origin,
  xAxis: WORLD_FRAME.yAxis,
  yAxis: WORLD_FRAME.zAxis,
  zAxis: WORLD_FRAME.xAxis,
};

export function createBox(
  slot: ComponentSlot,
  x: Interval,
  y: Interval,
  [minZ, maxZ]: Interval,
): ComponentPart {
  return { slot, solid: extrudeRegion([createRectangle(x, y)], { minZ, maxZ }) };
}

/** Extrudes a rounded outline in x and y. */
export function extrudePlan(
  slot: ComponentSlot,
  outline: Ring,
  [minZ, maxZ]: Interval,
  holes: readonly Ring[] = [],
): ComponentPart {
  const region = createRegion(outline, holes);
  return { slot, solid: extrudeRegion(region, { minZ, maxZ, isCurvedEdge: () => true }) };
}

/** Extrudes a rounded outline in x and z. */
export function extrudeFront(slot: ComponentSlot, outline: Ring, y: Interval): ComponentPart {
  const options = { minZ: -y[1], maxZ: -y[0], frame: FRONT_FRAME, isCurvedEdge: () => true };
  return { slot, solid: extrudeRegion(createRegion(outline), options) };
}

/** Extrudes a polygon in y and z. */
export function extrudeSide(slot: ComponentSlot, outline: Ring, x: Interval): ComponentPart {
  const options = { minZ: x[0], maxZ: x[1], frame: SIDE_FRAME };
  return { slot, solid: extrudeRegion(createRegion(outline), options) };
}

export function createLoft(slot: ComponentSlot, rings: readonly LoftRing[]): ComponentPart {
  return { slot, solid: loftRings(rings) };
}
