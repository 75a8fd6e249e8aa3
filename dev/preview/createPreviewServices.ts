import type { AppServices } from '#shared/services';
import { version } from '../../package.json';
import { browserDocumentPicker } from './adapters/browserDocumentPicker';
import { browserFileConverter } from './adapters/browserFileConverter';
import { browserFileStore } from './adapters/browserFileStore';
import { browserHardwareInput } from './adapters/browserHardwareInput';
import { browserImagePicker } from './adapters/browserImagePicker';
import { browserIncomingFiles } from './adapters/browserIncomingFiles';
import { browserPdfThumbnailer } from './adapters/browserPdfThumbnailer';
import { browserShareSheet } from './adapters/browserShareSheet';
import { browserSceneRenderer } from './adapters/filament/browserSceneRenderer';
import { PreviewDepthScanner } from './adapters/PreviewDepthScanner';

export function createPreviewServices(): AppServices {
  return {
    assetStore: {
      readBytes: async assetPath => {
        const response = await fetch(`/bundled/${assetPath}`);
        return new Uint8Array(await response.arrayBuffer());
      },
    },
    depthScanner: new PreviewDepthScanner(new URLSearchParams(location.search).get('scanner')),
    deviceInfo: {
      getAppVersion: () => version,
      getLanguageTags: () => navigator.languages,
      // Browsers do not tell the measurement system.
      isMetricRegion: () => true,
      // Browsers tell neither the size of the memory nor when it is low.
      getTotalMemoryBytes: () => Infinity,
      subscribeToMemoryWarning: () => () => undefined,
    },
    documentPicker: browserDocumentPicker,
    fileConverter: browserFileConverter,
    fileStore: browserFileStore,
    hardwareInput: browserHardwareInput,
    imagePicker: browserImagePicker,
    incomingFiles: browserIncomingFiles,
    keyValueStore: {
      getItem: async key => localStorage.getItem(key),
      setItem: async (key, value) => localStorage.setItem(key, value),
    },
    pdfThumbnailer: browserPdfThumbnailer,
    sceneRenderer: browserSceneRenderer,
    shareSheet: browserShareSheet,
  };
}
