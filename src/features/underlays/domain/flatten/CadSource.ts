import type { Point3 } from '#shared/domain/geometry';
import type { CadColour, CadDrawing } from '../cad';
import type { SourceShape } from './SourceShape';

/** A drawing as its file describes it. Names are compared without regard to case. */
export interface CadSource {
  readonly format: CadDrawing['format'];
  /** The value of $INSUNITS. */
  readonly unitCode: number;
  readonly lineTypeScale: number;
  readonly layers: readonly SourceLayer[];
  readonly lineTypes: readonly SourceLineType[];
  readonly blocks: readonly SourceBlock[];
  readonly modelSpace: readonly SourceEntity[];
  /** The entities of each paper space layout, without its viewports. */
  readonly layouts: readonly (readonly SourceEntity[])[];
  /** The DXF name of each object that could not be read at all. */
  readonly unreadTypes?: readonly string[];
  /** True if a checksum or sentinel does not match, so that objects of unknown types are missing. */
  readonly isDamaged?: boolean;
}

export interface SourceLayer {
  readonly name: string;
  readonly isOff: boolean;
  readonly isFrozen: boolean;
  readonly colour: CadColour;
  readonly lineType: string;
  readonly lineWeight: number;
}

export interface SourceLineType {
  readonly name: string;
  /** Positive for a dash, negative for a gap and 0 for a dot. */
  readonly lengths: readonly number[];
}

export interface SourceBlock {
  readonly name: string;
  readonly basePoint: Point3;
  readonly isExternal: boolean;
  readonly entities: readonly SourceEntity[];
}

/** Any other line weight is in hundredths of a millimetre. */
export const LINE_WEIGHTS = { byLayer: -1, byBlock: -2, default: -3 } as const;

export type SourceColour = CadColour | 'byLayer' | 'byBlock';

export interface SourceEntity {
  /** The DXF name, for the report. */
  readonly type: string;
  readonly layerName: string;
  readonly colour: SourceColour;
  /** A name, BYLAYER or BYBLOCK. */
  readonly lineType: string;
  readonly lineTypeScale: number;
  readonly lineWeight: number;
  /** Empty if the entity is invisible. */
  readonly shapes: readonly SourceShape[];
  /** The attributes of a block reference, which are in the coordinates of the reference's owner. */
  readonly attributes?: readonly SourceEntity[];
}
