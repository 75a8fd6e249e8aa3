import { createAnnotations } from '#features/annotations/application';
import {
  createAnnotationDraft,
  findRoomAt,
  getAnnotationContext,
  listAnnotationStyles,
  listCrossedReferences,
  listSpotReferences,
  placeTag,
  type AnnotationContext,
} from '#features/annotations/domain';
import { unwrapResult, type Editor } from '#features/editor/application';
import type {
  Annotation,
  AnnotationKind,
  AnnotationOf,
  AnnotationReference,
  Id,
} from '#features/model/domain';
import { getMinimumBy } from '#shared/domain/collections';
import { createPoint, type Coordinates } from '../StoreyBuilder';

/** Adds annotations to one view of the sample. */
export class ViewAnnotator {
  readonly context: AnnotationContext;

  constructor(
    private readonly editor: Editor,
    viewId: Id,
  ) {
    this.context = getAnnotationContext(editor.model, { viewId });
  }

  createDraft<Kind extends AnnotationKind>(kind: Kind): AnnotationOf<Kind> {
    return createAnnotationDraft(this.editor.model, kind, this.context.view.id);
  }

  listCrossedReferences(
    start: Coordinates,
    end: Coordinates,
    records: readonly { id: Id }[],
  ): AnnotationReference[] {
    return listCrossedReferences(this.context, {
      stroke: { start: createPoint(start), end: createPoint(end) },
      visibleIds: records.map(({ id }) => id),
      wallLine: 'finish',
    });
  }

  addChain(refs: AnnotationReference[], position: Coordinates): void {
    this.addAnnotations([
      { ...this.createDraft('dimension'), refs, geometry: [createPoint(position)] },
    ]);
  }

  /** The rooms are small for their furniture, so tags have the smallest style. */
  addTag(elementId: Id, position?: Coordinates): void {
    const tagStyles = listAnnotationStyles(this.editor.model, 'tag');
    const style = getMinimumBy(tagStyles, tagStyle => tagStyle.textSize);
    const tag = placeTag(
      this.context,
      { ...this.createDraft('tag'), styleId: style.id },
      elementId,
      position && createPoint(position),
    );
    this.addAnnotations(tag ? [tag] : []);
  }

  addRoomTag(position: Coordinates): void {
    const room = findRoomAt(this.context, createPoint(position));
    if (room) {
      this.addTag(room.id, position);
    }
  }

  addSpotElevation(point: Coordinates, labelOffset: Coordinates = [0, 0]): void {
    const geometry = [point, labelOffset].map(createPoint);
    const refs = listSpotReferences(this.context, geometry[0]);
    this.addAnnotations([{ ...this.createDraft('spotElevation'), refs, geometry }]);
  }

  addNote(text: string, position: Coordinates, tip: Coordinates): void {
    const alignment = position[0] < tip[0] ? 'right' : 'left';
    this.addAnnotations([
      { ...this.createDraft('text'), text, alignment, geometry: [position, tip].map(createPoint) },
    ]);
  }

  private addAnnotations(drafts: readonly Annotation[]): void {
    unwrapResult(this.editor.runTransaction(createAnnotations(drafts)));
  }
}
