import { cutOpenings, type SourcePart } from '#features/ifc/domain';
import { groupBy } from '#shared/domain/collections';
import { convertFrameToMatrix, multiplyMatrices, WORLD_FRAME } from '#shared/domain/geometry';
import { PartReader } from './PartReader';
import { readPlacement } from './readPlacement';
import type { RelationLookup } from './readRelations';
import type { StepEntity, StepFile } from './StepFile';

interface PartOptions {
  readonly file: StepFile;
  readonly unitFactor: number;
  readonly listRelatingIds: RelationLookup;
  readonly onProgress?: (fraction: number) => void;
}

/**
 * Returns the parts of `products` by entity id, with their openings cut. web-ifc's general boolean
 * takes over half of its meshing time, so it gets only the hosts that `cutOpenings` declines.
 */
export function readProductParts(
  products: readonly StepEntity[],
  { file, unitFactor, listRelatingIds, onProgress }: PartOptions,
): Map<number, SourcePart[]> {
  const reader = new PartReader(file, unitFactor);
  const openingsByHostId = groupBy(
    products,
    product => listRelatingIds(product, 'voidedElement')[0],
  );
  const hosts = products.filter(({ id }) => openingsByHostId.has(id));
  // An opening also cuts the products that its host aggregates.
  const hostChildren = collectDescendants(hosts, products, listRelatingIds);
  const cutProducts = new Set([...hosts, ...hostChildren]);
  const partsById = reader.readParts(
    products.filter(product => !cutProducts.has(product)),
    productCount => onProgress?.(productCount / products.length),
  );

  function cutHost(host: StepEntity): SourcePart[] | undefined {
    const [parts] = reader.readParts(host.listEntities('Representation')).values();
    // web-ifc applies the style of a material only when it meshes the product itself.
    const hasMaterial = listRelatingIds(host, 'material').length > 0;
    if (!parts || (hasMaterial && parts.some(part => !part.colour))) {
      return undefined;
    }
    const placement = convertFrameToMatrix(
      readPlacement(host, { unitFactor, origin: WORLD_FRAME.origin }),
    );
    return cutOpenings(
      parts.map(part => ({ ...part, matrix: multiplyMatrices(placement, part.matrix) })),
      (openingsByHostId.get(host.id) ?? []).flatMap(({ id }) => partsById.get(id) ?? []),
    );
  }

  for (const product of cutProducts) {
    const parts = hostChildren.has(product) ? undefined : cutHost(product);
    partsById.set(product.id, parts ?? reader.readCutParts(product));
    onProgress?.(partsById.size / products.length);
  }
  return partsById;
}

function collectDescendants(
  ancestors: readonly StepEntity[],
  products: readonly StepEntity[],
  listRelatingIds: RelationLookup,
): Set<StepEntity> {
  const childrenByParentId = groupBy(products, product => listRelatingIds(product, 'parent')[0]);
  const listChildren = ({ id }: StepEntity): StepEntity[] => childrenByParentId.get(id) ?? [];
  const descendants = new Set(ancestors.flatMap(listChildren));
  // A set also visits the entities that are added during the iteration.
  descendants.forEach(parent => listChildren(parent).forEach(child => descendants.add(child)));
  return descendants;
}
