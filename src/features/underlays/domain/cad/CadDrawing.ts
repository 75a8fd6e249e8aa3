import type { HexColour } from '#shared/domain/display-list';
import type { Bounds2, PathVertex, Point2, Ring } from '#shared/domain/geometry';

/** A DXF or DWG file without blocks, seen from above. All lengths are in drawing units. */
export interface CadDrawing {
  readonly format: 'dxf' | 'dwg';
  /** The unit that the file states, or null if it states none. */
  readonly mmPerUnit: number | null;
  readonly layers: readonly CadLayer[];
  /** Covers the paths and fills of all layers, or the text if the drawing has nothing else. */
  readonly bounds: Bounds2;
  /** Covers what is visible at first, with text, but without a few primitives far from the rest. */
  readonly mainBounds: Bounds2;
  /** The number of paths, fills and lines of text. It is at least 1. */
  readonly primitiveCount: number;
  readonly chunks: readonly CadChunk[];
  readonly report: CadReport;
}

export interface CadLayer {
  readonly name: string;
  /** False if the layer is off or frozen. Its primitives are in the chunks nevertheless. */
  readonly visible: boolean;
  readonly colour: CadColour;
  readonly lineType: string;
}

/** `ink` is colour index 7, which CAD programs draw in the opposite of the background. */
export type CadColour = HexColour | 'ink';

/** A few thousand vertices of neighbouring primitives. */
export interface CadChunk {
  /** Includes text. */
  readonly bounds: Bounds2;
  /** The data of one chunk record, which `decodeCadChunk` reads without any other chunk. */
  readonly data: string;
}

/** The properties of a primitive, after BYLAYER and BYBLOCK are resolved. */
export interface CadStyle {
  /** An index into `CadDrawing.layers`. */
  readonly layerIndex: number;
  readonly colour: CadColour;
  /** Alternating dash and gap lengths. A dash of 0 is a dot. Empty for a continuous line. */
  readonly dashes: readonly number[];
  /** In paper mm, or null for the default weight. */
  readonly lineWeight: number | null;
  /** True for the lines of a hatch pattern, and for the fill that replaces too dense a pattern. */
  readonly isPattern: boolean;
}

/** One line of text. */
export interface CadText {
  readonly text: string;
  /** The left end of the baseline. */
  readonly position: Point2;
  /** The font size, not the cap height. */
  readonly size: number;
  /** Counterclockwise about `position`, in radians. */
  readonly rotation: number;
}

/** The primitives of one style in one chunk. */
export interface CadBatch {
  readonly style: CadStyle;
  /** Arcs are exact, as bulges. A closed path repeats its first point, and a circle is two arcs. */
  readonly paths: readonly (readonly PathVertex[])[];
  /** The rings of each fill combine by the even-odd rule. Separate fills can overlap. */
  readonly fills: readonly (readonly Ring[])[];
  readonly texts: readonly CadText[];
}

export type CadSkipReason = 'unsupported' | 'invalid' | 'missingBlock';

export interface CadReport {
  /** `entityType` is the DXF name, such as 3DSOLID. */
  readonly skipped: readonly {
    readonly entityType: string;
    readonly reason: CadSkipReason;
    readonly count: number;
  }[];
  /** The names of inserted drawings whose content is in other files. */
  readonly externalReferences: readonly string[];
  /** The number of hatches that have a fill in place of their pattern. */
  readonly denseHatchCount: number;
  /** The number of visible primitives that `mainBounds` leaves out. */
  readonly outlierCount: number;
  /** The number of entities on layouts that were not imported. */
  readonly paperSpaceEntityCount: number;
  /** True if model space has nothing to draw, so that a layout was imported. */
  readonly isPaperSpace: boolean;
  /** True if objects were lost to damage in the file. */
  readonly isDamaged?: boolean;
}
