import type { SkImage } from '@shopify/react-native-skia';
import { applyMatrix, hasPerspective, type TexturePaint } from '#shared/domain/display-list';
import { clamp, cross2, subtract2 } from '#shared/domain/geometry';
import type { SkiaApi } from './SkiaApi';
import { decodeImage, resizeImage } from './skiaImages';

const MAXIMUM_MIPMAP_LEVEL = 6;

/**
 * The decoded images of one CPU rasterisation. Skia's CPU backend ignores mipmaps under a
 * perspective, where brick courses would alias, so those textures get a reduced image.
 */
export class RasterImageCache {
  private readonly images = new Map<string, SkImage | undefined>();

  constructor(
    private readonly skia: SkiaApi,
    private readonly files: ReadonlyMap<string, Uint8Array>,
    private readonly mmPerPixel: number,
  ) {}

  getImage({ image: { key }, matrix }: TexturePaint): SkImage | undefined {
    const image = this.getLevel(key, 0);
    if (!image || !hasPerspective(matrix)) {
      return image;
    }
    const origin = applyMatrix(matrix, { x: 0, y: 0 });
    const texelArea = cross2(
      subtract2(applyMatrix(matrix, { x: 1 / image.width(), y: 0 }), origin),
      subtract2(applyMatrix(matrix, { x: 0, y: 1 / image.height() }), origin),
    );
    const level = Math.floor(Math.log2(this.mmPerPixel / Math.sqrt(Math.abs(texelArea))));
    return this.getLevel(key, clamp(level || 0, 0, MAXIMUM_MIPMAP_LEVEL));
  }

  dispose(): void {
    this.images.forEach(image => image?.dispose());
  }

  private getLevel(key: string, level: number): SkImage | undefined {
    const levelKey = `${level} ${key}`;
    if (!this.images.has(levelKey)) {
      this.images.set(levelKey, this.createLevel(key, level));
    }
    return this.images.get(levelKey);
  }

  private createLevel(key: string, level: number): SkImage | undefined {
    if (level === 0) {
      const bytes = this.files.get(key);
      return bytes && decodeImage(this.skia, bytes);
    }
    const largerImage = this.getLevel(key, level - 1);
    return largerImage && resizeImage(this.skia, largerImage, 0.5);
  }
}
