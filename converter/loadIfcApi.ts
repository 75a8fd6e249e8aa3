import { IfcAPI, LogLevel } from 'web-ifc';

/** Without `getWasmUrl`, web-ifc reads the module from its package, which works only under Node. */
export async function loadIfcApi(getWasmUrl?: () => string): Promise<IfcAPI> {
  const api = new IfcAPI();
  const isSingleThreaded = true;
  await api.Init(getWasmUrl, isSingleThreaded);
  api.SetLogLevel(LogLevel.LOG_LEVEL_OFF);
  return api;
}
