import {
  applyMatrix,
  formatImageUri,
  hasPerspective,
  parseHexColour,
} from '#shared/domain/display-list';
import type { TexturePaint } from '#shared/domain/display-list';
import { subtract2, type Point2 } from '#shared/domain/geometry';

/** The side of a pattern's tile in its own units. Some viewers round a small tile to whole units. */
const TILE_SIZE = 512;
const TILE_ATTRIBUTES = `width="${TILE_SIZE}" height="${TILE_SIZE}"`;
const SIGNIFICANT_DIGIT_COUNT = 7;

/** Collects the definitions of an SVG document's textures. Each image is embedded once. */
export class SvgTextures {
  readonly definitions: string[] = [];
  private readonly idsByKey = new Map<string, string>();

  constructor(private readonly projectPoint: (point: Point2) => Point2) {}

  /** Returns the value of a `fill` attribute, or undefined if `texture` is not embeddable. */
  getFill({ image, matrix, tint }: TexturePaint): string | undefined {
    if (!('base64Chunks' in image) || hasPerspective(matrix)) {
      return undefined;
    }
    const imageId = this.defineOnce(`image ${image.key}`, id => {
      const uri = formatImageUri(image.base64Chunks.join(''));
      return `<image id="${id}" ${TILE_ATTRIBUTES} preserveAspectRatio="none" xlink:href="${uri}"/>`;
    });
    const filter = tint
      ? ` filter="url(#${this.defineOnce(tint, id => formatTintFilter(id, tint))})"`
      : '';
    const attributes = `patternUnits="userSpaceOnUse" patternTransform="${this.formatTransform(matrix)}"`;
    const content = `<use xlink:href="#${imageId}"${filter}/>`;
    const patternId = this.defineOnce(
      attributes + content,
      id => `<pattern id="${id}" ${TILE_ATTRIBUTES} ${attributes}>${content}</pattern>`,
    );
    return `url(#${patternId})`;
  }

  private defineOnce(key: string, formatDefinition: (id: string) => string): string {
    let id = this.idsByKey.get(key);
    if (id === undefined) {
      id = `texture-${this.idsByKey.size}`;
      this.idsByKey.set(key, id);
      this.definitions.push(formatDefinition(id));
    }
    return id;
  }

  private formatTransform(matrix: TexturePaint['matrix']): string {
    const mapTilePoint = (x: number, y: number): Point2 =>
      this.projectPoint(applyMatrix(matrix, { x: x / TILE_SIZE, y: y / TILE_SIZE }));
    const origin = mapTilePoint(0, 0);
    const columns = [
      subtract2(mapTilePoint(1, 0), origin),
      subtract2(mapTilePoint(0, 1), origin),
      origin,
    ];
    return `matrix(${columns.flatMap(({ x, y }) => [x, y].map(roundCoefficient)).join(' ')})`;
  }
}

function roundCoefficient(value: number): number {
  return Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT));
}

function formatTintFilter(id: string, tint: string): string {
  const [red, green, blue] = parseHexColour(tint).map(channel => roundCoefficient(channel / 255));
  const values = `${red} 0 0 0 0 0 ${green} 0 0 0 0 0 ${blue} 0 0 0 0 0 1 0`;
  return `<filter id="${id}" color-interpolation-filters="sRGB"><feColorMatrix values="${values}"/></filter>`;
}
