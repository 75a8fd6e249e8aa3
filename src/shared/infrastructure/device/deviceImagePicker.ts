import { launchImageLibrary } from 'react-native-image-picker';
import { toByteArray } from 'react-native-quick-base64';
import type { ImagePicker } from '#shared/application/ports';

/** Limits the base64 text that a full-size photograph would pass to JavaScript. */
const MAXIMUM_SIDE_PIXELS = 2048;

/** The system pickers run outside the app, so neither platform asks for a permission. */
export const deviceImagePicker: ImagePicker = {
  pickImage: async (maximumSidePixels = MAXIMUM_SIDE_PIXELS) => {
    const { didCancel, errorCode, errorMessage, assets } = await launchImageLibrary({
      mediaType: 'photo',
      includeBase64: true,
      maxWidth: maximumSidePixels,
      maxHeight: maximumSidePixels,
      // Converts HEIC, which Skia cannot decode, to JPEG.
      assetRepresentationMode: 'compatible',
    });
    if (errorCode) {
      throw new Error(`launchImageLibrary failed with errorCode "${errorCode}": ${errorMessage}`);
    }
    return didCancel ? undefined : toByteArray(assets?.[0]?.base64 ?? '');
  },
};
