import isEqual from 'fast-deep-equal';
import type { EditorState } from '#features/editor/application';
import type { Primitive } from '#shared/domain/display-list';
import { drawDimension, type ToolValue, type ValueEntry, type ValueLabel } from '../../domain';
import type { ToolRunner } from './ToolRunner';
import type { ToolState } from './ToolSession';

interface ToolStateSources {
  readonly runner: ToolRunner;
  readonly editorState: EditorState;
  readonly entry: ValueEntry | null;
  readonly selectionHighlight: readonly Primitive[];
}

/** Fields that React renders keep their identity from `previous` while they are unchanged. */
export function buildToolState(
  { runner, editorState, entry, selectionHighlight }: ToolStateSources,
  previous?: ToolState,
): ToolState {
  const presentation = runner.getPresentation();
  const { overlay = [], values = [] } = presentation;
  const { mmPerPoint } = runner.environment;
  const { id } = runner.activeEntry;
  const dimensionLines = values.flatMap(({ dimension }) =>
    dimension ? drawDimension(dimension, mmPerPoint) : [],
  );
  return {
    toolId: id,
    modeIds: reuseIfEqual(
      runner.listModes().map(mode => mode.id),
      previous?.modeIds,
    ),
    modeId: runner.getMode()?.id ?? null,
    promptKey: presentation.promptKey,
    canFinish: presentation.canFinish ?? false,
    canUndo: presentation.canUndo || editorState.canUndo,
    canRedo: presentation.canRedo || editorState.canRedo,
    canPaste: runner.clipboard !== undefined,
    hasUnfinishedSketch: runner.hasUnfinishedSketch(),
    draft: runner.draft.element,
    annotationDraft: runner.draft.annotation,
    highlight: selectionHighlight,
    overlay: dimensionLines.concat(overlay),
    values: reuseIfEqual(values.map(getValueLabel), previous?.values),
    entry,
    previewCommand: presentation.previewCommand,
  };
}

/** Omits the functions of a value, which would make equal labels differ. */
function getValueLabel({
  key,
  kind,
  labelKey,
  value,
  position,
  isRepeatedInBar,
}: ToolValue): ValueLabel {
  return { key, kind, labelKey, value, position, isRepeatedInBar };
}

function reuseIfEqual<Item>(
  items: readonly Item[],
  previousItems?: readonly Item[],
): readonly Item[] {
  return previousItems && isEqual(items, previousItems) ? previousItems : items;
}
