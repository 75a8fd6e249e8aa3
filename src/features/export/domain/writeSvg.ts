import { encodeBase64Chunks } from '#features/canvas/domain';
import {
  formatSvgPathData,
  resolvePrintColour,
  roundSvgNumber,
  type DisplayList,
  type FontName,
  type PathPrimitive,
  type TextPrimitive,
} from '#shared/domain/display-list';
import { convertToDegrees, type Point2 } from '#shared/domain/geometry';
import type { Job } from '#shared/domain/job';
import { measureText, replaceUnprintableCharacters } from '#shared/domain/text';
import type { FontSubset } from './font/subsetFont';
import { formatContours } from './formatContours';
import { createPage } from './Page';
import { SvgTextures } from './SvgTextures';

type Attributes = Record<string, string | number | undefined>;
type Projection = (point: Point2) => Point2;

const LATIN_FAMILIES = 'Inter, Helvetica, Arial, sans-serif';

const FONT_ATTRIBUTES: Record<FontName, Attributes> = {
  'Inter-Regular': { 'font-family': LATIN_FAMILIES },
  'Inter-SemiBold': { 'font-family': LATIN_FAMILIES, 'font-weight': 600 },
  'NotoSansSC-Regular': { 'font-family': "'Noto Sans SC', 'PingFang SC', sans-serif" },
};

interface SvgOptions {
  readonly isTransparent?: boolean;
  /** They are embedded, so that the text does not depend on installed fonts. */
  readonly fonts?: readonly FontSubset[];
}

/**
 * Returns an SVG document whose user unit is 1 paper mm, so that it prints to scale. Textures need
 * `createTextureEmbeddingJob` first, and are otherwise written as their plain colours.
 */
export function* writeSvg(
  displayList: DisplayList,
  title: string,
  { isTransparent = false, fonts = [] }: SvgOptions = {},
): Job<string> {
  const { width, height, bounds } = createPage(displayList);
  const projectPoint: Projection = ({ x, y }) => ({
    x: (x - bounds.minX) / displayList.scale,
    y: (bounds.maxY - y) / displayList.scale,
  });
  const rootAttributes = formatAttributes({
    xmlns: 'http://www.w3.org/2000/svg',
    'xmlns:xlink': 'http://www.w3.org/1999/xlink',
    width: `${roundSvgNumber(width)}mm`,
    height: `${roundSvgNumber(height)}mm`,
    viewBox: `0 0 ${roundSvgNumber(width)} ${roundSvgNumber(height)}`,
    'fill-rule': 'evenodd',
    'stroke-linecap': 'round',
    'stroke-linejoin': 'round',
    style: 'font-kerning:none;font-variant-ligatures:none',
  });
  const header = [
    '<?xml version="1.0" encoding="UTF-8"?>',
    `<svg ${rootAttributes}>`,
    `<title>${escapeXml(title)}</title>`,
  ];
  for (const font of fonts) {
    header.push(yield* formatFontFace(font));
  }
  const textures = new SvgTextures(projectPoint);
  const lines: string[] = [];
  if (!isTransparent) {
    lines.push(`<rect ${formatAttributes({ width, height, fill: resolvePrintColour('paper') })}/>`);
  }
  const primitives = displayList.groups.flatMap(group => group.primitives);
  for (let index = 0; index < primitives.length; index++) {
    const primitive = primitives[index];
    lines.push(
      primitive.kind === 'path'
        ? yield* formatPath(primitive, projectPoint, textures)
        : formatText(primitive, projectPoint),
    );
    yield (index + 1) / primitives.length;
  }
  return header.concat('<defs>', textures.definitions, '</defs>', lines, '</svg>\n').join('\n');
}

function* formatFontFace({ name, file }: FontSubset): Job<string> {
  const { 'font-family': families, 'font-weight': weight = 400 } = FONT_ATTRIBUTES[name];
  const [family] = String(families).split(',');
  const uri = `data:font/ttf;base64,${(yield* encodeBase64Chunks(file)).join('')}`;
  return `<style>@font-face{font-family:${family};font-weight:${weight};src:url(${uri})}</style>`;
}

function* formatPath(
  path: PathPrimitive,
  projectPoint: Projection,
  textures: SvgTextures,
): Job<string> {
  const { fill, stroke } = path;
  const textureFill = fill?.texture && textures.getFill(fill.texture);
  const attributes = formatAttributes({
    fill: textureFill ?? (fill ? resolvePrintColour(fill.colour) : 'none'),
    'fill-opacity': fill?.opacity,
    stroke: stroke && resolvePrintColour(stroke.colour),
    'stroke-width': stroke?.width,
    'stroke-opacity': stroke?.opacity,
    'stroke-dasharray': stroke?.dashes?.join(' '),
  });
  const data = yield* formatContours(path.contours, contours =>
    formatSvgPathData({ contours, isClosed: path.isClosed }, projectPoint),
  );
  return `<path ${attributes} d="${data.join('')}"/>`;
}

function formatText(primitive: TextPrimitive, projectPoint: Projection): string {
  const { text, font, size, rotation } = primitive;
  const { x, y } = projectPoint(primitive.position);
  const rotationArguments = [-convertToDegrees(rotation), x, y].map(roundSvgNumber).join(' ');
  const attributes = formatAttributes({
    x,
    y,
    transform: rotation === 0 ? undefined : `rotate(${rotationArguments})`,
    ...FONT_ATTRIBUTES[font],
    'font-size': size,
    // Keeps the alignment in a viewer that substitutes another font.
    textLength: measureText(text, font) * size,
    fill: resolvePrintColour(primitive.colour),
    'fill-opacity': primitive.opacity,
    'xml:space': 'preserve',
  });
  return `<text ${attributes}>${escapeXml(text)}</text>`;
}

function formatAttributes(attributes: Attributes): string {
  return Object.entries(attributes)
    .flatMap(([name, value]) =>
      value === undefined
        ? []
        : `${name}="${typeof value === 'number' ? roundSvgNumber(value) : escapeXml(value)}"`,
    )
    .join(' ');
}

function escapeXml(text: string): string {
  return replaceUnprintableCharacters(text).replace(
    /[&<>"]/g,
    character => `&#${character.charCodeAt(0)};`,
  );
}
