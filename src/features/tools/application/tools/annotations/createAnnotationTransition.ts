import { createAnnotations } from '#features/annotations/application';
import { getAnnotationContext, type AnnotationContext } from '#features/annotations/domain';
import type { Annotation } from '#features/model/domain';
import type { Primitive } from '#shared/domain/display-list';
import type { RuleError } from '#shared/domain/errors';
import type { Transition } from '../../machines/stage/Stage';
import type { ToolHost } from '../../ToolHost';
import { drawAnnotationPreview } from './drawAnnotationPreview';

export function getHostContext({ editor, view }: ToolHost): AnnotationContext {
  return getAnnotationContext(editor.model, { viewId: view.getView().id });
}

/** Previews `drafts` over `guides`, and creates them when the pointer lifts. */
export function createAnnotationTransition(
  host: ToolHost,
  drafts: readonly Annotation[],
  guides: readonly Primitive[] = [],
): Transition {
  return {
    getPreview: () => ({ overlay: [...guides, ...drawAnnotationPreview(host, drafts)] }),
    commit: () => {
      host.commitCommand(createAnnotations(drafts));
      return undefined;
    },
  };
}

export function createRefusedTransition(host: ToolHost, error: RuleError): Transition {
  return {
    commit: () => {
      host.reportRefusal(error);
      return undefined;
    },
  };
}
