export * from './driver/driverSteps';
export * from './driver/EditorDriver';
export * from './session/createToolSession';
export { KEY_BINDINGS, type KeyBinding } from './session/keyBindings';
export * from './session/ToolSession';
export { drawPointerSnap, snapPointer } from './snapPointer';
export type * from './Tool';
export type { ToolEnvironment, ToolHost, WorkspaceRequest } from './ToolHost';
export { listToolEntries, TOOL_TABLE } from './toolTable';
