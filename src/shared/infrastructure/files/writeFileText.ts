import type { NativeFiles } from 'lintel-native';
import type { FileText } from '#shared/application/ports';

let bufferCount = 0;

/** Passing a string to native code blocks the JavaScript thread, so each segment has its own call. */
export async function writeFileText(
  nativeFiles: NativeFiles,
  uri: string,
  text: FileText,
): Promise<void> {
  const segments = [text].flat();
  if (segments.length <= 1) {
    return nativeFiles.writeText(uri, segments[0] ?? '');
  }
  const bufferId = String(bufferCount++);
  for (const segment of segments) {
    await nativeFiles.appendToBuffer(bufferId, segment);
  }
  return nativeFiles.writeBuffer(uri, bufferId);
}
