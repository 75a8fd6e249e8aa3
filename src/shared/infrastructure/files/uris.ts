/** `ProjectDocumentsProvider` on Android uses absolute file paths as its document ids. */
const OWN_AUTHORITY = 'app.lintel.documents';

const CONTENT_URI_PATTERN = /^content:\/\/([^/]+)\/.*?([^/]+)$/;

export function isContentUri(uri: string): boolean {
  return uri.startsWith('content://');
}

export function createFileUri(absolutePath: string): string {
  return `file://${absolutePath.split('/').map(encodeURIComponent).join('/')}`;
}

export function appendFileName(directoryUri: string, fileName: string): string {
  return `${directoryUri.replace(/\/$/, '')}/${encodeURIComponent(fileName)}`;
}

/** Returns the same string for all URIs of one file or directory. */
export function getLocationKey(uri: string): string {
  const match = CONTENT_URI_PATTERN.exec(uri);
  if (match) {
    // The last segment is the document id, in a document URI and in a tree URI.
    const [, authority, encodedId] = match;
    const documentId = decodeURIComponent(encodedId);
    return authority === OWN_AUTHORITY ? documentId.normalize() : `${authority}:${documentId}`;
  }
  // On iOS, /var is a link to /private/var, and URLs have decomposed accents.
  return decodeURIComponent(uri.replace(/^file:\/\/(\/private)?|\/$/g, '')).normalize();
}
