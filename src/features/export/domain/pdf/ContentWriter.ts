import { applyMatrix, createImageMatrix, resolvePrintColour } from '#shared/domain/display-list';
import type {
  Colour,
  Fill,
  PathPrimitive,
  Stroke,
  TextPrimitive,
  TexturePaint,
} from '#shared/domain/display-list';
import { calculateBounds2, type Point2 } from '#shared/domain/geometry';
import { MM_PER_INCH } from '#shared/domain/units';
import { formatColour, type PageResources } from './PageResources';

export const POINTS_PER_MM = 72 / MM_PER_INCH;

/** Coordinates are whole hundredths of a paper mm, because integers are the quickest to format. */
const UNITS_PER_MM = 100;
const POINTS_PER_UNIT = POINTS_PER_MM / UNITS_PER_MM;
const ROUND_CAPS_AND_JOINS = '1 J 1 j';

/** Formats the operators of one page. It omits those that would not change the graphics state. */
export class ContentWriter {
  readonly prologue = `${POINTS_PER_UNIT.toFixed(9)} 0 0 ${POINTS_PER_UNIT.toFixed(9)} 0 0 cm ${ROUND_CAPS_AND_JOINS}\n`;
  private readonly state: Record<string, string> = {};
  private readonly colourOperands: Partial<Record<Colour, string>> = {};
  private readonly unitsPerViewMm: number;

  /** `origin` is the bottom left corner of the page in view coordinates. */
  constructor(
    private readonly resources: PageResources,
    private readonly origin: Point2,
    scale: number,
  ) {
    this.unitsPerViewMm = UNITS_PER_MM / scale;
  }

  /** Returns the operators that precede and follow the contours of `path`. */
  formatPaint({ contours, fill, stroke }: PathPrimitive): [before: string, after: string] {
    const opacity = this.formatOpacity(fill?.opacity, stroke?.opacity);
    const imageRef = fill?.texture && this.resources.document.images.get(fill.texture.image);
    // Viewers resample a pattern's tile, so a picture that does not repeat is drawn directly.
    if (imageRef && fill.texture && !stroke && this.isSingleImage(fill.texture, contours)) {
      const matrix = this.getImageMatrix(fill.texture).map(Math.round).join(' ');
      return [
        `${opacity}q\n`,
        `W* n ${matrix} cm ${this.resources.getObjectName('XObject', imageRef)} Do Q\n`,
      ];
    }
    const before =
      opacity + (fill ? this.formatFill(fill) : '') + (stroke ? this.formatStroke(stroke) : '');
    if (fill) {
      return [before, stroke ? 'B*\n' : 'f*\n'];
    }
    return [before, stroke ? 'S\n' : 'n\n'];
  }

  formatContour(points: readonly Point2[], isClosed: boolean): string {
    const { origin, unitsPerViewMm } = this;
    let text = '';
    for (let index = 0; index < points.length; index++) {
      const x = Math.round((points[index].x - origin.x) * unitsPerViewMm);
      const y = Math.round((points[index].y - origin.y) * unitsPerViewMm);
      text += x + ' ' + y + (index === 0 ? ' m ' : ' l ');
    }
    return isClosed ? `${text}h\n` : text;
  }

  formatText({ text, font, size, position, rotation, colour, opacity }: TextPrimitive): string {
    const embeddedFont = this.resources.document.fonts[font];
    if (!embeddedFont) {
      throw new Error(`fonts must include "${font}"`);
    }
    const fontName = this.resources.getObjectName('Font', embeddedFont.ref);
    const codes = Array.from(text, character => embeddedFont.codesByCharacter.get(character));
    const [cosine, sine] = [Math.cos(rotation), Math.sin(rotation)].map(value =>
      Number(value.toFixed(5)),
    );
    const matrix = [cosine, sine, -sine, cosine, ...this.projectPoint(position).map(Math.round)];
    const paint = this.formatOpacity(opacity) + this.formatFill({ colour });
    return `${paint}BT ${fontName} ${(size * UNITS_PER_MM).toFixed(1)} Tf ${matrix.join(' ')} Tm <${codes.join('')}> Tj ET\n`;
  }

  private formatOpacity(fillOpacity = 1, strokeOpacity = 1): string {
    return this.setState(
      'opacity',
      `${this.resources.getOpacityName(fillOpacity, strokeOpacity)} gs`,
    );
  }

  private formatFill({ colour, texture }: Fill): string {
    const imageRef = texture && this.resources.document.images.get(texture.image);
    if (!imageRef) {
      return this.setState('fill', `${this.getColourOperands(colour)} rg`);
    }
    const matrix = this.getImageMatrix(texture).map(value => value * POINTS_PER_UNIT);
    return this.setState(
      'fill',
      `/Pattern cs ${this.resources.getPatternName(imageRef, matrix, texture.tint)} scn`,
    );
  }

  private formatStroke({ colour, width, dashes = [] }: Stroke): string {
    const dashLengths = dashes.map(length => Math.round(length * UNITS_PER_MM));
    return (
      this.setState('stroke', `${this.getColourOperands(colour)} RG`) +
      this.setState('line', `${Math.round(width * UNITS_PER_MM)} w [${dashLengths.join(' ')}] 0 d`)
    );
  }

  private getColourOperands(colour: Colour): string {
    return (this.colourOperands[colour] ??= formatColour(resolvePrintColour(colour)));
  }

  private setState(key: string, operators: string): string {
    const isCurrent = this.state[key] === operators;
    this.state[key] = operators;
    return isCurrent ? '' : `${operators}\n`;
  }

  private isSingleImage({ matrix }: TexturePaint, contours: PathPrimitive['contours']): boolean {
    const coveringMatrix = createImageMatrix(calculateBounds2(contours.flat()));
    return matrix.every(
      (value, index) => Math.abs(value - coveringMatrix[index]) * this.unitsPerViewMm < 1,
    );
  }

  /** A PDF image has its origin at the bottom left, and a texture at the top left. */
  private getImageMatrix({ matrix }: TexturePaint): number[] {
    const axes = [matrix[0], matrix[3], -matrix[1], -matrix[4]];
    return [
      ...axes.map(value => value * this.unitsPerViewMm),
      ...this.projectPoint(applyMatrix(matrix, { x: 0, y: 1 })),
    ];
  }

  private projectPoint({ x, y }: Point2): number[] {
    return [x - this.origin.x, y - this.origin.y].map(value => value * this.unitsPerViewMm);
  }
}
