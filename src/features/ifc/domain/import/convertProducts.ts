import type { Element, Model, RepresentedCategory } from '#features/model/domain';
import type { ImportOutcome } from './createImportReport';
import { createStepCounter } from './createStepCounter';
import { isSpatialContainer, type ImportContext } from './ImportContext';
import type { Candidate } from './native/Candidate';
import { CandidateVerifier } from './native/CandidateVerifier';
import { proposeMember } from './native/proposeMember';
import { proposeRooms } from './native/proposeRooms';
import { proposeSlab } from './native/proposeSlab';
import { proposeWalls } from './native/proposeWalls';
import { placeRoomLabels } from './placeRoomLabels';
import type { ProductIndex } from './ProductIndex';
import type { SourceProduct } from './SourceModel';

type Outcome = Omit<ImportOutcome, 'ifcClass'>;

interface ProductSets {
  readonly proposed: ReadonlySet<SourceProduct>;
  readonly editable: ReadonlySet<SourceProduct | undefined>;
  readonly meshed: ReadonlySet<SourceProduct>;
}

const CONVERTED_CATEGORIES: RepresentedCategory[] = [
  'wall',
  'floor',
  'ceiling',
  'column',
  'beam',
  'room',
];

/** Turns each product into a native element or a mesh. `model` is edited to test the elements. */
export function convertProducts(
  context: ImportContext,
  model: Model,
  onProgress?: (fraction: number) => void,
): { elements: Element[]; outcomes: ImportOutcome[] } {
  const { index } = context;
  const shapeCount = index.products.filter(
    product => product.parts.length > 0 && !product.hostId,
  ).length;
  const countStep = createStepCounter(shapeCount, onProgress);
  const verifier = new CandidateVerifier(model, countStep);
  const proposed = new Set<SourceProduct>();
  const meshed = new Set<SourceProduct>();

  function createMeshes(products: readonly SourceProduct[]): Element[] {
    return products.flatMap(product => {
      const mesh = context.createMesh(product);
      countStep();
      if (mesh) {
        meshed.add(product);
      }
      return mesh ?? [];
    });
  }

  function verifyCandidates(candidates: readonly Candidate[]): void {
    candidates.forEach(({ products }) => proposed.add(products[0]));
    verifier.putEntries(context.listSharedEntries());
    verifier.addCandidates(candidates);
  }

  // Roofs, floors and columns shape walls, and walls and columns enclose rooms.
  const roofs = createMeshes(index.listProducts('roof'));
  verifier.putEntries(context.listSharedEntries());
  verifier.putEntries(roofs.map(record => ({ table: 'elements', record })));
  verifyCandidates(
    index.listProducts('floor', 'ceiling').flatMap(slab => proposeSlab(slab, context) ?? []),
  );
  verifyCandidates(
    index
      .listProducts('column', 'beam')
      .flatMap(member => proposeMember(member, context, model) ?? []),
  );
  verifyCandidates(proposeWalls(index.listProducts('wall'), context, model));
  verifyCandidates(proposeRooms(index.listProducts('room'), context, model));

  const editable = new Set(verifier.listCandidates().flatMap(({ products }) => products));
  const meshes = createMeshes(
    index.products.filter(
      product =>
        !editable.has(product) && !meshed.has(product) && index.getCategory(product) !== 'opening',
    ),
  );
  return {
    elements: [...placeRoomLabels(model, meshes), ...meshes],
    outcomes: index.products
      .filter(product => !isSpatialContainer(product))
      .map(product => ({
        ifcClass: product.ifcClass,
        category: index.getCategory(product),
        ...getOutcome(product, index, { proposed, editable, meshed }),
      })),
  };
}

function getOutcome(product: SourceProduct, index: ProductIndex, sets: ProductSets): Outcome {
  const category = index.getCategory(product);
  const host = index.findHost(product);
  if (category === 'opening' && hasUnreadBody(product)) {
    return getShapelessOutcome(product, index);
  }
  if (sets.editable.has(category === 'opening' ? host : product)) {
    return { outcome: 'editable', reason: null };
  }
  if (category === 'opening') {
    return { outcome: 'mesh', reason: 'partOfShape' };
  }
  if (!sets.meshed.has(product)) {
    return getShapelessOutcome(product, index);
  }
  if (category === 'door' || category === 'window') {
    const isHostEditable = host && sets.editable.has(index.findHost(host));
    return { outcome: 'mesh', reason: isHostEditable ? 'unsupportedShape' : 'hostNotEditable' };
  }
  if (!CONVERTED_CATEGORIES.includes(category)) {
    return { outcome: 'mesh', reason: 'unsupportedClass' };
  }
  return {
    outcome: 'mesh',
    reason: sets.proposed.has(product) ? 'shapeDiffers' : 'unsupportedShape',
  };
}

export function hasUnreadBody({ hasBody, parts }: SourceProduct): boolean {
  return hasBody && parts.length === 0;
}

export function getShapelessOutcome(product: SourceProduct, index: ProductIndex): Outcome {
  return index.isAssembly(product)
    ? { outcome: 'mesh', reason: 'assembly' }
    : { outcome: 'unread', reason: product.isDistant ? 'tooDistant' : 'noGeometry' };
}
