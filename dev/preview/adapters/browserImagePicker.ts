import type { ImagePicker } from '#shared/application/ports';
import { selectFile } from './selectFile';

export const browserImagePicker: ImagePicker = {
  pickImage: async () => {
    const file = await selectFile('image/*');
    return file && new Uint8Array(await file.arrayBuffer());
  },
};
