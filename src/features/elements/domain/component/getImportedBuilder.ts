import type { ComponentFamily, RecordReader } from '#features/model/domain';
import { getBoundsCorners, transformPoints, transformSolid } from '#shared/domain/geometry';
import type { Ring, SolidTransform } from '#shared/domain/geometry';
import type { ElementSolid } from '../ElementDefinition';
import { getSilhouette } from '../mesh/meshGeometry';
import { buildInstanceSolid } from '../mesh/meshInstances';
import type { ComponentBuilder, ComponentSize } from './ComponentBuilder';

/** Uniting more faces would stall the placement preview, which then shows the part's bounds. */
const MAXIMUM_SILHOUETTE_FACE_COUNT = 2000;

const buildersByFamily = new WeakMap<ComponentFamily, ComponentBuilder>();

/** Returns a builder that scales the stored meshes of `family` from its default size. */
export function getImportedBuilder(
  records: RecordReader,
  family: ComponentFamily,
): ComponentBuilder {
  const builder = buildersByFamily.get(family) ?? createImportedBuilder(records, family);
  buildersByFamily.set(family, builder);
  return builder;
}

function createImportedBuilder(records: RecordReader, family: ComponentFamily): ComponentBuilder {
  const [width, depth, height] = ['width', 'depth', 'height'].map(name =>
    Number(family.parameters.find(parameter => parameter.name === name)?.default),
  );
  const parts = (family.instances ?? []).map(instance => buildInstanceSolid(records, instance));
  let rings: Ring[] | undefined;

  // A builder's y axis runs from the back to the front.
  function getTransform(size: ComponentSize): SolidTransform {
    const plan = { a: size.width / width, b: 0, c: 0, d: -size.depth / depth, e: 0, f: size.depth };
    return { plan, scaleZ: size.height / height, offsetZ: 0 };
  }

  return {
    group: 'imported',
    types: { imported: [width, depth, height] },
    materials: {},
    buildParts: size =>
      parts.map(({ solid, materialId, isOpen }) => ({
        slot: 'body',
        solid: transformSolid(solid, getTransform(size)),
        mesh: { materialId, isOpen, isSlender: true },
      })),
    buildSymbol: size => {
      const { plan } = getTransform(size);
      rings ??= listOutlines(parts);
      return rings.map(ring => transformPoints(plan, ring));
    },
  };
}

function listOutlines(parts: readonly ElementSolid[]): Ring[] {
  return parts
    .slice()
    .sort((a, b) => a.solid.bounds.maxZ - b.solid.bounds.maxZ)
    .flatMap(part =>
      part.solid.faces.length > MAXIMUM_SILHOUETTE_FACE_COUNT
        ? [getBoundsCorners(part.solid.bounds)]
        : getSilhouette(part).map(([outerRing]) => outerRing),
    );
}
