import type { Figure, SketchEdges } from '../../../domain';
import type { PlacedFigure } from '../figure/FigureContext';

/** The edges of a sketch that is not in the model yet, with their own undo history. */
export class SketchHistory {
  private versions: SketchEdges[];
  private versionIndex = 0;

  constructor(private readonly initialEdges: SketchEdges = []) {
    this.versions = [initialEdges];
  }

  get edges(): SketchEdges {
    return this.versions[this.versionIndex];
  }

  get isEdited(): boolean {
    return this.edges !== this.initialEdges;
  }

  get canUndo(): boolean {
    return this.versionIndex > 0;
  }

  get canRedo(): boolean {
    return this.versionIndex < this.versions.length - 1;
  }

  addFigure(figure: Figure): PlacedFigure {
    const curves = figure.shape.createCurves(figure.points);
    this.addVersion([...this.edges, ...curves]);
    return {
      ...figure,
      isCurrent: () => this.edges.includes(curves[0]),
      replaceWith: newFigure => {
        this.undo();
        return this.addFigure(newFigure);
      },
    };
  }

  addVersion(edges: SketchEdges): void {
    this.versionIndex++;
    this.versions = [...this.versions.slice(0, this.versionIndex), edges];
  }

  /** Undo restores the edits. */
  discardEdits(): void {
    this.addVersion(this.initialEdges);
  }

  clearHistory(): void {
    this.versions = [this.initialEdges];
    this.versionIndex = 0;
  }

  undo(): void {
    this.versionIndex--;
  }

  redo(): void {
    this.versionIndex++;
  }
}
