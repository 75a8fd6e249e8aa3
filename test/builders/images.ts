import { Skia } from '@shopify/react-native-skia';

/** Returns a PNG file whose left half is black and whose right half is white. */
export function createStripeImage(width = 64, height = 64) {
  const surface = Skia.Surface.Make(width, height);
  surface.getCanvas().clear(Skia.Color('white'));
  surface.getCanvas().drawRect({ x: 0, y: 0, width: width / 2, height }, Skia.Paint());
  return surface.makeImageSnapshot().encodeToBytes();
}

export function decodeTestImage(bytes) {
  return Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(bytes));
}
