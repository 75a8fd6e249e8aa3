import type {
  AssetStore,
  DeviceInfo,
  DocumentPicker,
  FileStore,
  KeyValueStore,
  ShareSheet,
} from '#shared/application/ports';

/** The adapters that an entry point passes to `App`. */
export interface AppServices {
  readonly assetStore: AssetStore;
  readonly deviceInfo: DeviceInfo;
  readonly documentPicker: DocumentPicker;
  readonly fileStore: FileStore;
  readonly keyValueStore: KeyValueStore;
  readonly shareSheet: ShareSheet;
}
