import { createBundledTextureRecord } from '#features/elements/domain';
import type { Material, Texture } from '#features/model/domain';

type Appearance = Pick<
  Material,
  'textureId' | 'textureScale' | 'textureRotation' | 'tint' | 'roughness'
>;

interface TemplateAppearance extends Partial<Appearance> {
  readonly textureName?: string;
}

/** By material key. A material that is not listed is matt and has no texture. */
const TEMPLATE_APPEARANCES: Record<string, TemplateAppearance> = {
  brick: { textureName: 'brick-red-running-bond', tint: '#EBF0FA' },
  buffBrick: { textureName: 'brick-buff-running-bond', tint: '#E4F8FF' },
  block: { textureName: 'brick-painted-white', textureScale: 2, tint: '#FFFEFA' },
  clayBlock: { textureName: 'brick-orange-flemish-bond', textureScale: 2, tint: '#DCF0FF' },
  stone: { textureName: 'stone-sandstone-ashlar', textureScale: 1.4, tint: '#F0F8FF' },
  concrete: { textureName: 'concrete-fair-faced-light', tint: '#F5F3EE' },
  screed: { textureName: 'render-cement-grey' },
  softwood: { textureName: 'veneer-ash', roughness: 0.7 },
  plywood: { textureName: 'plywood-birch', roughness: 0.7 },
  oak: { textureName: 'veneer-oak', tint: '#F5E4DC', roughness: 0.55 },
  oakFlooring: { textureName: 'wood-floor-oak', tint: '#EBEBFF', roughness: 0.5 },
  larchCladding: { textureName: 'cladding-larch-vertical', tint: '#F2E2CC', roughness: 0.8 },
  siding: { textureName: 'cladding-larch-vertical', textureRotation: 90, tint: '#A8D8FF' },
  paintedTimber: { roughness: 0.5 },
  steel: { textureName: 'metal-brushed-steel', roughness: 0.4 },
  reinforcingSteel: { textureName: 'metal-weathering-steel' },
  aluminium: { roughness: 0.45 },
  zinc: { textureName: 'metal-zinc-standing-seam', roughness: 0.55 },
  membrane: { textureName: 'asphalt-dark' },
  plaster: { textureName: 'plaster-painted-white', tint: '#FFFDF8' },
  render: { textureName: 'plaster-painted-white', textureScale: 2, tint: '#FFFBF2' },
  ceramicTile: { textureName: 'tile-white-marbled', tint: '#F5EFE4', roughness: 0.3 },
  carpet: { textureName: 'carpet-grey-twist', roughness: 1 },
  roofTile: { textureName: 'roof-tile-slate-grey', roughness: 0.75 },
  glass: { roughness: 0.05 },
  blackGlass: { roughness: 0.1 },
  enamel: { roughness: 0.2 },
  gravel: { textureName: 'gravel-grey', roughness: 1 },
  earth: { textureName: 'soil-dark', roughness: 1 },
};

export function getTemplateAppearance(materialKey: string): Appearance {
  const { textureName, ...fields } = TEMPLATE_APPEARANCES[materialKey] ?? {};
  return {
    textureId: textureName ? createBundledTextureRecord(textureName).id : null,
    textureScale: 1,
    textureRotation: 0,
    tint: '#FFFFFF',
    roughness: 0.9,
    ...fields,
  };
}

export function createTemplateTextures(): Texture[] {
  const names = Object.values(TEMPLATE_APPEARANCES).flatMap(({ textureName }) => textureName ?? []);
  return Array.from(new Set(names), createBundledTextureRecord);
}
