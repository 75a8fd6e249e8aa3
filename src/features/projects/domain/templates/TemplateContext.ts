import type { Id } from '#features/model/domain';
import type { Translate } from '#shared/domain/display-list';

export interface TemplateContext {
  readonly createId: () => Id;
  /** Names are translated once, when the project is created, and then belong to the user. */
  readonly translate: Translate;
}
