import type { PDFContext, PDFDict, PDFRef } from 'pdf-lib';
import {
  parseHexColour,
  type FontName,
  type ImageSource,
  type TexturePaint,
} from '#shared/domain/display-list';

/** The side of a pattern's tile in its own units. Some viewers round a small tile to whole units. */
const TILE_SIZE = 512;

type ResourceKind = 'ExtGState' | 'Font' | 'Pattern' | 'XObject';

export interface EmbeddedFont {
  readonly ref: PDFRef;
  readonly codesByCharacter: ReadonlyMap<string, string>;
}

/** What the pages of a document share. */
export interface DocumentResources {
  readonly context: PDFContext;
  readonly fonts: Partial<Record<FontName, EmbeddedFont>>;
  readonly images: ReadonlyMap<ImageSource, PDFRef>;
}

/** Returns the operands of `rg` and `RG`. */
export function formatColour(hexColour: string): string {
  return parseHexColour(hexColour)
    .map(channel => Math.round(channel / 0.255) / 1000)
    .join(' ');
}

/** Collects the resources of one page. Each `get…Name` returns the name that its content uses. */
export class PageResources {
  private readonly namesByKey = new Map<string, string>();
  private readonly refs: Record<ResourceKind, Record<string, PDFRef>> = {
    ExtGState: {},
    Font: {},
    Pattern: {},
    XObject: {},
  };

  constructor(readonly document: DocumentResources) {}

  createDictionary(): PDFDict {
    return this.document.context.obj(this.refs);
  }

  getObjectName(kind: 'Font' | 'XObject', ref: PDFRef): string {
    return this.defineOnce(kind, ref.tag, () => ref);
  }

  getOpacityName(fillOpacity: number, strokeOpacity: number): string {
    const { context } = this.document;
    return this.defineOnce('ExtGState', `${fillOpacity} ${strokeOpacity}`, () =>
      context.register(context.obj({ ca: fillOpacity, CA: strokeOpacity })),
    );
  }

  /** `matrix` maps the image's unit square, y up, to points on the page. */
  getPatternName(imageRef: PDFRef, matrix: readonly number[], tint: TexturePaint['tint']): string {
    const { context } = this.document;
    const tintOperators = tint ? ` /Multiply gs ${formatColour(tint)} rg -1 -1 3 3 re f` : '';
    return this.defineOnce('Pattern', [imageRef.tag, tint, ...matrix].join(), () =>
      context.register(
        context.stream(`${TILE_SIZE} 0 0 ${TILE_SIZE} 0 0 cm /Image Do${tintOperators}`, {
          PatternType: 1,
          PaintType: 1,
          TilingType: 2,
          BBox: [0, 0, TILE_SIZE, TILE_SIZE],
          XStep: TILE_SIZE,
          YStep: TILE_SIZE,
          Matrix: [...matrix.slice(0, 4).map(value => value / TILE_SIZE), ...matrix.slice(4)].map(
            value => Number(value.toFixed(7)),
          ),
          Resources: {
            XObject: { Image: imageRef },
            ...(tint ? { ExtGState: { Multiply: { BM: 'Multiply' } } } : {}),
          },
        }),
      ),
    );
  }

  private defineOnce(kind: ResourceKind, key: string, createRef: () => PDFRef): string {
    let name = this.namesByKey.get(key);
    if (name === undefined) {
      name = `R${this.namesByKey.size}`;
      this.namesByKey.set(key, name);
      this.refs[kind][name] = createRef();
    }
    return `/${name}`;
  }
}
