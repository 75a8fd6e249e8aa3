import { loadTextureBytes } from '#features/elements/application';
import type { RecordReader, Texture } from '#features/model/domain';
import type { AssetStore } from '#shared/application/ports';
import type { TextureFiles } from '../domain';

/** Holds the image files of the current palette, and releases all others. */
export class TextureLoader {
  private files: TextureFiles = new Map();

  constructor(
    private readonly records: RecordReader,
    private readonly assetStore: AssetStore,
  ) {}

  async loadFiles(textures: readonly Texture[]): Promise<TextureFiles> {
    const entries = textures.map(async texture => [texture, await this.loadFile(texture)] as const);
    this.files = new Map(await Promise.all(entries));
    return this.files;
  }

  /** An unreadable image must not stop the view: its material keeps the image's mean colour. */
  private async loadFile(texture: Texture): Promise<Uint8Array | undefined> {
    return (
      this.files.get(texture) ??
      loadTextureBytes(texture, this.records, this.assetStore).catch(() => undefined)
    );
  }
}
