import { createRebar } from '#features/elements/application';
import {
  createRebarDraft,
  findConcreteBody,
  REBAR_HOST_CATEGORIES,
} from '#features/elements/domain';
import type { Rebar } from '#features/model/domain';
import { drawOutline, type EditableValue } from '../../../domain';
import type { Placement } from '../../machines/placement/placementMachine';
import { startPlacementTool } from '../../machines/placement/startPlacementTool';
import type { ToolBehaviour, ToolStarter } from '../../Tool';
import type { ToolHost } from '../../ToolHost';
import { pickElements } from './pickElements';

export const REBAR_TOOL: ToolBehaviour = {
  createDraft: createRebarDraft,
  start: createStarter('straight'),
  modes: [
    { id: 'straightBars' },
    { id: 'stirrups', start: createStarter('stirrup') },
    { id: 'barMat', start: createStarter('mat') },
  ],
};

function createStarter(shape: Rebar['shape']): ToolStarter {
  return host =>
    startPlacementTool(host, {
      promptKey: 'structure:prompts.rebar',
      hasSolids: true,
      findPlacement: pointer => {
        const elements = pickElements(host, pointer, REBAR_HOST_CATEGORIES);
        // An unsuitable element is still taken last, so that the refusal gives the reason.
        const element =
          elements.find(candidate =>
            findConcreteBody(host.editor.model, candidate.id)?.shapes.includes(shape),
          ) ?? elements[0];
        return (
          element &&
          createRebarPlacement(host, { ...host.getDraft('rebar'), shape, hostId: element.id })
        );
      },
    });
}

function createRebarPlacement(host: ToolHost, rebar: Rebar): Placement {
  const createValue = (
    field: 'cover' | 'count' | 'spacing',
    labelKey: string,
  ): EditableValue<Placement> => ({
    key: field,
    kind: field === 'count' ? 'number' : 'length',
    labelKey,
    value: rebar[field],
    position: null,
    applyValue: value => createRebarPlacement(host, { ...rebar, [field]: value }),
  });
  return {
    command: createRebar(rebar),
    drawPreview: () => drawOutline(host.view.getRecordOutline(rebar.hostId)),
    listValues: () => [
      createValue(rebar.distribution, `structure:distribution.${rebar.distribution}`),
      createValue('cover', 'elements:parameters.cover'),
    ],
  };
}
