import { createFileError } from '#shared/application/ports';

const OPERATION_NAMES = ['read', 'readPrefix', 'write', 'append', 'create', 'list', 'remove'];

/**
 * Returns a view of the `FakeFileStore` whose operation at `failingIndex` fails halfway. With
 * `isCrash`, all later ones fail too, as if the process had ended.
 */
export function injectFileFailure(fileStore, { failingIndex, isCrash = false }) {
  const view = Object.assign(Object.create(fileStore), { operationCount: 0 });
  const partialEffects = {
    append: (path, text) => fileStore.append(path, text.slice(0, text.length / 2)),
    create: (directory, name) => isCrash && fileStore.create(directory, name, ''),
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
