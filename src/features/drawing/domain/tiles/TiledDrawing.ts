import type { Id, Project, SunSettings } from '#features/model/domain';
import { groupBy } from '#shared/domain/collections';
import { createDisplayGroup, PAINT_ORDER, type DisplayGroup } from '#shared/domain/display-list';
import {
  hasBoundsOverlap2,
  INFINITE_BOUNDS,
  isPointInBounds2,
  type Bounds2,
} from '#shared/domain/geometry';
import { scaleProgress, type Job } from '#shared/domain/job';
import type { ElementSymbol } from '../elements/ElementSymbol';
import { keepEqualParts } from '../elements/keepEqualParts';
import type { ViewElement } from '../elements/ViewElement';
import { createUnderlayGroup } from '../graphics/createUnderlayGroup';
import type { ProjectedElement } from '../projection/projectElement';
import { SunlightLayer } from '../realistic/SunlightLayer';
import { isSunlit, type ViewSetup } from '../ViewSetup';
import type { VisibleFace } from '../visibility/VisibleFace';
import { drawTile, type DrawingStage, type TileDrawing } from './drawTile';
import { listChangedBounds } from './listChangedBounds';
import { cropTile, listTileItems, type Tile } from './Tile';
import { TileTree, type TileOptions } from './TileTree';

/** Symbols are cheap to regroup, so their tiles are large and few. */
const SYMBOL_TILE_OPTIONS: TileOptions = { capacity: 64, minimumSize: 4096 };

/** The drawing of a set of elements, which redraws only the tiles whose elements have changed. */
export class TiledDrawing {
  private readonly elements = new Map<Id, ViewElement>();
  private readonly bodyTiles: TileTree<ProjectedElement, TileDrawing>;
  private readonly symbolTiles = new TileTree<ElementSymbol, DisplayGroup[]>(SYMBOL_TILE_OPTIONS);
  private readonly sunlight: SunlightLayer;
  private hasDrawings = false;

  constructor(
    private readonly setup: ViewSetup,
    tileOptions: TileOptions,
    /** The part of the view to draw. */
    private readonly area: Bounds2 = INFINITE_BOUNDS,
  ) {
    this.bodyTiles = new TileTree(tileOptions);
    this.sunlight = new SunlightLayer(setup);
  }

  setElement(id: Id, newElement: ViewElement): void {
    const previousElement = this.elements.get(id) ?? {};
    if (newElement === previousElement) {
      return;
    }
    const element = keepEqualParts(previousElement, newElement);
    this.bodyTiles.replaceItem(previousElement.body, element.body);
    this.symbolTiles.replaceItem(previousElement.symbol, element.symbol);
    this.elements.set(id, element);
    if (this.hasDrawings) {
      this.discardDrawings(previousElement, element);
    }
  }

  /** Do not call `setElement` while this job is running. It can be abandoned at any step. */
  *drawGroups(stage: DrawingStage): Job<DisplayGroup[]> {
    this.hasDrawings = true;
    const tiles = this.bodyTiles.listTiles();
    const drawings: TileDrawing[] = [];
    for (const tile of tiles) {
      const progress = drawings.length / tiles.length;
      const drawing =
        tile.drawing ??
        (yield* scaleProgress(
          drawTile(cropTile(tile, this.area), this.setup, stage),
          progress,
          progress,
        ));
      drawings.push(drawing);
      if (stage === 'complete' && !tile.drawing) {
        tile.drawing = drawing;
        yield drawings.length / tiles.length;
      }
    }
    const symbolGroups = this.symbolTiles
      .listTiles()
      .flatMap(tile => (tile.drawing ??= this.drawSymbols(cropTile(tile, this.area))));
    return drawings.flatMap(drawing => drawing.groups).concat(symbolGroups);
  }

  /** Follows a complete `drawGroups`, whose result has `bounds`. Only realistic views have any. */
  *drawSunlight(bounds: Bounds2, sun: SunSettings, project: Project): Job<DisplayGroup[]> {
    if (!isSunlit(this.setup)) {
      return [];
    }
    const tiles = this.bodyTiles.listTiles().flatMap(tile => tile.drawing?.surfaces ?? []);
    return yield* this.sunlight.drawGroups(
      { elements: this.elements, tiles, bounds },
      sun,
      project,
    );
  }

  /** Returns the faces of each tile that overlaps `bounds`, or undefined if one is not drawn. */
  findDrawnFaces(bounds: Bounds2): (readonly VisibleFace[])[] | undefined {
    const faceLists = this.bodyTiles
      .listTiles()
      .filter(tile => hasBoundsOverlap2(tile.bounds, bounds))
      .map(tile => tile.drawing?.visibleFaces);
    return faceLists.every(faces => faces !== undefined) ? faceLists : undefined;
  }

  private discardDrawings(before: ViewElement, after: ViewElement): void {
    const changedBounds =
      before.body && after.body
        ? listChangedBounds(before.body, after.body, this.setup.view)
        : [before.body?.bounds, after.body?.bounds];
    changedBounds.forEach(bounds => bounds && this.bodyTiles.discardDrawings(bounds));
    if (before.symbol !== after.symbol) {
      [before.symbol, after.symbol].forEach(
        symbol => symbol && this.symbolTiles.discardDrawings(symbol.bounds),
      );
    }
  }

  /** A symbol is not clipped to tiles. It belongs to the one that contains its minimum corner. */
  private drawSymbols(tile: Tile<ElementSymbol>): DisplayGroup[] {
    const { view, isUnderlay } = this.setup;
    const symbols = listTileItems(tile).filter(({ bounds }) =>
      isPointInBounds2({ x: bounds.minX, y: bounds.minY }, tile.bounds),
    );
    return Array.from(
      groupBy(symbols, symbol => symbol.isBelowCut),
      ([isBelowCut, members]) => {
        const primitives = members.flatMap(symbol => symbol.primitives);
        const paintOrder = isBelowCut ? PAINT_ORDER.symbolBelowCut : PAINT_ORDER.symbol;
        return isUnderlay
          ? createUnderlayGroup(primitives, view.scale)
          : createDisplayGroup(paintOrder, primitives, view.scale);
      },
    );
  }
}
