import { createFileError } from '#shared/application/ports';

const OPERATION_NAMES = [
  'read',
  'readPrefix',
  'write',
  'appendText',
  'createFile',
  'list',
  'deleteFile',
];

/**
 * Returns a view of the `FakeFileStore` whose operation at `failingIndex` fails halfway. With
 * `isCrash`, all later ones fail too, as if the process had ended.
 */
export function injectFileFailure(fileStore, { failingIndex, isCrash = false }) {
  const view = Object.assign(Object.create(fileStore), { operationCount: 0 });
  const partialEffects = {
    appendText: (path, text) => fileStore.appendText(path, text.slice(0, text.length / 2)),
    createFile: (directory, name) => isCrash && fileStore.createFile(directory, name, ''),
  };
  for (const name of OPERATION_NAMES) {
    view[name] = async (...args) => {
      const index = view.operationCount++;
      if (index === failingIndex) {
        await partialEffects[name]?.(...args);
      }
      if (index === failingIndex || (isCrash && index > failingIndex)) {
        throw createFileError('writeFailed', `injected failure of ${name} at index ${index}`);
      }
      return fileStore[name](...args);
    };
  }
  return view;
}
