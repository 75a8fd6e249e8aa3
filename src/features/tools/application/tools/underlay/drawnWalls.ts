import isEqual from 'fast-deep-equal';
import memoizeOne from 'memoize-one';
import { provideWallType } from '#features/elements/application';
import type { Command, Underlay, Wall } from '#features/model/domain';
import { createTracedWall, cutDrawnOpenings } from '#features/underlays/application';
import {
  findOutdoorSide,
  roundDrawnLength,
  THICKNESS_TOLERANCE_MM,
  traceBetweenFaces,
  type OtherFace,
  type UnderlayLine,
} from '#features/underlays/domain';
import type { Curve } from '#shared/domain/geometry';
import type { ToolHost } from '../../ToolHost';

interface WallBetweenFaces {
  /** The tapped face. */
  readonly curve: Curve;
  readonly thickness: number;
  /** Which face `curve` is, if the drawing tells. A finger cannot choose between the two. */
  readonly locationLine: Wall['locationLine'] | undefined;
}

export type DrawnWallReader = (face: UnderlayLine, otherFace: OtherFace) => WallBetweenFaces;

/** Following a wall takes many searches, so the reader keeps its result while the pointer stays on it. */
export function createDrawnWallReader(host: ToolHost): DrawnWallReader {
  return memoizeOne<DrawnWallReader>(
    (face, otherFace) => {
      const { model } = host.editor;
      const curve = traceBetweenFaces(model, face, otherFace);
      const outdoorSide = findOutdoorSide(model, { ...face, curve });
      const isInterior = outdoorSide === Math.sign(otherFace.offset);
      return {
        curve,
        thickness: roundDrawnLength(Math.abs(otherFace.offset), host.getEnvironment().format),
        locationLine: outdoorSide && (isInterior ? 'finishInt' : 'finishExt'),
      };
    },
    ([face, otherFace], [lastFace, lastOtherFace]) =>
      isEqual(listWallInputs(face, otherFace), listWallInputs(lastFace, lastOtherFace)),
  );
}

/** Leaves out the lines' distances from the pointer. */
function listWallInputs(face: UnderlayLine, { line }: OtherFace): unknown[] {
  return [face.underlay, face.layerIndex, face.curve, line.curve];
}

/** Creates `wall` with a type of `thickness`, and with the openings that `underlay` shows. */
export function createWallAsDrawn(
  host: ToolHost,
  wall: Wall,
  thickness: number,
  underlay: Underlay,
): Command {
  const { text } = host.getEnvironment();
  return transaction => {
    const typeId = provideWallType({
      chosenTypeId: wall.typeId,
      thickness,
      tolerance: THICKNESS_TOLERANCE_MM,
      newTypeName: text.translate('underlays:wallTypeName', {
        thickness: text.formatLength(thickness),
      }),
    })(transaction);
    const wallId = createTracedWall({ ...wall, typeId })(transaction);
    cutDrawnOpenings(wallId, underlay)(transaction);
  };
}
