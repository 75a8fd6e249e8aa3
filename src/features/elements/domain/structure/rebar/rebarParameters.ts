import { rebarSchema } from '#features/model/domain';
import type {
  ChoiceParameter,
  ModelReader,
  ParameterDescriptor,
  Rebar,
} from '#features/model/domain';
import { sumValues } from '#shared/domain/collections';
import { getLength3, subtract3 } from '#shared/domain/geometry';
import {
  COMMENTS_PARAMETER,
  createBooleanFieldParameter,
  createLengthFieldParameter,
  createQuantityParameter,
  PINNED_PARAMETER,
} from '../../parameters';
import type { ConcreteBody } from './ConcreteBody';
import { getBarPolyline, getRebarDiameter, getRebarLayout } from './getRebarLayout';

type ChoiceField = 'shape' | 'distribution' | 'faces';

function createChoiceParameter(field: ChoiceField): ChoiceParameter<Rebar> {
  return {
    key: field,
    labelKey: `structure:parameters.${field}`,
    group: 'constraints',
    kind: 'choice',
    // The tool's modes give the shape.
    isToolOption: field !== 'shape',
    listChoices: (rebar, model) => {
      const isWallFace =
        field === 'faces' && model.findRecord('elements', rebar.hostId)?.category === 'wall';
      return rebarSchema.shape[field].options.map(value => ({
        value,
        labelKey: `structure:${isWallFace ? 'wallFaces' : field}.${value}`,
      }));
    },
    getValue: rebar => rebar[field],
    setValue: (draft, value) => {
      Object.assign(draft, { [field]: value });
    },
  };
}

/** A draft has no host, and so no body. */
function findHostBody(rebar: Rebar, model: ModelReader): ConcreteBody | undefined {
  return model.findRecord('elements', rebar.id) && getRebarLayout(model, rebar.id).body;
}

function getTotalLength(rebar: Rebar, model: ModelReader): number {
  const segmentLengths = getRebarLayout(model, rebar.id)
    .rows.flat()
    .flatMap(bar =>
      getBarPolyline(bar)
        .slice(1)
        .map((end, index) => getLength3(subtract3(end, bar.points[index]))),
    );
  return sumValues(segmentLengths);
}

export const REBAR_PARAMETERS: readonly ParameterDescriptor<Rebar>[] = [
  createChoiceParameter('shape'),
  createChoiceParameter('distribution'),
  {
    ...createLengthFieldParameter('spacing', 'constraints'),
    labelKey: 'structure:distribution.spacing',
    isAvailable: (rebar: Rebar) => rebar.distribution === 'spacing',
  },
  {
    ...createLengthFieldParameter('count', 'constraints'),
    labelKey: 'structure:distribution.count',
    kind: 'integer',
    isAvailable: (rebar: Rebar) => rebar.distribution === 'count',
  },
  createLengthFieldParameter('cover', 'constraints'),
  {
    ...createChoiceParameter('faces'),
    isAvailable: (rebar, model) =>
      rebar.shape !== 'stirrup' && !findHostBody(rebar, model)?.hasPerimeterBars,
  },
  {
    ...createBooleanFieldParameter('isCrosswise'),
    isAvailable: (rebar: Rebar, model: ModelReader) =>
      rebar.shape !== 'stirrup' && findHostBody(rebar, model)?.shapes.includes('mat') === true,
  },
  PINNED_PARAMETER,
  createQuantityParameter('diameter', 'length', getRebarDiameter),
  createQuantityParameter(
    'barCount',
    'integer',
    (rebar: Rebar, model) => getRebarLayout(model, rebar.id).rows.flat().length,
  ),
  createQuantityParameter('totalLength', 'length', getTotalLength),
  createQuantityParameter(
    'volume',
    'volume',
    (rebar: Rebar, model) =>
      (getTotalLength(rebar, model) * Math.PI * getRebarDiameter(rebar, model) ** 2) / 4,
  ),
  COMMENTS_PARAMETER,
];
