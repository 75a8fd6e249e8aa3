import { unwrapResult, type Editor } from '#features/editor/application';
import { createComponent } from '#features/elements/application';
import { createComponentDraft, findWallPlacement } from '#features/elements/domain';
import { importFamily } from '#features/families/application';
import { RecordReader, type Component } from '#features/model/domain';
import type { Translate } from '#shared/domain/display-list';
import type { Job } from '#shared/domain/job';
import { createLibraryDocument } from '../../domain';
import type { StoreyBuilder } from './StoreyBuilder';

const SNAP_TOLERANCE_MM = 50;

/** An item without a `rotation` is placed against the wall at its position, if there is one. */
export type FurnitureItem = readonly [
  typeKey: string,
  x: number,
  y: number,
  fields?: Partial<Component>,
];

export function importComponentFamilies(editor: Editor, translate: Translate): void {
  unwrapResult(
    editor.runTransaction(transaction => {
      const { model, createId } = transaction;
      const library = new RecordReader(
        createLibraryDocument(model.getProject(), { createId, translate }),
      );
      library
        .listRecords('families')
        .filter(({ category }) => category === 'component')
        .forEach(family => importFamily(library, family)(transaction));
    }),
  );
}

/** The project must have the families of `items`, in the language of `translate`. */
export function* furnishStorey(
  storey: StoreyBuilder,
  items: readonly FurnitureItem[],
  translate: Translate,
): Job<void> {
  for (const [typeKey, x, y, fields] of items) {
    const typeId = storey.getTypeId(translate(`components:names.${typeKey}`));
    storey.runCommand(transaction => {
      const { model } = transaction;
      const draft = {
        ...createComponentDraft(model, storey.levelId, typeId),
        point: { x, y },
        ...fields,
      };
      const againstWall =
        fields?.rotation === undefined
          ? findWallPlacement(model, draft, SNAP_TOLERANCE_MM)
          : undefined;
      return createComponent(againstWall ?? draft)(transaction);
    });
    yield;
  }
}
