import { getFamilyType, type Window } from '#features/model/domain';
import type { ElementDefinition } from '../ElementDefinition';
import { buildFillingSolids } from '../filling/buildFillingSolids';
import { FILLING_BEHAVIOUR } from '../filling/fillingBehaviour';
import { getFillingHandles } from '../filling/getFillingHandles';
import { getFillingLayout } from '../filling/getFillingLayout';
import { buildImportedSolids } from '../filling/importedFillings';
import { buildWindowParts } from './buildWindowParts';
import { buildWindowSymbol } from './buildWindowSymbol';

export const windowDefinition: ElementDefinition<Window> = {
  ...FILLING_BEHAVIOUR,
  labelKey: 'elements:categories.window',
  getHandles: getFillingHandles,
  buildPlanSymbol: buildWindowSymbol,
  buildSolids: (window, { model }) => {
    const layout = getFillingLayout(window, model);
    return (
      buildImportedSolids(window, layout, model) ??
      buildFillingSolids(
        layout,
        buildWindowParts(layout.shape),
        getFamilyType(model, window.typeId),
      )
    );
  },
};
