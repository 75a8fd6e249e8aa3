import { toByteArray } from 'base64-js';
import {
  serializeError,
  splitIntoChunks,
  type RequestMessage,
  type ResponseMessage,
} from '#shared/application/conversion';
import type { ConversionRequest } from '#shared/application/ports';

const PROGRESS_STEP = 0.01;

/** Returns the handler that assembles one request from its messages, runs it and answers. */
export function createRequestHandler(
  runRequest: (request: ConversionRequest, onProgress: (progress: number) => void) => unknown,
  postMessage: (message: ResponseMessage) => void,
): (message: RequestMessage) => Promise<void> {
  const base64Chunks: string[] = [];
  const parameterChunks: string[] = [];
  let postedProgress = 0;

  function postProgress(progress: number): void {
    if (progress >= postedProgress + PROGRESS_STEP) {
      postedProgress = progress;
      postMessage({ type: 'progress', progress });
    }
  }

  async function processRequest(operation: string): Promise<void> {
    const bytes = toByteArray(base64Chunks.splice(0).join(''));
    const parameters = JSON.parse(parameterChunks.splice(0).join(''));
    const result = await runRequest({ operation, parameters, bytes }, postProgress);
    for (const text of splitIntoChunks(JSON.stringify(result))) {
      postMessage({ type: 'resultChunk', text });
    }
    postMessage({ type: 'end' });
  }

  return async message => {
    switch (message.type) {
      case 'bytesChunk':
        base64Chunks.push(message.base64);
        postMessage({ type: 'ready' });
        break;
      case 'parametersChunk':
        parameterChunks.push(message.text);
        postMessage({ type: 'ready' });
        break;
      case 'start':
        await processRequest(message.operation).catch(error => postMessage(serializeError(error)));
        break;
    }
  };
}
