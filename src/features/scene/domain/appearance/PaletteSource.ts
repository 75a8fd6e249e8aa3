import { createBundledTextureRecord } from '#features/elements/domain';
import type { CameraView, Material, RecordReader, Texture } from '#features/model/domain';
import { getMaterialNodeName } from '../mesh/MeshPart';

export const LAWN_TEXTURE = createBundledTextureRecord('grass-lawn');

export interface SceneAppearance {
  readonly highlightColour: string;
  readonly groundColour: string;
  readonly edgeOpacity: number;
}

/** Everything that a palette is written from, apart from the images of `textures`. */
export interface PaletteSource {
  readonly appearance: SceneAppearance;
  readonly style: CameraView['style'];
  readonly hasCaps: boolean;
  readonly materials: readonly Material[];
  readonly filterColours: readonly string[];
  /** Only those in use, because each is decoded whenever the palette is loaded. */
  readonly textures: readonly Texture[];
}

export function readPaletteSource(
  records: RecordReader,
  { style, sectionBox }: CameraView,
  appearance: SceneAppearance,
  usedNodeNames: ReadonlySet<string>,
): PaletteSource {
  const materials = records.listRecords('materials');
  const filterColours = records
    .listRecords('filters')
    .flatMap(({ overrides }) => overrides.colour ?? []);
  const source = {
    appearance,
    style,
    hasCaps: sectionBox !== null,
    materials,
    filterColours,
    textures: [],
  };
  if (style !== 'realistic') {
    return source;
  }
  const textures = materials
    .filter(({ id }) => usedNodeNames.has(getMaterialNodeName(id)))
    .flatMap(({ textureId }) => (textureId ? records.getRecord('textures', textureId) : []));
  return { ...source, textures: [LAWN_TEXTURE, ...new Set(textures)] };
}
