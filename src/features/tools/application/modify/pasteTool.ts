import { convertClipboardToScope, pasteClipboard } from '#features/editor/application';
import { createTranslation, isSamePoint2, subtract2, type Point2 } from '#shared/domain/geometry';
import { getToleranceMm, SINGLE_LINE_SHAPE, type Snap } from '../../domain';
import { getWorkLevelId } from '../getWorkLevelId';
import type { Placement } from '../machines/placement/placementMachine';
import { startPlacementTool } from '../machines/placement/startPlacementTool';
import { drawPointerSnap, snapPointer } from '../snapPointer';
import type { ToolBehaviour } from '../Tool';
import type { ClipboardContent, ToolHost } from '../ToolHost';
import { findSceneCommand, previewEdit, type PendingEdit } from './previewEdit';

/** The original position attracts the pointer, so that a paste on another level can be aligned. */
export const PASTE_TOOL: ToolBehaviour = {
  start: host => {
    const content = host.getClipboard();
    return startPlacementTool(host, {
      promptKey: content ? 'tools:prompts.paste' : 'tools:prompts.emptyClipboard',
      hasSolids:
        content &&
        findSceneCommand(host, createPasteEdit(host, content, content.basePoint)) !== undefined,
      findPlacement: pointer => {
        if (!content) {
          return undefined;
        }
        const { basePoint } = content;
        const snap: Snap = isSamePoint2(pointer.point, basePoint, getToleranceMm('snap', pointer))
          ? { point: basePoint, causes: [{ name: 'alignment' }] }
          : snapPointer(host, pointer, { anchor: basePoint, isBaseLinePreferred: true });
        return createPastePlacement(host, content, snap.point, snap);
      },
    });
  },
};

function createPasteEdit(
  host: ToolHost,
  { clipboard, basePoint, outlines }: ClipboardContent,
  target: Point2,
): PendingEdit {
  const offset = subtract2(target, basePoint);
  const levelId = getWorkLevelId(host.view.getView(), host.editor.model);
  return {
    command: pasteClipboard({
      clipboard: convertClipboardToScope(clipboard, host.editor.model),
      levelId,
      offset,
      viewId: host.view.getView().id,
    }),
    ids: clipboard.entries.map(({ record }) => record.id),
    outlines,
    transforms: [createTranslation(offset)],
  };
}

function createPastePlacement(
  host: ToolHost,
  content: ClipboardContent,
  target: Point2,
  snap?: Snap,
): Placement {
  const edit = createPasteEdit(host, content, target);
  return {
    command: edit.command,
    drawPreview: () => [...previewEdit(host, edit).overlay, ...drawPointerSnap(host, snap)],
    listValues: () =>
      SINGLE_LINE_SHAPE.listValues(
        [content.basePoint, target],
        host.getEnvironment().mmPerPoint,
      ).map(value => ({
        ...value,
        position: null,
        dimension: undefined,
        applyValue: typedValue =>
          createPastePlacement(host, content, value.applyValue(typedValue)[1]),
      })),
  };
}
