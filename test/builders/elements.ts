import { insertHostedElement } from '#features/elements/application';
import { commitCommand } from './createTestEditor';

function addHostedElement(editor, fields) {
  return commitCommand(editor, insertHostedElement(fields));
}

/** Adds a 900 x 2100 door whose centre is `offsetAlong` from the wall's start, and returns its id. */
export function addDoor(editor, hostWallId, offsetAlong, fields = {}) {
  return addHostedElement(editor, { category: 'door', hostWallId, offsetAlong, ...fields });
}

/** The window is 1200 x 1200, with a sill of 900. */
export function addWindow(editor, hostWallId, offsetAlong, fields = {}) {
  return addHostedElement(editor, { category: 'window', hostWallId, offsetAlong, ...fields });
}

/** The opening is 1000 x 2100. */
export function addOpening(editor, hostWallId, offsetAlong, fields = {}) {
  return addHostedElement(editor, { category: 'opening', hostWallId, offsetAlong, ...fields });
}
