import type {
  AssetStore,
  DeviceInfo,
  DocumentPicker,
  FileStore,
  HardwareInput,
  ImagePicker,
  KeyValueStore,
  PdfThumbnailer,
  ShareSheet,
} from '#shared/application/ports';
import type { HostedFileConverter } from './HostedFileConverter';
import type { SceneRenderer } from './SceneRenderer';

/** The adapters that an entry point passes to `App`. */
export interface AppServices {
  readonly assetStore: AssetStore;
  readonly deviceInfo: DeviceInfo;
  readonly documentPicker: DocumentPicker;
  readonly fileConverter: HostedFileConverter;
  readonly fileStore: FileStore;
  readonly hardwareInput: HardwareInput;
  readonly imagePicker: ImagePicker;
  readonly keyValueStore: KeyValueStore;
  readonly pdfThumbnailer: PdfThumbnailer;
  readonly sceneRenderer: SceneRenderer;
  readonly shareSheet: ShareSheet;
}
