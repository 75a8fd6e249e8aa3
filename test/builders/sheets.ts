import { unwrapResult } from '#features/editor/application';
import {
  addPlacement,
  createPlacement,
  createSheet,
  SheetDrawer,
} from '#features/sheets/application';
import { completeJob } from '#shared/domain/job';
import { createTestTextContext } from './createTestTextContext';

/** Adds the A3 sheet "A-101 Plans", unless `fields` says otherwise. Each placement needs a `viewId`. */
export function addSheet(editor, { placements = [], ...fields } = {}) {
  const input = {
    number: 'A-101',
    name: 'Plans',
    size: 'A3',
    orientation: 'landscape',
    layout: 'corner',
    titleFields: {},
    ...fields,
  };
  const sheetId = unwrapResult(editor.runTransaction(createSheet(input)));
  for (const placementFields of placements) {
    const placement = {
      ...createPlacement(editor.model, placementFields.viewId),
      ...placementFields,
    };
    unwrapResult(editor.runTransaction(addPlacement(sheetId, placement)));
  }
  return sheetId;
}

export function createTestDrawer(editor) {
  return new SheetDrawer(editor, createTestTextContext());
}

export function drawTestSheet(editor, sheetId, drawer = createTestDrawer(editor)) {
  return completeJob(drawer.drawSheet(editor.model.getRecord('sheets', sheetId)));
}
