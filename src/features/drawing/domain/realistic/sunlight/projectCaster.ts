import type { ElementGeometry } from '#features/elements/domain';
import type { Id } from '#features/model/domain';
import {
  calculateBounds3,
  convertToLocalPoint,
  dot3,
  PARALLEL_TOLERANCE,
} from '#shared/domain/geometry';
import type { Bounds2, Bounds3, Face, Point3 } from '#shared/domain/geometry';
import { projectBounds } from '../../projection/viewBounds';
import type { FaceOwner } from '../../projection/ViewFace';
import type { SunFrame } from './SunFrame';

export interface CasterFace {
  readonly source: Face;
  readonly loops: readonly (readonly Point3[])[];
  readonly bounds: Bounds3;
}

export interface CasterSolid {
  readonly owner: FaceOwner;
  readonly bounds: Bounds2;
  getFaces(): readonly CasterFace[];
}

/** An element in sun coordinates. Its parts are projected on first use, since most shade nothing. */
export interface Caster {
  readonly id: Id;
  readonly geometry: ElementGeometry;
  readonly bounds: Bounds2;
  getSolids(): readonly CasterSolid[];
}

export function projectCaster(
  sunFrame: SunFrame,
  elementId: Id,
  geometry: ElementGeometry,
): Caster | undefined {
  const bounds = projectBounds(sunFrame.projection, geometry.bounds);
  let solids: CasterSolid[] | undefined;
  const getSolids = (): CasterSolid[] =>
    (solids ??= geometry.solids
      .map(part => projectCasterSolid(sunFrame, { elementId, geometry, part }))
      .filter(solid => solid !== undefined));
  return bounds && { id: elementId, geometry, bounds, getSolids };
}

function projectCasterSolid(sunFrame: SunFrame, owner: FaceOwner): CasterSolid | undefined {
  const bounds = projectBounds(sunFrame.projection, owner.part.solid.bounds);
  let faces: CasterFace[] | undefined;
  return (
    bounds && { owner, bounds, getFaces: () => (faces ??= projectUnlitFaces(sunFrame, owner)) }
  );
}

/** A ray from a surface to the sun enters a closed solid through a face that is turned from the sun. */
function projectUnlitFaces({ projection, basis }: SunFrame, { part }: FaceOwner): CasterFace[] {
  const { faces, vertices } = part.solid;
  return faces
    .filter(({ normal }) => {
      const cosine = dot3(normal, basis.zAxis);
      return cosine < -PARALLEL_TOLERANCE || (part.isOpen && cosine > PARALLEL_TOLERANCE);
    })
    .map(source => {
      const loops = source.loops.map(loop =>
        loop.map(index => convertToLocalPoint(projection.frame, vertices[index])),
      );
      return { source, loops, bounds: calculateBounds3(loops[0]) };
    });
}
