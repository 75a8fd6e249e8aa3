import { createFooting } from '#features/elements/application';
import {
  createFootingDraft,
  fitFootingToHost,
  getFootingLayout,
  listHostedParts,
} from '#features/elements/domain';
import type { Category, Footing, Id } from '#features/model/domain';
import type { Primitive } from '#shared/domain/display-list';
import { isPlanFrame } from '#shared/domain/geometry';
import { drawOutline, drawRegions } from '../../../domain';
import type { Placement } from '../../machines/placement/placementMachine';
import { startPlacementTool } from '../../machines/placement/startPlacementTool';
import { startPickSetTool } from '../../machines/startPickSetTool';
import type { RunningTool, ToolBehaviour } from '../../Tool';
import type { ToolHost } from '../../ToolHost';
import { pickElements } from './pickElements';

const HOST_CATEGORIES: readonly Category[] = ['column', 'wall'];

export const FOOTING_TOOL: ToolBehaviour = {
  createDraft: createFootingDraft,
  shouldKeepSelection: true,
  modes: [{ id: 'oneByOne' }, { id: 'severalHosts', start: startWithSeveralHosts }],
  start: host =>
    startPlacementTool(host, {
      promptKey: 'structure:prompts.footing',
      hasSolids: true,
      findPlacement: pointer => {
        const [element] = pickElements(host, pointer, HOST_CATEGORIES);
        const footing = element && { ...host.getDraft('footing'), hostId: element.id };
        return (
          footing && createFootingPlacement(host, fitFootingToHost(host.editor.model, footing))
        );
      },
    }),
};

function drawFooting(host: ToolHost, footing: Footing): Primitive[] {
  return isPlanFrame(host.view.getFrame())
    ? drawRegions([getFootingLayout(footing, host.editor.model).base.getRegion()])
    : drawOutline(host.view.getRecordOutline(footing.hostId));
}

function createFootingPlacement(host: ToolHost, footing: Footing): Placement {
  return {
    command: createFooting(footing),
    drawPreview: () => drawFooting(host, footing),
    listValues: () => [
      {
        key: 'stemHeight',
        kind: 'length',
        labelKey: 'elements:parameters.stemHeight',
        value: footing.stemHeight,
        position: null,
        applyValue: stemHeight => createFootingPlacement(host, { ...footing, stemHeight }),
      },
    ],
  };
}

function startWithSeveralHosts(host: ToolHost): RunningTool {
  const { model } = host.editor;
  const listFootings = (hostIds: readonly Id[]): Footing[] =>
    hostIds.map(hostId => fitFootingToHost(model, { ...host.getDraft('footing'), hostId }));
  return startPickSetTool(host, {
    promptKey: 'structure:prompts.footings',
    isPickable: id =>
      HOST_CATEGORIES.some(category => category === model.findRecord('elements', id)?.category) &&
      listHostedParts(model, id, 'footing').length === 0,
    drawPreview: hostIds => listFootings(hostIds).flatMap(footing => drawFooting(host, footing)),
    createCommand: hostIds => {
      const commands = listFootings(hostIds).map(createFooting);
      return transaction => commands.map(command => command(transaction));
    },
  });
}
