import wasmBytes from 'web-ifc/web-ifc.wasm';
import { createRequestHandler } from './createRequestHandler';
import { loadIfcApi } from './loadIfcApi';
import { runOperation } from './operations';

const wasmUrl = URL.createObjectURL(new Blob([wasmBytes], { type: 'application/wasm' }));

// The module compiles while the chunks of the request arrive.
const apiPromise = loadIfcApi(() => wasmUrl);

const handleRequestMessage = createRequestHandler(
  async (request, onProgress) => runOperation(await apiPromise, request, onProgress),
  message => self.postMessage(JSON.stringify(message)),
);

self.onmessage = ({ data }: MessageEvent<string>) => handleRequestMessage(JSON.parse(data));
