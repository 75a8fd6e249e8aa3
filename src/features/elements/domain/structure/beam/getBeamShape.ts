import { getElement, type Id, type ModelReader } from '#features/model/domain';
import {
  clipRegionsToPositiveZ,
  createBandRegion,
  createSlopedPlane,
  intersectRegions,
  JOIN_TOLERANCE_MM,
  projectOntoCurve,
  scale2,
  sliceCurve,
  subtractRegions,
} from '#shared/domain/geometry';
import type { Curve, Region, Ring } from '#shared/domain/geometry';
import { isSliver } from '../../enclosure/isSliver';
import { getBeamJoins } from './getBeamJoins';
import { getBeamBand, getBeamLayout, type BeamLayout } from './getBeamLayout';

/** A part of a beam between its supports, as distances in plan from the start of the base line. */
export interface BeamSpan {
  readonly start: number;
  readonly end: number;
}

interface BeamShape {
  readonly layout: BeamLayout;
  readonly spans: readonly BeamSpan[];
  readonly planRegions: readonly Region[];
  /** The convex outline with its mitres, before it is cut back at supports. */
  readonly band: readonly Region[];
  /** True for a solid rectangular section. */
  readonly isCast: boolean;
}

/** The longest mitre, in widths of the beam. */
const MITRE_REACH = 2;

function buildBeamShape(model: ModelReader, beamId: Id): BeamShape {
  const beam = getElement(model, 'beam', beamId);
  const layout = getBeamLayout(beam, model);
  const { curve, length, profile, direction } = layout;
  const { supports, mitreNormals } = getBeamJoins(beam, layout, model);
  const endNormals = mitreNormals.map(
    (normal, endIndex) => normal ?? scale2(direction, endIndex === 0 ? -1 : 1),
  );
  const reach = MITRE_REACH * profile.width;
  const band = beam.baseLine.reduce(
    (regions, point, endIndex) =>
      clipRegionsToPositiveZ(
        regions,
        createSlopedPlane(point, 0, scale2(endNormals[endIndex], -1)),
      ),
    [getBeamBand(layout, reach)],
  );
  const segments = intersectRegions(band, supports)
    .map(([ring]) => getRingSpan(curve, ring))
    .reduce(
      subtractBeamSpan,
      band.map(([ring]) => getRingSpan(curve, ring)),
    );

  // Cast material takes the shape of its support, and a rolled section is sawn square.
  const isCast = profile.isSolid && !profile.isRound;
  const planRegions = isCast
    ? subtractRegions(band, supports).filter(([ring]) => !isSliver(ring))
    : intersectRegions(
        band,
        segments.map(({ start, end }) =>
          createBandRegion(sliceCurve(curve, start, end), reach, -reach),
        ),
      );
  return {
    layout,
    planRegions,
    band,
    isCast,
    spans: segments
      .map(({ start, end }) => ({ start: Math.max(0, start), end: Math.min(length, end) }))
      .filter(({ start, end }) => start < end),
  };
}

export function getRingSpan(curve: Curve, ring: Ring): BeamSpan {
  const distances = ring.map(point => projectOntoCurve(curve, point).distanceAlong);
  return { start: Math.min(...distances), end: Math.max(...distances) };
}

function subtractBeamSpan(spans: BeamSpan[], removed: BeamSpan): BeamSpan[] {
  return spans
    .flatMap(({ start, end }) => [
      { start, end: Math.min(end, removed.start) },
      { start: Math.max(start, removed.end), end },
    ])
    .filter(({ start, end }) => end - start > JOIN_TOLERANCE_MM);
}

/** Cached. The beam, cut back at its supports and mitred with its neighbours. */
export function getBeamShape(model: ModelReader, beamId: Id): BeamShape {
  return model.derive(buildBeamShape, beamId);
}
