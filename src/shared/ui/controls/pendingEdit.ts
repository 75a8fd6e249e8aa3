const commitListeners = new Set<() => void>();

/** Returns the function that removes `commitEdit`. */
export function registerPendingEdit(commitEdit: () => void): () => void {
  commitListeners.add(commitEdit);
  return () => commitListeners.delete(commitEdit);
}

/**
 * On a device a button does not take the focus from a text field. Call this when its press begins,
 * so that its action sees what was typed.
 */
export function commitPendingEdits(): void {
  commitListeners.forEach(commitEdit => commitEdit());
}
