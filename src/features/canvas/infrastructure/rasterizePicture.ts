import type { MipmapMode, SkPicture } from '@shopify/react-native-skia';
import type { Bounds2 } from '#shared/domain/geometry';
import type { PaintResources } from './PrimitivePainter';
import { recordPicture } from './recordPicture';
import { LINEAR_FILTER } from './skiaImages';

const MAXIMUM_PIXELS_PER_POINT = 2;
/** An image stays sharp up to the next zoom step. More would alias, as it has no mipmaps. */
const OVERSAMPLING = 1.4;
const NO_MIPMAP: MipmapMode.None = 0;

/**
 * Returns a picture that draws `bounds` of `picture` as one image, and disposes of `picture`.
 * Without the memory for the image, it returns `picture` itself.
 */
export function rasterizePicture(
  { skia, pixelRatio = 1 }: PaintResources,
  picture: SkPicture,
  bounds: Bounds2,
  mmPerPoint: number,
): SkPicture {
  const { minX, minY, maxX, maxY } = bounds;
  const mmPerPixel = mmPerPoint / Math.min(MAXIMUM_PIXELS_PER_POINT, OVERSAMPLING * pixelRatio);
  const surface = skia.Surface.Make(
    Math.ceil((maxX - minX) / mmPerPixel),
    Math.ceil((maxY - minY) / mmPerPixel),
  );
  if (!surface) {
    return picture;
  }
  const surfaceCanvas = surface.getCanvas();
  surfaceCanvas.clear(skia.Color('transparent'));
  surfaceCanvas.scale(1 / mmPerPixel, -1 / mmPerPixel);
  surfaceCanvas.translate(-minX, -maxY);
  surfaceCanvas.drawPicture(picture);
  const image = surface.makeImageSnapshot();

  const imagePicture = recordPicture(
    skia,
    canvas => {
      canvas.translate(minX, maxY);
      canvas.scale(mmPerPixel, -mmPerPixel);
      canvas.drawImageOptions(image, 0, 0, LINEAR_FILTER, NO_MIPMAP);
    },
    bounds,
  );
  [image, surface, picture].forEach(object => object.dispose());
  return imagePicture;
}
