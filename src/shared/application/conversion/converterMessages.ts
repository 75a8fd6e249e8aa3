import { RuleError } from '#shared/domain/errors';

/** A WebView evaluates each message as a script, so large content travels in chunks. */
export const CHUNK_LENGTH = 1_000_000;

/** From the app to the converter page, which answers each chunk with `ready`. */
export type RequestMessage =
  | { readonly type: 'bytesChunk'; readonly base64: string }
  | { readonly type: 'parametersChunk'; readonly text: string }
  | { readonly type: 'start'; readonly operation: string };

interface ErrorMessage {
  readonly type: 'error';
  readonly message: string;
  readonly rule?: Pick<RuleError, 'namespace' | 'code' | 'parameters'>;
}

/** From the converter page to the app. */
export type ResponseMessage =
  | { readonly type: 'ready' | 'end' }
  | { readonly type: 'progress'; readonly progress: number }
  | { readonly type: 'resultChunk'; readonly text: string }
  | ErrorMessage;

/** Keeps each surrogate pair in one chunk, because the native bridge converts chunks to UTF-8. */
export function splitIntoChunks(text: string): string[] {
  const chunks: string[] = [];
  for (let start = 0; start < text.length;) {
    const isInsideSurrogatePair = (text.codePointAt(start + CHUNK_LENGTH - 1) ?? 0) > 0xffff;
    const end = start + CHUNK_LENGTH - (isInsideSurrogatePair ? 1 : 0);
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
}

export function serializeError(error: unknown): ErrorMessage {
  if (error instanceof RuleError) {
    const { message, namespace, code, parameters } = error;
    return { type: 'error', message, rule: { namespace, code, parameters } };
  }
  return { type: 'error', message: String(error) };
}

export function deserializeError({ message, rule }: ErrorMessage): Error {
  return rule ? new RuleError({ ...rule, message }) : new Error(message);
}
