import type {
  PaintStyle,
  SkCanvas,
  SkFont,
  SkImage,
  SkPaint,
  SkPath,
  StrokeCap,
  StrokeJoin,
} from '@shopify/react-native-skia';
import {
  parseHexColour,
  type ColourResolver,
  type FontName,
  type PathPrimitive,
  type Primitive,
  type TextPrimitive,
  type TexturePaint,
} from '#shared/domain/display-list';
import { convertToDegrees } from '#shared/domain/geometry';
import { completeJob } from '#shared/domain/job';
import { createSkiaPath } from './createSkiaPath';
import { FONT_SIZE } from './loadFont';
import { paintTexture } from './paintTexture';
import type { SkiaApi } from './SkiaApi';

const STROKE_STYLE: PaintStyle.Stroke = 1;
const ROUND_CAP: StrokeCap.Round = 1;
const ROUND_JOIN: StrokeJoin.Round = 1;

/** As a fraction of the font size. */
const TEXT_HALO_WIDTH = 0.3;

export interface PaintResources {
  readonly skia: SkiaApi;
  readonly resolveColour: ColourResolver;
  /** Text is omitted while its font is undefined. */
  readonly getFont: (name: FontName) => SkFont | undefined;
  /** A fill has its plain colour while its image is undefined. */
  readonly getImage: (texture: TexturePaint) => SkImage | undefined;
  /** Pixels per point, if the output is a screen. */
  readonly pixelRatio?: number;
}

interface PaintOptions {
  /** View mm per unit of text size. */
  readonly scale: number;
  /** View mm per unit of stroke width. */
  readonly lineScale: number;
  /** Outlines text in the paper colour, so that it is legible above lines. */
  readonly hasTextHalo?: boolean;
  /** Paths that are already built. Their owner disposes of them. */
  readonly paths?: ReadonlyMap<PathPrimitive, SkPath>;
}

/** Replays primitives on a Skia canvas whose coordinates are view coordinates, y up. */
export class PrimitivePainter {
  private readonly fillPaint: SkPaint;
  private readonly strokePaint: SkPaint;

  constructor(private readonly resources: PaintResources) {
    this.fillPaint = resources.skia.Paint();
    this.strokePaint = resources.skia.Paint();
    this.strokePaint.setStyle(STROKE_STYLE);
    this.strokePaint.setStrokeCap(ROUND_CAP);
    this.strokePaint.setStrokeJoin(ROUND_JOIN);
  }

  paintPrimitives(canvas: SkCanvas, primitives: readonly Primitive[], options: PaintOptions): void {
    for (const primitive of primitives) {
      if (primitive.kind === 'path') {
        this.paintPath(canvas, primitive, options);
      } else {
        this.paintText(canvas, primitive, options);
      }
    }
  }

  dispose(): void {
    this.fillPaint.dispose();
    this.strokePaint.dispose();
  }

  private paintPath(canvas: SkCanvas, primitive: PathPrimitive, options: PaintOptions): void {
    const { skia, resolveColour, getImage } = this.resources;
    const { scale, lineScale, paths } = options;
    const { fill, stroke } = primitive;
    const cachedPath = paths?.get(primitive);
    const path = cachedPath ?? completeJob(createSkiaPath(skia, primitive));
    const texture = fill?.texture;
    const image = texture && getImage(texture);
    if (image) {
      const isOnDarkPaper = Math.max(...parseHexColour(resolveColour('paper', 'fill'))) < 128;
      paintTexture(skia, canvas, { path, texture, image, opacity: fill.opacity, isOnDarkPaper });
    } else if (fill) {
      this.setColour(this.fillPaint, resolveColour(fill.colour, 'fill'), fill.opacity);
      canvas.drawPath(path, this.fillPaint);
    }
    if (stroke) {
      // Dashes grow with widened lines, whose caps would otherwise close the gaps.
      const dashes = stroke.dashes?.map(length => length * Math.max(scale, lineScale));
      const dashEffect = dashes ? skia.PathEffect.MakeDash(dashes, 0) : null;
      this.setColour(this.strokePaint, resolveColour(stroke.colour, 'line'), stroke.opacity);
      this.strokePaint.setStrokeWidth(stroke.width * lineScale);
      this.strokePaint.setPathEffect(dashEffect);
      canvas.drawPath(path, this.strokePaint);
      dashEffect?.dispose();
    }
    if (!cachedPath) {
      path.dispose();
    }
  }

  private paintText(canvas: SkCanvas, primitive: TextPrimitive, options: PaintOptions): void {
    const { getFont, resolveColour } = this.resources;
    const font = getFont(primitive.font);
    if (!font) {
      return;
    }
    const fontScale = (primitive.size * options.scale) / FONT_SIZE;
    canvas.save();
    canvas.translate(primitive.position.x, primitive.position.y);
    canvas.rotate(convertToDegrees(primitive.rotation), 0, 0);
    canvas.scale(fontScale, -fontScale);
    if (options.hasTextHalo) {
      this.setColour(this.strokePaint, resolveColour('paper', 'fill'));
      this.strokePaint.setStrokeWidth(TEXT_HALO_WIDTH * FONT_SIZE);
      this.strokePaint.setPathEffect(null);
      canvas.drawText(primitive.text, 0, 0, this.strokePaint, font);
    }
    this.setColour(this.fillPaint, resolveColour(primitive.colour, 'line'), primitive.opacity);
    canvas.drawText(primitive.text, 0, 0, this.fillPaint, font);
    canvas.restore();
  }

  private setColour(paint: SkPaint, colour: string, opacity = 1): void {
    paint.setColor(this.resources.skia.Color(colour));
    paint.setAlphaf(opacity);
  }
}
