import { Dxfier, DxfWriter, Units } from '@tarikjabiri/dxf';
import type {
  DisplayList,
  PathPrimitive,
  Primitive,
  Stroke,
  TextPrimitive,
} from '#shared/domain/display-list';
import {
  convertToDegrees,
  getBoundsCentre2,
  roundLength,
  type Point2,
} from '#shared/domain/geometry';
import { scaleProgress, type Job } from '#shared/domain/job';
import { FONT_METRICS, replaceUnprintableCharacters } from '#shared/domain/text';
import { formatContours } from '../formatContours';
import { createPage } from '../Page';
import {
  findTrueColour,
  formatHatchRing,
  formatHatchStart,
  formatPolylineShape,
  formatPolylineStyle,
  HATCH_END,
} from './dxfEntities';
import { getGroupLayer, getLayerColour } from './dxfLayers';

const ENTITIES_HEADING = '\n2\nENTITIES\n';

/** Hexadecimal. It must exceed the handle of every object. */
const NEXT_HANDLE = '70000000';

/** Above the library's handles. Decimal digits are valid hexadecimal ones, and quicker to format. */
const FIRST_PATH_HANDLE = 10_000_000;

/** Writes a view at full size, or a sheet at paper size, in mm. */
export function* writeDxf(displayList: DisplayList): Job<string> {
  const { groups } = displayList;
  const builder = new DxfBuilder(displayList);
  for (const [index, { paintOrder, primitives }] of groups.entries()) {
    for (const primitive of primitives) {
      const job = builder.addPrimitive(primitive, primitive.layer ?? getGroupLayer(paintOrder));
      yield* scaleProgress(job, index / groups.length, index / groups.length);
    }
  }
  return builder.formatDocument();
}

/** Paths are formatted here, because the library has no line weights and is slow for so many. */
class DxfBuilder {
  private readonly writer = new DxfWriter();
  private readonly lineTypeNames = new Map<string, string>();
  private readonly entityTexts: string[] = [];
  private nextHandle = FIRST_PATH_HANDLE;
  private readonly unitsPerViewMm: number;
  private readonly unitsPerPaperMm: number;

  constructor(displayList: DisplayList) {
    const { scale, isWholePage } = displayList;
    const { bounds, height } = createPage(displayList);
    this.unitsPerPaperMm = isWholePage ? 1 : scale;
    this.unitsPerViewMm = this.unitsPerPaperMm / scale;
    this.writer.setVariable('$HANDSEED', { 5: NEXT_HANDLE });
    this.writer.setVariable('$LWDISPLAY', { 290: 1 });
    this.writer.setUnits(Units.Millimeters);
    this.writer.document.styleStandard.fontFileName = 'arial.ttf';
    this.writer.document.setViewCenter({ ...this.convertPoint(getBoundsCentre2(bounds)), z: 0 });
    this.writer.document.activeVPort.viewHeight = height * this.unitsPerPaperMm;
  }

  *addPrimitive(primitive: Primitive, layer: string): Job<void> {
    if (primitive.kind === 'text') {
      this.addText(primitive, this.defineLayer(layer));
      yield;
    } else if (primitive.contours.length > 0) {
      yield* this.addFill(primitive, layer);
      yield* this.addLines(primitive, layer);
    }
  }

  /** The library writes everything around the entities. */
  formatDocument(): string {
    const [start, end] = formatTags(this.writer.document).split(ENTITIES_HEADING);
    return [start, ENTITIES_HEADING].concat(this.entityTexts, end).join('');
  }

  private addText(
    { text, position, size, rotation, colour }: TextPrimitive,
    layerName: string,
  ): void {
    const capHeight = roundLength(size * FONT_METRICS.capHeight * this.unitsPerPaperMm);
    this.writer.addText({ ...this.convertPoint(position), z: 0 }, capHeight, escapeText(text), {
      layerName,
      trueColor: findTrueColour(colour),
      rotation: convertToDegrees(rotation),
    });
    this.entityTexts.push(...this.writer.modelSpace.entities.splice(0).map(formatTags));
  }

  /** Masks and translucent fills are omitted, because CAD programs would show them as solid. */
  private *addFill({ contours, fill }: PathPrimitive, layer: string): Job<void> {
    if (!fill || fill.colour === 'paper' || (fill.opacity ?? 1) < 1) {
      return;
    }
    const ringTexts = yield* formatContours(contours, rings =>
      rings.map(ring => formatHatchRing(ring, this.unitsPerViewMm)).join(''),
    );
    const start = this.formatIdentity('HATCH') + this.formatOwnership(`${layer}-FILL`);
    this.entityTexts.push(start, formatHatchStart(fill, contours.length), ...ringTexts, HATCH_END);
  }

  private *addLines({ contours, isClosed, stroke }: PathPrimitive, layer: string): Job<void> {
    if (!stroke) {
      return;
    }
    const commonTags =
      this.formatOwnership(layer) + formatPolylineStyle(stroke, this.defineLineType(stroke));
    const formatPolyline = (points: readonly Point2[]): string =>
      this.formatIdentity('LWPOLYLINE') +
      commonTags +
      formatPolylineShape(points, isClosed, this.unitsPerViewMm);
    const texts = yield* formatContours(contours, batch => batch.map(formatPolyline).join(''));
    this.entityTexts.push(...texts);
  }

  private formatIdentity(entityType: string): string {
    return '0\n' + entityType + '\n5\n' + this.nextHandle++;
  }

  private formatOwnership(layer: string): string {
    const { ownerObjectHandle } = this.writer.modelSpace;
    return `\n330\n${ownerObjectHandle}\n100\nAcDbEntity\n8\n${this.defineLayer(layer)}\n`;
  }

  /** An underlay brings its own layer names, such as `xref|Walls`. */
  private defineLayer(layer: string): string {
    const name = replaceUnprintableCharacters(layer).replace(/[<>/\\":;?*|=`,]/g, '_');
    return (this.writer.layer(name) ?? this.writer.addLayer(name, getLayerColour(name))).name;
  }

  private defineLineType({ dashes = [] }: Stroke): string | undefined {
    const key = dashes.join();
    if (dashes.length > 0 && !this.lineTypeNames.has(key)) {
      const name = `DASHED_${this.lineTypeNames.size + 1}`;
      // A gap has a negative length.
      const lengths = dashes.map(
        (length, index) => (-1) ** index * roundLength(length * this.unitsPerPaperMm),
      );
      this.writer.addLType(name, '', lengths);
      this.lineTypeNames.set(key, name);
    }
    return this.lineTypeNames.get(key);
  }

  private convertPoint({ x, y }: Point2): Point2 {
    return { x: roundLength(x * this.unitsPerViewMm), y: roundLength(y * this.unitsPerViewMm) };
  }
}

function formatTags(item: { dxfy(tags: Dxfier): void }): string {
  const tags = new Dxfier();
  item.dxfy(tags);
  return `${tags.stringify()}\n`;
}

/** Keeps line breaks out of the file, and `^`, `%%` and `\U+` from acting as control codes. */
function escapeText(text: string): string {
  return replaceUnprintableCharacters(text)
    .replace(/\\(?=[UM]\+)/g, '\\U+005C')
    .replace(/\^/g, '^ ')
    .replace(/%{2,}/g, signs => '%%%'.repeat(signs.length));
}
