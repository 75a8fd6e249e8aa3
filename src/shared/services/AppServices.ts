import type {
  AssetStore,
  DeviceInfo,
  DocumentPicker,
  FileStore,
  HardwareInput,
  ImagePicker,
  IncomingFiles,
  KeyValueStore,
  PdfThumbnailer,
  ShareSheet,
} from '#shared/application/ports';
import type { HostedDepthScanner } from './HostedDepthScanner';
import type { HostedFileConverter } from './HostedFileConverter';
import type { SceneRenderer } from './SceneRenderer';

/** The adapters that an entry point passes to `App`. */
export interface AppServices {
  readonly assetStore: AssetStore;
  /** Absent on Android, which has no API that detects rooms. */
  readonly depthScanner?: HostedDepthScanner;
  readonly deviceInfo: DeviceInfo;
  readonly documentPicker: DocumentPicker;
  readonly fileConverter: HostedFileConverter;
  readonly fileStore: FileStore;
  readonly hardwareInput: HardwareInput;
  readonly imagePicker: ImagePicker;
  readonly incomingFiles: IncomingFiles;
  readonly keyValueStore: KeyValueStore;
  readonly pdfThumbnailer: PdfThumbnailer;
  readonly sceneRenderer: SceneRenderer;
  readonly shareSheet: ShareSheet;
}
