import type { Id, LayeredType, LayerFunction } from '#features/model/domain';
import { sumBy } from '#shared/domain/collections';
import { roundLength, roundToStep } from '#shared/domain/geometry';
import type { ImportLibrary } from '../ImportLibrary';
import type { SourceLayer, SourceProduct } from '../SourceModel';
import { SHAPE_TOLERANCE_MM } from './isSameShape';

/** Other layers are structure. Equal priorities make a wall stop at the face of the next one. */
const FUNCTION_KEYWORDS: [RegExp, LayerFunction][] = [
  [/insulation/i, 'insulation'],
  [/membrane/i, 'membrane'],
  [/finish/i, 'finish'],
];

/** Meshes have single precision, so equal sizes are measured slightly differently. */
const MEASURED_SIZE_STEP_MM = 0.1;

export function roundMeasuredSize(size: number): number {
  return roundLength(roundToStep(size, MEASURED_SIZE_STEP_MM));
}

/** Uses the product's layer set if it adds up to `thickness`, and otherwise one layer. */
export function addLayeredType(
  library: ImportLibrary,
  product: SourceProduct,
  {
    category,
    thickness,
    isReversed = false,
  }: { category: LayeredType['category']; thickness: number; isReversed?: boolean },
): Id {
  const layers = selectLayers(product, thickness);

  const [{ colour, opacity }] = product.parts;
  const type: LayeredType = {
    id: 'draft',
    kind: 'layered',
    category,
    name:
      product.typeName || `${product.materialName || product.ifcClass} ${Math.round(thickness)}`,
    layers: (isReversed ? layers.reverse() : layers).map(layer => ({
      materialId: library.addMaterial({
        name: layer.materialName,
        colour: layer.colour ?? colour,
        opacity,
      }),
      thickness: roundLength(layer.thickness),
      function:
        FUNCTION_KEYWORDS.find(([keyword]) => keyword.test(layer.category))?.[1] ?? 'structure',
    })),
  };
  return library.addType(type, product.typeGlobalId);
}

function selectLayers({ layers, materialName }: SourceProduct, thickness: number): SourceLayer[] {
  const solidLayers = layers.filter(layer => layer.thickness > 0);
  const difference = sumBy(solidLayers, layer => layer.thickness) - thickness;
  return solidLayers.length > 0 && Math.abs(difference) < SHAPE_TOLERANCE_MM
    ? solidLayers
    : [{ materialName, category: '', thickness: roundMeasuredSize(thickness) }];
}
