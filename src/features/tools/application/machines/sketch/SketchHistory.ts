import type { Curve } from '#shared/domain/geometry';
import type { Figure } from '../../../domain';
import type { PlacedFigure } from '../figure/FigureContext';

/** The figures of a sketch that is not in the model yet, with their own undo history. */
export class SketchHistory {
  private versions: (readonly Figure[])[] = [[]];
  private versionIndex = 0;

  get figures(): readonly Figure[] {
    return this.versions[this.versionIndex];
  }

  get canUndo(): boolean {
    return this.versionIndex > 0;
  }

  get canRedo(): boolean {
    return this.versionIndex < this.versions.length - 1;
  }

  listCurves(): Curve[] {
    return this.figures.flatMap(({ shape, points }) => shape.createCurves(points));
  }

  addFigure(figure: Figure): PlacedFigure {
    this.addVersion([...this.figures, figure]);
    return {
      ...figure,
      isCurrent: () => this.figures.includes(figure),
      replaceWith: newFigure => {
        this.undo();
        return this.addFigure(newFigure);
      },
    };
  }

  /** Undo restores the figures. */
  discardFigures(): void {
    this.addVersion([]);
  }

  clearHistory(): void {
    this.versions = [[]];
    this.versionIndex = 0;
  }

  undo(): void {
    this.versionIndex--;
  }

  redo(): void {
    this.versionIndex++;
  }

  private addVersion(figures: readonly Figure[]): void {
    this.versionIndex++;
    this.versions = [...this.versions.slice(0, this.versionIndex), figures];
  }
}
