import type {
  Id,
  LayerFunction,
  ModelReader,
  PlanView,
  SpatialDefinition,
} from '#features/model/domain';
import type { HexColour, Primitive, TextContext } from '#shared/domain/display-list';
import type { Bounds3, Curve, Frame3, Region, Solid, Vector3 } from '#shared/domain/geometry';

/** How a view draws a solid in place of the normal graphics of its material. */
export interface GraphicOverride {
  /** Equal for equal overrides. */
  readonly key: string;
  readonly style: 'normal' | 'existing' | 'demolished' | 'temporary' | 'dimmed';
  /** From a filter. */
  readonly colour: HexColour | null;
}

/** The solids of an element, divided by what the work of one phase does to them. */
export type Alteration = Record<'retained' | 'added' | 'removed', readonly ElementSolid[]>;

export interface ElementSolid {
  readonly solid: Solid;
  readonly materialId: Id;
  /** Set by a view, never by a definition. */
  readonly override?: GraphicOverride;
  /** True for a mesh that encloses no volume, so that both sides of its faces are visible. */
  readonly isOpen?: boolean;
  /** True if plans draw the element's symbol instead of this solid, as for a door leaf. */
  readonly isReplacedByPlanSymbol?: boolean;
  /** True for a part as narrow as a baluster, whose outline would fill it unless it is fine. */
  readonly isSlender?: boolean;
  /** True in a railing. Its glass encloses no room, so a realistic elevation keeps it clear. */
  readonly isFreestanding?: boolean;
  /** Present for a layer of a wall or slab, so that its cut pattern can follow the layer. */
  readonly layer?: {
    readonly thickness: number;
    /** Decides which of two overlapping layers a drawing shows. The default is `structure`. */
    readonly function?: LayerFunction;
    /** In plan; absent for a slab. */
    readonly centreLine?: Curve;
  };
}

export interface ElementGeometry {
  readonly solids: readonly ElementSolid[];
  /** Empty if there are no solids. */
  readonly bounds: Bounds3;
}

/** Geometry that equal elements share, and the translation that moves it to one of them. */
export interface ElementInstance {
  readonly prototype: ElementGeometry;
  readonly offset: Vector3;
}

export interface GeometryContext {
  readonly model: ModelReader;
  /** Returns the geometry of another element. */
  getGeometry(elementId: Id): ElementGeometry;
}

export interface PlanSymbolContext {
  readonly model: ModelReader;
  readonly view: Pick<
    PlanView,
    'kind' | 'levelId' | 'scale' | 'style' | 'detailLevel' | 'hiddenCategories' | 'hiddenElementIds'
  >;
  readonly cutElevation: number;
  readonly text: TextContext;
}

export interface CutSymbolContext {
  readonly model: ModelReader;
  readonly view: Pick<PlanView, 'scale'>;
  /** The coordinate system of the view, whose plane z = 0 is the cut. */
  readonly frame: Frame3;
}

/** The behaviour of one element category. */
export interface ElementDefinition<Target> extends SpatialDefinition<Target> {
  /** Closed solids in model coordinates, which 3D, every drawing and quantities share. */
  buildSolids?(element: Target, context: GeometryContext): ElementSolid[];
  /** The result of `buildSolids` as an instance, so that 3D meshes equal elements only once. */
  findInstance?(element: Target, model: ModelReader): ElementInstance | undefined;
  /** Returns undefined if `phaseId` neither cuts a new opening in the element nor fills an old one. */
  findAlteration?(element: Target, model: ModelReader, phaseId: Id): Alteration | undefined;
  /** Conventional graphics in plans and ceiling plans, in model coordinates. */
  buildPlanSymbol?(element: Target, context: PlanSymbolContext): Primitive[] | undefined;
  /** True if the plan symbol is a label, which a view omits where the element has a tag. */
  readonly isSymbolReplacedByTag?: boolean;
  /** True if cuts and other symbols are painted over the plan symbol, as over furniture. */
  isSymbolBelowCut?(element: Target, context: PlanSymbolContext): boolean;
  /** Conventional graphics where a section cuts the element, in view coordinates. */
  buildCutSymbol?(element: Target, context: CutSymbolContext): Primitive[];
  /** True if the solids lie inside those of the host, which the 3D view then makes translucent. */
  readonly isEmbeddedInHost?: boolean;
  /** The solids that a plan shows with the symbol. Undefined stands for the element's own. */
  buildPlanSolids?(element: Target, context: PlanSymbolContext): ElementSolid[] | undefined;
  /** The area that the element covers in plan, if that is much quicker to find than its solids. */
  getFootprint?(element: Target, model: ModelReader): readonly Region[];
  /** The area that picks and highlights the element in plan, where its solids do not give one. */
  getPlanRegions?(element: Target, model: ModelReader): readonly Region[];
}
