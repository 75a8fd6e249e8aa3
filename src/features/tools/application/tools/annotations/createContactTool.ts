import type { AnnotationKind } from '#features/model/domain';
import type { Transition } from '../../machines/stage/Stage';
import { startStageTool } from '../../machines/stage/startStageTool';
import type { ToolBehaviour, ToolPointer } from '../../Tool';
import type { ToolHost } from '../../ToolHost';

/** Returns an annotation tool in which each tap or drag is complete in itself. */
export function createContactTool(
  annotationKind: AnnotationKind,
  promptKey: string,
  findTransition: (host: ToolHost, pointer: ToolPointer) => Transition | undefined,
): ToolBehaviour {
  return {
    annotationKind,
    start: host =>
      startStageTool({
        getPresentation: () => ({ promptKey }),
        findTransition: pointer => findTransition(host, pointer),
      }),
  };
}
