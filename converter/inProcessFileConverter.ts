import type { IfcAPI } from 'web-ifc';
import type { FileConverter } from '#shared/application/ports';
import { loadIfcApi } from './loadIfcApi';
import { runOperation } from './operations';

let apiPromise: Promise<IfcAPI> | undefined;

/** Runs the worker's operations under Node, for tests and the command line. It cannot be aborted. */
export const inProcessFileConverter: FileConverter = {
  runConversion: async (request, { onProgress = () => {} } = {}) => {
    apiPromise ??= loadIfcApi();
    const parameters = copyThroughJson(request.parameters);
    return copyThroughJson(runOperation(await apiPromise, { ...request, parameters }, onProgress));
  },
};

/** Loses what the messages of the worker would lose. */
function copyThroughJson<Value>(value: Value): Value {
  return JSON.parse(JSON.stringify(value));
}
