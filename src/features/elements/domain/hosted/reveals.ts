import type {
  Door,
  HostedElement,
  Opening,
  Recess,
  Window,
  RecordReader,
  Reveal,
  RevealEdge,
} from '#features/model/domain';
import { POINT_TOLERANCE_MM } from '#shared/domain/geometry';
import { getHostLayout } from './getOpeningPlacement';

/** `position` is measured from the start of a rough opening of `size`. The nearer edge anchors it. */
function createEdge(position: number, size: number): RevealEdge {
  return position < size / 2
    ? { anchor: 'start', offset: position }
    : { anchor: 'end', offset: position - size };
}

function createEdges(start: number, length: number, size: number): [RevealEdge, RevealEdge] {
  return [createEdge(start, size), createEdge(start + length, size)];
}

function getEdgePosition({ anchor, offset }: RevealEdge, size: number): number {
  return anchor === 'start' ? offset : size + offset;
}

/** Returns 1 if the direction from the hinge to the latch is that of the host's base line. */
function getHandSign({ isHandFlipped }: Door | Window): number {
  return isHandFlipped ? -1 : 1;
}

/** Returns `opening` as a reveal of `filling`, which has the same host. */
export function createReveal(
  filling: Door | Window,
  opening: Opening & { recess: Recess },
  wallThickness: number,
): Reveal {
  const { offsetAlong, sillHeight, width, height, recess, ifc } = opening;
  const centre = filling.width / 2 + getHandSign(filling) * (offsetAlong - filling.offsetAlong);
  return {
    isInFacingSide: (recess.side === 'left') !== filling.isFacingFlipped,
    depthRatio: recess.depth / wallThickness,
    horizontalEdges: createEdges(centre - width / 2, width, filling.width),
    verticalEdges: createEdges(sillHeight - filling.sillHeight, height, filling.height),
    ...(ifc?.guid && { guid: ifc.guid }),
  };
}

/** Returns the recesses that the reveals of `element` cut. They are not records. */
export function listRevealRecesses(element: HostedElement, records: RecordReader): Opening[] {
  if (element.category === 'opening' || !element.reveals) {
    return [];
  }
  const { thickness } = getHostLayout(element, records);
  return element.reveals.flatMap((reveal, index) => {
    const [minX, maxX] = reveal.horizontalEdges.map(edge => getEdgePosition(edge, element.width));
    const [minZ, maxZ] = reveal.verticalEdges.map(edge => getEdgePosition(edge, element.height));
    // The edges of a reveal within the rough opening cross when that gets too small.
    if (Math.min(maxX - minX, maxZ - minZ) < POINT_TOLERANCE_MM) {
      return [];
    }
    return {
      ...element,
      id: `${element.id}/reveal/${index}`,
      category: 'opening',
      ifc: element.ifc && { ...element.ifc, guid: reveal.guid ?? null },
      offsetAlong: element.offsetAlong + (getHandSign(element) * (minX + maxX - element.width)) / 2,
      sillHeight: element.sillHeight + minZ,
      width: maxX - minX,
      height: maxZ - minZ,
      recess: {
        side: reveal.isInFacingSide === element.isFacingFlipped ? 'right' : 'left',
        depth: reveal.depthRatio * thickness,
      },
    };
  });
}
