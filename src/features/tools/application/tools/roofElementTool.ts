import { insertRoofElement } from '#features/elements/application';
import {
  createDormerDraft,
  createRoofWindowDraft,
  findRoofAt,
  fitToRoofFace,
} from '#features/elements/domain';
import type { Roof, RoofHostedElement } from '#features/model/domain';
import { isPlanView } from '#features/views/domain';
import { convertToLocalPoint } from '#shared/domain/geometry';
import { drawRegions } from '../../domain';
import type { Placement } from '../machines/placement/placementMachine';
import { startPlacementTool } from '../machines/placement/startPlacementTool';
import { pickElement } from '../pickElement';
import { drawPointerSnap, snapPointer } from '../snapPointer';
import type { ToolBehaviour, ToolPointer } from '../Tool';
import type { ToolHost } from '../ToolHost';

type RoofCategory = RoofHostedElement['category'];

export function createRoofElementTool(category: RoofCategory): ToolBehaviour {
  return {
    createDraft: (model, levelId) =>
      category === 'dormer'
        ? createDormerDraft(model, levelId)
        : createRoofWindowDraft(model, levelId),
    start: host =>
      startPlacementTool(host, {
        promptKey: 'tools:prompts.roofFace',
        hasSolids: true,
        findPlacement: pointer => findRoofPlacement(host, category, pointer),
      }),
  };
}

/** A plan also offers the roof above its cut, so that a dormer can be placed over its room. */
function findHostRoof(host: ToolHost, pointer: ToolPointer): Roof | undefined {
  return isPlanView(host.view.getView())
    ? findRoofAt(host.editor.model, pointer.point)
    : pickElement(host, pointer, ['roof']);
}

function findRoofPlacement(
  host: ToolHost,
  category: RoofCategory,
  pointer: ToolPointer,
): Placement | undefined {
  const roof = findHostRoof(host, pointer);
  if (!roof) {
    return undefined;
  }
  const snap = snapPointer(host, pointer, { ignoredIds: [roof.id] });
  const { x, y } = host.view.convertToModelPoint(snap.point);
  const draft = { ...host.getDraft(category), hostId: roof.id, point: { x, y } };
  const { element, outline, isValid } = fitToRoofFace(draft, host.editor.model);
  const ring = outline.map(point => convertToLocalPoint(host.view.getFrame(), point));
  return {
    command: insertRoofElement(element),
    drawPreview: () => [
      ...drawRegions(ring.length > 0 ? [[ring]] : [], isValid ? 'accent' : 'error'),
      ...drawPointerSnap(host, snap),
    ],
  };
}
