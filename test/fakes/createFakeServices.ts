import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { FakeDeviceInfo } from './FakeDeviceInfo';
import { FakeFileStore } from './FakeFileStore';
import { FakeHardwareInput } from './FakeHardwareInput';
import { FakeIncomingFiles } from './FakeIncomingFiles';
import { fakePdfThumbnailer } from './fakePdfThumbnailer';
import { FakeSceneRenderer } from './FakeSceneRenderer';

export function createFakeServices(overrides = {}) {
  const storedValues = new Map();
  return {
    assetStore: {
      readBytes: async assetPath =>
        new Uint8Array(readFileSync(join(__dirname, '../../assets', assetPath))),
    },
    deviceInfo: new FakeDeviceInfo(),
    documentPicker: {
      pickFile: jest.fn(async () => undefined),
      pickDirectory: jest.fn(async () => undefined),
    },
    fileConverter: {
      // Loaded on first use, because web-ifc takes a second to load and few tests need it.
      runConversion: (request, options) =>
        require('../../converter/inProcessFileConverter').inProcessFileConverter.runConversion(
          request,
          options,
        ),
    },
    fileStore: new FakeFileStore(),
    hardwareInput: new FakeHardwareInput(),
    imagePicker: { pickImage: jest.fn(async () => undefined) },
    incomingFiles: new FakeIncomingFiles(),
    keyValueStore: {
      getItem: async key => storedValues.get(key) ?? null,
      setItem: async (key, value) => {
        storedValues.set(key, value);
      },
    },
    pdfThumbnailer: fakePdfThumbnailer,
    sceneRenderer: new FakeSceneRenderer(),
    shareSheet: { shareFile: jest.fn(async () => true), saveFile: jest.fn(async () => true) },
    ...overrides,
  };
}
