import { createTaskQueue } from '../jobs';
import {
  createConversionError,
  type ConversionOptions,
  type ConversionRequest,
  type FileConverter,
} from '../ports';
import {
  CHUNK_LENGTH,
  deserializeError,
  splitIntoChunks,
  type RequestMessage,
  type ResponseMessage,
} from './converterMessages';
import type { OpenConverterPage } from './ConverterPage';
import { generateJsonSegments } from './generateJsonSegments';
import { PreloadedPage } from './PreloadedPage';

/** The longest time without a message from the page. */
export const IDLE_TIMEOUT_SECONDS = 180;

const BYTES_PER_CHUNK = (CHUNK_LENGTH * 3) / 4;

/** A device passes a native one, because JavaScript takes 140 ms per MB on Hermes. */
type Base64Encoder = (bytes: Uint8Array) => string;

/**
 * Runs conversions one at a time, each in a new page. Closing the page stops a worker that hangs,
 * and releases the WebAssembly memory, which never shrinks.
 */
export function createPageConverter(
  encodeBase64: Base64Encoder,
  openPage: OpenConverterPage,
): FileConverter {
  const enqueueTask = createTaskQueue();
  let preloadedPage: PreloadedPage | undefined;

  const acquirePage: OpenConverterPage = listener => {
    const page = preloadedPage?.claimPage(listener) ?? openPage(listener);
    preloadedPage = undefined;
    return page;
  };

  function closePreloadedPage(): void {
    enqueueTask(async () => {
      preloadedPage?.closePage();
      preloadedPage = undefined;
    });
  }

  return {
    preloadWorker: () => {
      // The queue ensures that only one page is open.
      enqueueTask(async () => {
        preloadedPage ??= new PreloadedPage(openPage);
      });
      return closePreloadedPage;
    },
    runConversion: (request, options = {}) =>
      enqueueTask(() =>
        runInPage(acquirePage, generateRequestMessages(request, encodeBase64), options),
      ),
  };
}

function runInPage(
  openPage: OpenConverterPage,
  requestMessages: Iterator<RequestMessage>,
  { signal, onProgress }: ConversionOptions,
): Promise<unknown> {
  return new Promise((resolve, reject) => {
    const resultChunks: string[] = [];
    const page = openPage({
      onLoad: sendNextMessage,
      onMessage: json => handleMessage(JSON.parse(json)),
      onFailure: reason => failConversion(createConversionError('processEnded', reason)),
    });

    // Counting ticks leaves out the time in which the app, and the page with it, is suspended.
    let idleSeconds = 0;
    const timer = setInterval(() => {
      idleSeconds += 1;
      if (idleSeconds >= IDLE_TIMEOUT_SECONDS) {
        failConversion(createConversionError('timeout', `no message for ${idleSeconds} s`));
      }
    }, 1000);

    signal?.addEventListener('abort', cancelConversion);
    if (signal?.aborted) {
      cancelConversion();
    }

    function sendNextMessage(): void {
      const step = requestMessages.next();
      if (!step.done) {
        page.postMessage(JSON.stringify(step.value));
      }
    }

    function handleMessage(message: ResponseMessage): void {
      idleSeconds = 0;
      switch (message.type) {
        case 'ready':
          sendNextMessage();
          break;
        case 'progress':
          onProgress?.(message.progress);
          break;
        case 'resultChunk':
          resultChunks.push(message.text);
          break;
        case 'end':
          closePage();
          resolve(JSON.parse(resultChunks.join('')));
          break;
        case 'error':
          failConversion(deserializeError(message));
          break;
      }
    }

    function cancelConversion(): void {
      failConversion(createConversionError('cancelled', 'signal was aborted'));
    }

    function failConversion(error: Error): void {
      closePage();
      reject(error);
    }

    function closePage(): void {
      clearInterval(timer);
      signal?.removeEventListener('abort', cancelConversion);
      page.close();
    }
  });
}

function* generateRequestMessages(
  { operation, parameters, bytes = new Uint8Array() }: ConversionRequest,
  encodeBase64: Base64Encoder,
): Generator<RequestMessage, void> {
  for (let start = 0; start < bytes.length; start += BYTES_PER_CHUNK) {
    const base64 = encodeBase64(bytes.subarray(start, start + BYTES_PER_CHUNK));
    yield { type: 'bytesChunk', base64 };
  }
  for (const segment of generateJsonSegments(parameters)) {
    for (const text of splitIntoChunks(segment)) {
      yield { type: 'parametersChunk', text };
    }
  }
  yield { type: 'start', operation };
}
