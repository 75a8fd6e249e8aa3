import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createDeviceFileConverter } from '#shared/infrastructure/converter';
import {
  deviceAssetStore,
  deviceHardwareInput,
  deviceImagePicker,
  deviceInfo,
} from '#shared/infrastructure/device';
import { filamentSceneRenderer } from '#shared/infrastructure/filament';
import { createFileServices, devicePdfThumbnailer } from '#shared/infrastructure/files';
import type { AppServices } from '#shared/services';
import { createDepthScanner } from './createDepthScanner';

export function createDeviceServices(): AppServices {
  const keyValueStore = createAsyncStorage('lintel');
  return {
    ...createFileServices(keyValueStore),
    assetStore: deviceAssetStore,
    depthScanner: createDepthScanner(),
    deviceInfo,
    fileConverter: createDeviceFileConverter(),
    hardwareInput: deviceHardwareInput,
    imagePicker: deviceImagePicker,
    keyValueStore,
    pdfThumbnailer: devicePdfThumbnailer,
    sceneRenderer: filamentSceneRenderer,
  };
}
