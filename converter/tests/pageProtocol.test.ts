import { fromByteArray } from 'base64-js';
import {
  CHUNK_LENGTH,
  createPageConverter,
  IDLE_TIMEOUT_SECONDS,
  splitIntoChunks,
} from '#shared/application/conversion';
import { createFileError } from '#shared/application/ports';
import { RuleError } from '#shared/domain/errors';
import { createRequestHandler } from '../createRequestHandler';

const REQUEST = { operation: 'test', parameters: {} };

/** Connects the app's side of the protocol to the worker's. */
function connectConverter(runRequest) {
  const pages = [];
  const converter = createPageConverter(fromByteArray, listener => {
    const handleMessage = createRequestHandler(runRequest, message =>
      listener.onMessage(JSON.stringify(message)),
    );
    const page = {
      listener,
      postMessage: json => handleMessage(JSON.parse(json)),
      close: jest.fn(),
    };
    pages.push(page);
    Promise.resolve().then(listener.onLoad);
    return page;
  });
  return { converter, pages };
}

async function startEndlessConversion(options) {
  jest.useFakeTimers();
  const { converter, pages } = connectConverter(() => new Promise(() => {}));
  const errorCode = converter.runConversion(REQUEST, options).catch(error => error.code);
  await jest.advanceTimersByTimeAsync(0);
  return { errorCode, page: pages[0] };
}

afterEach(() => jest.useRealTimers());

test('bytes that span several chunks arrive unchanged', async () => {
  const bytes = Buffer.alloc(2 * CHUNK_LENGTH + 1, '00ff1080feab07', 'hex');
  const { converter } = connectConverter(request => bytes.equals(request.bytes));
  expect(await converter.runConversion({ ...REQUEST, bytes })).toBe(true);
});

test('parameters and results that span several chunks arrive unchanged', async () => {
  const parameters = { text: '墙"\n'.repeat(CHUNK_LENGTH / 2) };
  const { converter } = connectConverter(request => request.parameters);
  expect(await converter.runConversion({ ...REQUEST, parameters })).toEqual(parameters);
});

test('parameters with arrays and absent fields arrive as their JSON', async () => {
  const parameters = { absent: undefined, empty: [], 'a"b': [[1, 2], undefined, { name: '墙' }] };
  const { converter } = connectConverter(request => JSON.stringify(request.parameters));
  expect(await converter.runConversion({ ...REQUEST, parameters })).toBe(
    JSON.stringify(parameters),
  );
});

test('the first chunk is sent before the last item of a long array is serialised', async () => {
  const lastItem = { toJSON: jest.fn(() => 0) };
  const parameters = { items: ['a'.repeat(CHUNK_LENGTH), lastItem] };
  const postMessage = jest.fn();
  jest.useFakeTimers();
  createPageConverter(fromByteArray, listener => {
    Promise.resolve().then(listener.onLoad);
    return { postMessage, close: jest.fn() };
  }).runConversion({ ...REQUEST, parameters });
  await jest.advanceTimersByTimeAsync(0);
  expect(postMessage).toHaveBeenCalledTimes(1);
  expect(lastItem.toJSON).not.toHaveBeenCalled();
});

test('a chunk never ends inside a surrogate pair', () => {
  expect(splitIntoChunks(`${'a'.repeat(CHUNK_LENGTH - 1)}🏠`)[1]).toBe('🏠');
});

test('progress reaches the caller', async () => {
  const onProgress = jest.fn();
  const { converter } = connectConverter((_request, postProgress) => {
    postProgress(0.5);
    return null;
  });
  await converter.runConversion(REQUEST, { onProgress });
  expect(onProgress.mock.calls).toEqual([[0.5]]);
});

test('a refusal in the worker is a refusal in the app', async () => {
  const { converter } = connectConverter(() => {
    throw createFileError('fileTooLarge', 'too large');
  });
  const error = await converter.runConversion(REQUEST).catch(reason => reason);
  expect(error).toBeInstanceOf(RuleError);
  expect(error).toMatchObject({ namespace: 'files', code: 'fileTooLarge' });
});

test('aborting closes the page', async () => {
  const controller = new AbortController();
  const { errorCode, page } = await startEndlessConversion({ signal: controller.signal });
  controller.abort();
  expect(await errorCode).toBe('cancelled');
  expect(page.close).toHaveBeenCalled();
});

test('a page that sends nothing times out', async () => {
  const { errorCode } = await startEndlessConversion();
  jest.advanceTimersByTime(IDLE_TIMEOUT_SECONDS * 1000);
  expect(await errorCode).toBe('timeout');
});

test('progress restarts the timeout', async () => {
  const { page } = await startEndlessConversion();
  jest.advanceTimersByTime((IDLE_TIMEOUT_SECONDS - 1) * 1000);
  page.listener.onMessage(JSON.stringify({ type: 'progress', progress: 0.5 }));
  jest.advanceTimersByTime((IDLE_TIMEOUT_SECONDS - 1) * 1000);
  expect(page.close).not.toHaveBeenCalled();
});

test('the end of the process fails one conversion, and the next gets a new page', async () => {
  const runRequest = jest.fn(() => 'converted');
  const { converter, pages } = connectConverter(runRequest);
  runRequest.mockImplementationOnce(() => new Promise(() => pages[0].listener.onFailure('ended')));
  await expect(converter.runConversion(REQUEST)).rejects.toMatchObject({ code: 'processEnded' });
  expect(await converter.runConversion(REQUEST)).toBe('converted');
});

describe('a preloaded page', () => {
  async function preloadEchoWorker() {
    jest.useFakeTimers();
    const { converter, pages } = connectConverter(request => request.parameters);
    const stopUnusedWorker = converter.preloadWorker();
    await jest.advanceTimersByTimeAsync(0);
    return { converter, pages, stopUnusedWorker };
  }

  const parameters = { width: 900 };

  it('runs the next conversion', async () => {
    const { converter, pages } = await preloadEchoWorker();
    expect(await converter.runConversion({ ...REQUEST, parameters })).toEqual(parameters);
    expect(pages).toHaveLength(1);
  });

  it('runs a conversion that is requested before it has loaded', async () => {
    const page = { postMessage: jest.fn(), close: jest.fn() };
    const openPage = jest.fn(_listener => page);
    const converter = createPageConverter(fromByteArray, openPage);
    jest.useFakeTimers();
    converter.preloadWorker();
    converter.runConversion({ ...REQUEST, parameters });
    await jest.advanceTimersByTimeAsync(0);

    const [[listener]] = openPage.mock.calls;
    listener.onLoad();
    listener.onMessage('{"type":"ready"}');

    const texts = page.postMessage.mock.calls.map(([json]) => JSON.parse(json).text);
    expect(texts).toEqual(['', '{"width":900}']);
  });

  it('is not reused by a second conversion', async () => {
    const { converter, pages } = await preloadEchoWorker();
    await converter.runConversion(REQUEST);
    await converter.runConversion(REQUEST);
    expect(pages).toHaveLength(2);
  });

  it('is replaced if its process has ended', async () => {
    const { converter, pages } = await preloadEchoWorker();
    pages[0].listener.onFailure('terminated');
    expect(await converter.runConversion({ ...REQUEST, parameters })).toEqual(parameters);
    expect(pages).toHaveLength(2);
  });

  it('is closed if no conversion needs it', async () => {
    const { pages, stopUnusedWorker } = await preloadEchoWorker();
    stopUnusedWorker();
    await jest.advanceTimersByTimeAsync(0);
    expect(pages[0].close).toHaveBeenCalled();
  });
});
