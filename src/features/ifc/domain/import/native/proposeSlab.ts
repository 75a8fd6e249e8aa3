import type { ImportContext } from '../ImportContext';
import type { SourceProduct } from '../SourceModel';
import { addLayeredType } from './addLayeredType';
import { createShapeTest, type Candidate } from './Candidate';
import { SHAPE_TOLERANCE_MM } from './isSameShape';
import { buildSourceShape, getFootprint } from './sourceShape';

/** Proposes a floor or a ceiling. */
export function proposeSlab(product: SourceProduct, context: ImportContext): Candidate | undefined {
  const shape = buildSourceShape(product);
  const { minZ, maxZ } = shape.bounds;
  const boundary = getFootprint(shape)
    .flat()
    .map(ring => ring.map(({ x, y }) => ({ x, y })));
  if (boundary.length === 0 || maxZ - minZ < SHAPE_TOLERANCE_MM) {
    return undefined;
  }
  const category = context.index.getCategory(product) === 'ceiling' ? 'ceiling' : 'floor';
  const isUpsideDown = product.placement.zAxis.z < 0;
  const typeId = addLayeredType(context.library, product, {
    category,
    thickness: maxZ - minZ,
    isReversed: product.isLayerSenseNegative === isUpsideDown,
  });
  const heightOffset = (category === 'floor' ? maxZ : minZ) - context.getLevel(product).elevation;
  const base = context.createBase(product, { boundaryVertexCount: boundary.flat().length });
  return {
    products: [product],
    variants: [[{ ...base, category, typeId, boundary, heightOffset, shouldFollowWalls: true }]],
    isMatch: createShapeTest(base.id, shape),
  };
}
