import type { Window } from '#features/model/domain';
import type { ElementDefinition } from '../ElementDefinition';
import { createFillingGeometry } from '../filling/createFillingGeometry';
import { FILLING_BEHAVIOUR } from '../filling/fillingBehaviour';
import { getFillingHandles } from '../filling/getFillingHandles';
import { buildWindowParts } from './buildWindowParts';
import { buildWindowSymbol } from './buildWindowSymbol';

export const windowDefinition: ElementDefinition<Window> = {
  ...FILLING_BEHAVIOUR,
  ...createFillingGeometry(buildWindowParts),
  labelKey: 'elements:categories.window',
  getHandles: getFillingHandles,
  buildPlanSymbol: buildWindowSymbol,
};
