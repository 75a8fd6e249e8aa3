import { pick, pickDirectory, type BookmarkingResponse } from '@react-native-documents/picker';
import type { DocumentPicker } from '#shared/application/ports';
import { mapFileErrors } from './fileErrors';
import type { FileLocator } from './FileLocator';
import type { Grant } from './GrantStore';
import { ignoreCancellation } from './ignoreCancellation';
import { isContentUri } from './uris';

/** Without a bookmark or a persisted permission, the URI is still valid until the app quits. */
function createGrant(response: { uri: string } & BookmarkingResponse, isDirectory: boolean): Grant {
  const { uri } = response;
  return response.bookmarkStatus === 'success' && !isContentUri(uri)
    ? { uri, isDirectory, bookmark: response.bookmark }
    : { uri, isDirectory };
}

export function createDeviceDocumentPicker(locator: FileLocator): DocumentPicker {
  return {
    // There is no type filter, because Android providers know no MIME type for `.lintel`.
    pickFile: () =>
      mapFileErrors('fileUnreadable', () =>
        pick({ mode: 'open', requestLongTermAccess: true }).then(
          ([response]) => locator.registerGrant(createGrant(response, false)),
          ignoreCancellation,
        ),
      ),
    pickDirectory: () =>
      mapFileErrors('permissionDenied', () =>
        pickDirectory({ requestLongTermAccess: true }).then(
          response => locator.registerGrant(createGrant(response, true)),
          ignoreCancellation,
        ),
      ),
  };
}
