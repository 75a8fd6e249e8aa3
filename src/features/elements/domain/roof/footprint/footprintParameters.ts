import isEqual from 'fast-deep-equal';
import { roofFormSchema } from '#features/model/domain';
import type { FootprintRoof, ParameterDescriptor } from '#features/model/domain';
import { createLengthFieldParameter } from '../../parameters';
import { listEaveOverhangs } from './footprintEdges';
import { getFormSlopes } from './getFormSlopes';

const MIXED_CHOICE = { value: 'mixed', labelKey: 'roofs:mixed' };

/** Returns the standard form that has the roof's gables. */
function findForm(roof: FootprintRoof): FootprintRoof['form'] | undefined {
  const slopes = roof.slopes.map(loop => loop.map(slope => slope && roof.slope));
  const forms = [roof.form, ...roofFormSchema.options];
  return forms.find(form => isEqual(slopes, getFormSlopes({ ...roof, form })));
}

export const FOOTPRINT_PARAMETERS: readonly ParameterDescriptor<FootprintRoof>[] = [
  {
    key: 'roofForm',
    labelKey: 'roofs:parameters.form',
    group: 'constraints',
    kind: 'choice',
    isToolOption: true,
    listChoices: roof => [
      ...roofFormSchema.options.map(value => ({ value, labelKey: `roofs:forms.${value}` })),
      ...(findForm(roof) ? [] : [MIXED_CHOICE]),
    ],
    getValue: roof => findForm(roof) ?? MIXED_CHOICE.value,
    setValue: (draft, form) => {
      if (form !== MIXED_CHOICE.value) {
        draft.form = form as FootprintRoof['form'];
        draft.slopes = getFormSlopes(draft);
      }
    },
  },
  createLengthFieldParameter('heightOffset', 'constraints'),
  {
    key: 'roofSlope',
    labelKey: 'roofs:parameters.slope',
    emptyLabelKey: 'roofs:mixed',
    group: 'dimensions',
    kind: 'angle',
    isToolOption: true,
    isAvailable: roof => findForm(roof) !== 'flat',
    getValue: roof => {
      const [first = roof.slope, ...others] = roof.slopes.flat().filter(slope => slope !== null);
      return others.every(slope => slope === first) ? first : null;
    },
    setValue: (draft, newSlope) => {
      draft.slope = newSlope;
      draft.slopes = draft.slopes.map(slopes => slopes.map(slope => slope && newSlope));
    },
  },
  {
    ...createLengthFieldParameter('overhang', 'dimensions'),
    setValue: (draft: FootprintRoof, newOverhang: number) => {
      draft.overhangs = draft.overhangs.map(overhangs =>
        overhangs.map(overhang => (overhang === draft.overhang ? newOverhang : overhang)),
      );
      draft.overhang = newOverhang;
    },
  },
  {
    key: 'hasLevelEaves',
    labelKey: 'roofs:parameters.hasLevelEaves',
    group: 'dimensions',
    kind: 'boolean',
    isAvailable: roof => listEaveOverhangs(roof).length > 1,
    getValue: roof => !roof.shouldTrimEaves,
    setValue: (draft, hasLevelEaves) => {
      draft.shouldTrimEaves = !hasLevelEaves;
    },
  },
];
