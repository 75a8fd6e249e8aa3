import type { CadColour, CadLayer, CadStyle } from '../cad';
import { LINE_WEIGHTS } from './CadSource';
import type { CadSource, SourceEntity, SourceLayer } from './CadSource';

/** The properties of an entity, without BYLAYER and BYBLOCK. */
export interface Appearance {
  readonly layerIndex: number;
  /** The frozen layer of this entity or of a reference around it, which hides the whole block. */
  readonly frozenLayerIndex?: number;
  readonly colour: CadColour;
  readonly lineType: string;
  readonly lineTypeScale: number;
  readonly lineWeight: number;
}

const DEFAULTS = {
  colour: 'ink',
  lineType: 'Continuous',
  lineWeight: LINE_WEIGHTS.default,
} as const;
const MAXIMUM_LINE_TYPE_ELEMENT_COUNT = 24;
const LINE_WEIGHT_STEPS_PER_MM = 100;

/** Resolves the properties of entities. Equal styles are one object. */
export class StyleTable {
  private readonly layers: SourceLayer[] = [];
  private readonly layerIndicesByName = new Map<string, number>();
  private readonly lengthsByLineType: Map<string, readonly number[]>;
  private readonly stylesByKey = new Map<string, CadStyle>();

  constructor(private readonly source: CadSource) {
    source.layers.forEach(layer => this.addLayer(layer));
    this.lengthsByLineType = new Map(
      source.lineTypes.map(({ name, lengths }) => [name.toUpperCase(), lengths]),
    );
  }

  /** `parent` belongs to the block reference that contains `entity`. */
  resolveAppearance(entity: SourceEntity, parent?: Appearance): Appearance {
    const layerIndex =
      parent && entity.layerName === '0' ? parent.layerIndex : this.getLayerIndex(entity.layerName);
    const layer = this.layers[layerIndex];
    const block = parent ?? DEFAULTS;
    let { colour, lineType, lineWeight } = entity;
    if (colour === 'byLayer' || colour === 'byBlock') {
      colour = colour === 'byLayer' ? layer.colour : block.colour;
    }
    if (/^BY(LAYER|BLOCK)$/i.test(lineType)) {
      lineType = lineType.toUpperCase() === 'BYLAYER' ? layer.lineType : block.lineType;
    }
    if (lineWeight === LINE_WEIGHTS.byLayer || lineWeight === LINE_WEIGHTS.byBlock) {
      lineWeight = lineWeight === LINE_WEIGHTS.byLayer ? layer.lineWeight : block.lineWeight;
    }
    const frozenLayerIndex = parent?.frozenLayerIndex ?? (layer.isFrozen ? layerIndex : undefined);
    const { lineTypeScale } = entity;
    return { layerIndex, frozenLayerIndex, colour, lineType, lineTypeScale, lineWeight };
  }

  getStyle(appearance: Appearance, isPattern = false): CadStyle {
    const { colour, lineType, lineTypeScale, lineWeight } = appearance;
    const layerIndex = appearance.frozenLayerIndex ?? appearance.layerIndex;
    const key = `${layerIndex} ${colour} ${lineTypeScale} ${lineWeight} ${isPattern} ${lineType}`;
    let style = this.stylesByKey.get(key);
    if (!style) {
      const lengths = isPattern ? [] : (this.lengthsByLineType.get(lineType.toUpperCase()) ?? []);
      style = {
        layerIndex,
        colour,
        dashes: convertToDashes(lengths, lineTypeScale * this.source.lineTypeScale),
        lineWeight: lineWeight > 0 ? lineWeight / LINE_WEIGHT_STEPS_PER_MM : null,
        isPattern,
      };
      this.stylesByKey.set(key, style);
    }
    return style;
  }

  listLayers(): CadLayer[] {
    return this.layers.map(({ name, isOff, isFrozen, colour, lineType }) => ({
      name,
      visible: !isOff && !isFrozen,
      colour,
      lineType,
    }));
  }

  /** An entity can name a layer that the table lacks. */
  private getLayerIndex(name: string): number {
    return (
      this.layerIndicesByName.get(name.toUpperCase()) ??
      this.addLayer({ ...DEFAULTS, name, isOff: false, isFrozen: false })
    );
  }

  private addLayer(layer: SourceLayer): number {
    const key = layer.name.toUpperCase();
    const index = this.layerIndicesByName.get(key) ?? this.layers.length;
    this.layers[index] = layer;
    this.layerIndicesByName.set(key, index);
    return index;
  }
}

/** Merges consecutive gaps, which surround the symbols of a complex line type. */
function convertToDashes(lengths: readonly number[], scale: number): number[] {
  const dashes: number[] = [];
  let leadingGap = 0;
  for (const length of lengths.slice(0, MAXIMUM_LINE_TYPE_ELEMENT_COUNT)) {
    if (length >= 0) {
      dashes.push(length * scale, 0);
    } else if (dashes.length > 0) {
      dashes[dashes.length - 1] -= length * scale;
    } else {
      leadingGap -= length * scale;
    }
  }
  if (dashes.length > 0) {
    dashes[dashes.length - 1] += leadingGap;
  }
  const hasGap = dashes.some((length, index) => index % 2 === 1 && length > 0);
  return hasGap && dashes.every(Number.isFinite) ? dashes : [];
}
