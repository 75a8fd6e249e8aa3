import { serializeError } from '#shared/application/conversion';
import { createConversionError } from '#shared/application/ports';

/** The bundle of `worker.ts`, which `buildPage.js` defines. */
declare const WORKER_SOURCE: string;

/** The bridge that react-native-webview adds to the page. */
declare const ReactNativeWebView: { postMessage(json: string): void };

let worker: Worker | undefined;

function postError(error: unknown): void {
  ReactNativeWebView.postMessage(JSON.stringify(serializeError(error)));
}

function startWorker(): Worker {
  // Lockdown Mode on iOS removes the global.
  if (typeof WebAssembly === 'undefined') {
    throw createConversionError('noWebAssembly', 'WebAssembly is undefined');
  }
  const source = new Blob([WORKER_SOURCE], { type: 'text/javascript' });
  const newWorker = new Worker(URL.createObjectURL(source));
  newWorker.onmessage = ({ data }) => ReactNativeWebView.postMessage(data);
  newWorker.onerror = ({ message }) => postError(createConversionError('processEnded', message));
  return newWorker;
}

function forwardMessage(event: Event): void {
  try {
    worker ??= startWorker();
    worker.postMessage((event as MessageEvent<string>).data);
  } catch (error) {
    postError(error);
  }
}

// react-native-webview dispatches on `window` on iOS, and on `document` on Android.
window.addEventListener('message', forwardMessage);
document.addEventListener('message', forwardMessage);
