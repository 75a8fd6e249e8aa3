import { createComponent } from '#features/elements/application';
import {
  buildComponentRings,
  getComponentPoint,
  setSideGap,
  type SideGap,
} from '#features/elements/domain';
import type { Component } from '#features/model/domain';
import { createPolygon, type Primitive } from '#shared/domain/display-list';
import { JOIN_TOLERANCE_MM } from '#shared/domain/geometry';
import { drawRegions, measureDimension, type EditableValue, type Snap } from '../../../domain';
import type { Placement } from '../../machines/placement/placementMachine';
import { drawPointerSnap } from '../../snapPointer';
import type { ToolHost } from '../../ToolHost';

/** A free component has the `snap` that positioned it, and one against a wall has its side `gaps`. */
interface ComponentPosition {
  readonly component: Component;
  readonly snap?: Snap;
  readonly gaps?: readonly SideGap[];
}

export function createComponentPlacement(host: ToolHost, position: ComponentPosition): Placement {
  const { component, snap, gaps = [] } = position;
  return {
    command: createComponent(component),
    drawPreview: () => [...drawComponent(host, component), ...drawPointerSnap(host, snap)],
    listValues: () => [
      ...gaps
        .filter(gap => gap.distance > JOIN_TOLERANCE_MM)
        .map(gap => createGapValue(host, position, gap)),
      {
        key: 'rotation',
        kind: 'angle',
        labelKey: 'elements:parameters.rotation',
        value: component.rotation,
        position: null,
        applyValue: rotation =>
          createComponentPlacement(host, { component: { ...component, rotation } }),
      },
    ],
  };
}

/** The gaps are not measured again, since a committed component would be its own obstacle. */
export function resizeGap(
  { component, gaps }: ComponentPosition,
  gap: SideGap,
  distance: number,
): ComponentPosition {
  return {
    component: setSideGap(component, gap, distance),
    gaps: gaps?.map(other => ({
      ...other,
      distance: other === gap ? distance : other.distance + gap.distance - distance,
    })),
  };
}

function drawComponent(host: ToolHost, component: Component): Primitive[] {
  return buildComponentRings(component, host.editor.model).flatMap(ring => [
    createPolygon([ring], { fill: { colour: 'paper', opacity: 0.7 } }),
    ...drawRegions([[ring]]),
  ]);
}

function createGapValue(
  host: ToolHost,
  position: ComponentPosition,
  gap: SideGap,
): EditableValue<Placement> {
  const { component } = position;
  const [start, end] = [0, gap.distance].map(distance =>
    getComponentPoint(component, gap.sign * (component.width / 2 + distance), 0),
  );
  return {
    ...measureDimension({ start, end }, 0),
    key: gap.sign > 0 ? 'rightGap' : 'leftGap',
    labelKey: 'tools:values.clearDistance',
    applyValue: distance => createComponentPlacement(host, resizeGap(position, gap, distance)),
  };
}
