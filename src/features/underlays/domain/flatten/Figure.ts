import type { PathVertex, Ring } from '#shared/domain/geometry';
import type { CadColour, CadText } from '../cad';

/** One primitive in plan coordinates, before it has a style. */
export type Figure = (
  | { readonly kind: 'path'; readonly vertices: readonly PathVertex[] }
  | { readonly kind: 'fill'; readonly rings: readonly Ring[] }
  | { readonly kind: 'text'; readonly line: CadText }
) & {
  readonly isPattern?: boolean;
  /** Replaces the colour of the entity. */
  readonly colour?: CadColour;
};

export function createPathFigure(vertices: readonly PathVertex[]): Figure {
  return { kind: 'path', vertices };
}

export function countVertices(figure: Figure): number {
  switch (figure.kind) {
    case 'path':
      return figure.vertices.length;
    case 'fill':
      return figure.rings.reduce((count, ring) => count + ring.length, 0);
    case 'text':
      // Four characters take about as much storage as a vertex.
      return 1 + Math.ceil(figure.line.text.length / 4);
  }
}
