import { getElement, type Id, type ModelReader } from '#features/model/domain';
import {
  extrudeRegion,
  intersectRegions,
  JOIN_TOLERANCE_MM,
  offsetRegions,
  subtractRegions,
  weldRegions,
} from '#shared/domain/geometry';
import type { Point2, Region } from '#shared/domain/geometry';
import { clipPolyline } from '#shared/domain/patterns';
import type { ElementSolid } from '../../ElementDefinition';
import { isSliver } from '../../enclosure/isSliver';
import { hasSpanOverlap, listElevations, type Span } from '../../wall/cells';
import { findEndIndex } from '../findEndIndex';
import { getFootingBounds, getFootingLayout, type FootingLayout } from './getFootingLayout';

type PartName = 'base' | 'stem';

interface FootingShape {
  readonly solids: ElementSolid[];
  readonly planRegions: readonly Region[];
  /** The outline in plan, without the parts where another footing continues this one. */
  readonly outline: readonly (readonly Point2[])[];
}

function buildFootingShape(model: ModelReader, footingId: Id): FootingShape {
  const footing = getElement(model, 'footing', footingId);
  const layout = getFootingLayout(footing, model);
  const neighbours = model
    .searchElements(getFootingBounds(footing, model), ['footing'])
    .filter(other => other.id !== footingId)
    .map(other => getFootingLayout(other, model));
  const getRegions = (member: FootingLayout, partName: PartName): Region[] =>
    getCorneredRegions(member, [layout, ...neighbours], partName);

  const solids = (['base', 'stem'] as const).flatMap(partName => {
    const prisms = neighbours
      .filter(other => hasFootingPrecedence(other, layout))
      .map(other => ({ ...other[partName], regions: getRegions(other, partName) }));
    return subtractPrisms(
      { ...layout[partName], regions: getRegions(layout, partName) },
      prisms,
    ).map(({ region, span }) => ({
      solid: extrudeRegion(region, { ...span, isCurvedEdge: () => Boolean(layout.curve.bulge) }),
      materialId: layout.type.materialId,
    }));
  });

  const planRegions = getRegions(layout, 'base');
  const adjacentFootings = neighbours.filter(other => hasSpanOverlap(other.base, layout.base));
  const adjacentRegions = adjacentFootings.flatMap(other => getRegions(other, 'base'));
  // Only one footing draws a shared corner, since two dashed lines would look solid.
  const excludedRegions = adjacentFootings
    .filter(other => hasFootingPrecedence(other, layout))
    .flatMap(other => getRegions(other, 'base'));
  const ownAreas = offsetRegions(
    subtractRegions(planRegions, excludedRegions).filter(([ring]) => !isSliver(ring)),
    JOIN_TOLERANCE_MM,
  );
  const outline = weldRegions([...planRegions, ...adjacentRegions])
    .flat()
    .flatMap(ring => ownAreas.flatMap(area => clipPolyline([...ring, ring[0]], area)));
  return { solids, planRegions, outline };
}

/** A strip also fills the corner with each strip whose wall joins the end of its own wall. */
function getCorneredRegions(
  layout: FootingLayout,
  others: readonly FootingLayout[],
  partName: PartName,
): Region[] {
  const { host } = layout;
  const corners = others.flatMap(other => {
    const otherHost = other.host;
    const isCorner =
      other !== layout &&
      host.category === 'wall' &&
      otherHost.category === 'wall' &&
      host.baseLine.some(point => findEndIndex(otherHost, point) >= 0);
    const reach = Math.max(layout.width, other.width);
    return isCorner
      ? intersectRegions([layout[partName].getRegion(reach)], [other[partName].getRegion(reach)])
      : [];
  });
  const region = layout[partName].getRegion();
  return corners.length > 0 ? weldRegions([region, ...corners]) : [region];
}

/** Tells whether `a` keeps the volume that it shares with `b`. A pad stays whole. */
function hasFootingPrecedence(a: FootingLayout, b: FootingLayout): boolean {
  return a.host.category === b.host.category ? a.host.id < b.host.id : a.host.category === 'column';
}

interface Prism extends Span {
  readonly regions: readonly Region[];
}

/** Divides `prism` at the tops and bottoms of `clips`, and subtracts them from each slice in plan. */
function subtractPrisms(prism: Prism, clips: readonly Prism[]): { region: Region; span: Span }[] {
  const elevations = listElevations([prism, ...clips]).filter(
    z => prism.minZ <= z && z <= prism.maxZ,
  );
  return elevations.slice(1).flatMap((maxZ, index) => {
    const span = { minZ: elevations[index], maxZ };
    const clipRegions = clips
      .filter(clip => hasSpanOverlap(clip, span))
      .flatMap(clip => clip.regions);
    return (clipRegions.length > 0 ? subtractRegions(prism.regions, clipRegions) : prism.regions)
      .filter(([ring]) => !isSliver(ring))
      .map(region => ({ region, span }));
  });
}

/** Cached. The footing, joined with the footings that it meets. */
export function getFootingShape(model: ModelReader, footingId: Id): FootingShape {
  return model.derive(buildFootingShape, footingId);
}
