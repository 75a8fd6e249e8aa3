import type { Ring, Solid } from '#shared/domain/geometry';
import type { ElementSolid } from '../ElementDefinition';

export interface ComponentSize {
  readonly width: number;
  readonly depth: number;
  readonly height: number;
}

/** The label of each is `elements:materialSlots.<slot>`. */
export type ComponentSlot =
  | 'body'
  | 'frame'
  | 'top'
  | 'upholstery'
  | 'bedding'
  | 'fittings'
  | 'glass'
  | 'lining'
  | 'foliage'
  | 'trunk';

/** The built-in materials that new types start with. */
type DefaultMaterial =
  | 'oak'
  | 'paintedTimber'
  | 'steel'
  | 'aluminium'
  | 'stone'
  | 'glass'
  | 'blackGlass'
  | 'enamel'
  | 'fabric'
  | 'linen'
  | 'foliage'
  | 'bark';

export interface ComponentPart {
  readonly slot: ComponentSlot;
  readonly solid: Solid;
  /** Present for an imported part, whose own material replaces that of `slot`. */
  readonly mesh?: Omit<ElementSolid, 'solid'>;
}

/**
 * The code of one family. Seen from its front, x runs from 0 at the left to `width`, y from 0 at
 * the back to `depth`, and z from 0 to `height`, all in mm. No size is less than half of that of
 * the first type: a smaller component is built at that size and scaled down.
 */
export interface ComponentBuilder {
  readonly group: 'furniture' | 'kitchen' | 'sanitary' | 'lighting' | 'planting' | 'imported';
  /** The name of each is `components:names.<key>`. */
  readonly types: Readonly<
    Record<string, readonly [width: number, depth: number, height: number, heightOffset?: number]>
  >;
  readonly materials: Readonly<Partial<Record<ComponentSlot, DefaultMaterial>>>;
  readonly isCeilingMounted?: boolean;
  /** The part of the height that decides which of two plan symbols is on top. The default is 1. */
  readonly surfaceHeightRatio?: number;
  buildParts(size: ComponentSize): ComponentPart[];
  /** Each ring hides those before it. */
  buildSymbol(size: ComponentSize): Ring[];
}
