import type { AssetStore } from '#shared/application/ports';
import {
  createDisplayGroup,
  createDisplayList,
  createImageMatrix,
  createPolygon,
  getTexture,
  hasPerspective,
  listTextures,
} from '#shared/domain/display-list';
import type {
  DisplayGroup,
  DisplayList,
  ImageSource,
  PathPrimitive,
  Primitive,
} from '#shared/domain/display-list';
import type { Job } from '#shared/domain/job';
import { encodeBase64Chunks, type Size } from '../domain';
import { createRasterizer } from './createRasterizer';
import { readImageFiles } from './readImageFile';
import type { SkiaApi } from './SkiaApi';

/** 300 dots per inch. */
const PIXELS_PER_PAPER_MM = 11.8;
const MAXIMUM_RASTER_SIDE_PIXELS = 4096;

/**
 * Prepares `displayList` for a vector format. In the job's result every texture is affine and has
 * `base64Chunks`. The perspective textures of a group, which must not overlap, become one JPEG.
 */
export async function createTextureEmbeddingJob(
  skia: SkiaApi,
  assetStore: AssetStore,
  displayList: DisplayList,
): Promise<Job<DisplayList>> {
  const { groups, scale } = displayList;
  const affineTextures = listTextures(groups).filter(({ matrix }) => !hasPerspective(matrix));
  const files = await readImageFiles(
    assetStore,
    affineTextures.map(texture => texture.image),
  );

  async function createFlatteningJob(
    group: DisplayGroup,
    index: number,
  ): Promise<Job<Primitive> | undefined> {
    const paths = group.primitives.filter(isPerspectivePath);
    if (paths.length === 0) {
      return undefined;
    }
    const drawing = createDisplayList([createDisplayGroup(0, paths, scale)], scale);
    const rasterizeBounds = await createRasterizer(skia, assetStore, drawing, 'jpeg');
    function* flattenPaths(): Job<Primitive> {
      const bytes = yield* rasterizeBounds(drawing.bounds, getRasterSize(drawing));
      const image = { key: `raster-${index}`, base64Chunks: yield* encodeBase64Chunks(bytes) };
      const texture = { image, matrix: createImageMatrix(drawing.bounds) };
      const rings = paths.flatMap(path => path.contours);
      return createPolygon(rings, { fill: { colour: 'paper', texture } });
    }
    return flattenPaths();
  }

  return embedTextures(displayList, files, await Promise.all(groups.map(createFlatteningJob)));
}

function* embedTextures(
  displayList: DisplayList,
  files: ReadonlyMap<string, Uint8Array>,
  flatteningJobs: readonly (Job<Primitive> | undefined)[],
): Job<DisplayList> {
  const images = new Map<string, ImageSource>();
  for (const [key, bytes] of files) {
    images.set(key, { key, base64Chunks: yield* encodeBase64Chunks(bytes) });
  }
  const groups: DisplayGroup[] = [];
  for (const [index, group] of displayList.groups.entries()) {
    const flatteningJob = flatteningJobs[index];
    const rasters = flatteningJob ? [yield* flatteningJob] : [];
    const otherPrimitives = group.primitives
      .filter(primitive => !isPerspectivePath(primitive))
      .map(primitive => replaceImage(primitive, images));
    groups.push({ ...group, primitives: rasters.concat(otherPrimitives) });
  }
  return { ...displayList, groups };
}

function isPerspectivePath(primitive: Primitive): primitive is PathPrimitive & { fill: object } {
  const texture = getTexture(primitive);
  return texture !== undefined && hasPerspective(texture.matrix);
}

function getRasterSize({ bounds, scale }: DisplayList): Size {
  const width = bounds.maxX - bounds.minX;
  const height = bounds.maxY - bounds.minY;
  const pixelsPerMm = Math.min(
    PIXELS_PER_PAPER_MM / scale,
    MAXIMUM_RASTER_SIDE_PIXELS / Math.max(width, height),
  );
  return {
    width: Math.floor(width * pixelsPerMm) + 1,
    height: Math.floor(height * pixelsPerMm) + 1,
  };
}

function replaceImage(primitive: Primitive, images: ReadonlyMap<string, ImageSource>): Primitive {
  if (primitive.kind !== 'path' || !primitive.fill?.texture) {
    return primitive;
  }
  const { texture } = primitive.fill;
  const image = images.get(texture.image.key) ?? texture.image;
  return { ...primitive, fill: { ...primitive.fill, texture: { ...texture, image } } };
}
