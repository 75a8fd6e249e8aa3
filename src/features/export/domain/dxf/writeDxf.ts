import {
  Dxfier,
  DxfWriter,
  HatchBoundaryPaths,
  HatchPolylineBoundary,
  HatchPredefinedPatterns,
  LWPolylineFlags,
  Units,
} from '@tarikjabiri/dxf';
import { isHexColour } from '#shared/domain/display-list';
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
import { runInBatches, scaleProgress, type Job } from '#shared/domain/job';
import { FONT_METRICS, replaceUnprintableCharacters } from '#shared/domain/text';
import { createPage } from '../Page';
import { getGroupLayer, getLayerColour } from './dxfLayers';

const CONTOURS_PER_STEP = 100;
const ENTITIES_HEADING = '\n2\nENTITIES\n';

/** Hexadecimal. It must exceed the handle of every object. */
const NEXT_HANDLE = '10000000';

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
  return yield* builder.formatDocument();
}

class DxfBuilder {
  private readonly writer = new DxfWriter();
  private readonly lineTypeNames = new Map<string, string>();
  private readonly unitsPerViewMm: number;
  private readonly unitsPerPaperMm: number;

  constructor(displayList: DisplayList) {
    const { scale, isWholePage } = displayList;
    const { bounds, height } = createPage(displayList);
    this.unitsPerPaperMm = isWholePage ? 1 : scale;
    this.unitsPerViewMm = this.unitsPerPaperMm / scale;
    this.writer.setVariable('$HANDSEED', { 5: NEXT_HANDLE });
    this.writer.setUnits(Units.Millimeters);
    this.writer.document.styleStandard.fontFileName = 'arial.ttf';
    this.writer.document.setViewCenter({ ...this.convertPoint(getBoundsCentre2(bounds)), z: 0 });
    this.writer.document.activeVPort.viewHeight = height * this.unitsPerPaperMm;
  }

  *addPrimitive(primitive: Primitive, layer: string): Job<void> {
    if (primitive.kind === 'text') {
      this.addText(primitive, this.defineLayer(layer));
    } else {
      this.addFill(primitive, layer);
      yield* this.addLines(primitive, layer);
    }
    yield;
  }

  /** The writer's own `stringify` would format all entities in one long step. */
  *formatDocument(): Job<string> {
    const entityTexts: string[] = [];
    yield* scaleProgress(
      runInBatches(this.writer.modelSpace.entities.splice(0), entity =>
        entityTexts.push(formatTags(entity)),
      ),
      1,
      1,
    );
    const [start, end] = formatTags(this.writer.document).split(ENTITIES_HEADING);
    return start + ENTITIES_HEADING + entityTexts.join('') + end;
  }

  private addText({ text, position, size, rotation }: TextPrimitive, layerName: string): void {
    const capHeight = roundLength(size * FONT_METRICS.capHeight * this.unitsPerPaperMm);
    this.writer.addText({ ...this.convertPoint(position), z: 0 }, capHeight, escapeText(text), {
      layerName,
      rotation: convertToDegrees(rotation),
    });
  }

  /** Masks and translucent fills are omitted, because CAD programs would show them as solid. */
  private addFill({ contours, fill }: PathPrimitive, layer: string): void {
    if (!fill || fill.colour === 'paper' || (fill.opacity ?? 1) < 1 || contours.length === 0) {
      return;
    }
    const paths = new HatchBoundaryPaths();
    contours.forEach(ring =>
      paths.addPolylineBoundary(
        new HatchPolylineBoundary(ring.map(point => this.convertPoint(point))),
      ),
    );
    this.writer.addHatch(
      paths,
      { name: HatchPredefinedPatterns.SOLID },
      {
        layerName: this.defineLayer(`${layer}-FILL`),
        trueColor: isHexColour(fill.colour)
          ? String(parseInt(fill.colour.slice(1), 16))
          : undefined,
      },
    );
  }

  private *addLines({ contours, isClosed, stroke }: PathPrimitive, layer: string): Job<void> {
    if (!stroke || contours.length === 0) {
      return;
    }
    const options = {
      layerName: this.defineLayer(layer),
      lineType: this.defineLineType(stroke),
      flags: isClosed ? LWPolylineFlags.Closed : LWPolylineFlags.None,
    };
    const addContour = (contour: readonly Point2[]): void => {
      this.writer.addLWPolyline(
        contour.map(point => ({ point: this.convertPoint(point) })),
        options,
      );
    };
    yield* runInBatches(contours, addContour, CONTOURS_PER_STEP);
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
