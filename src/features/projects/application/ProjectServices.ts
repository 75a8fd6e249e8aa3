import type { Id } from '#features/model/domain';
import type { FileStore } from '#shared/application/ports';
import type { Translate } from '#shared/domain/display-list';
import type { JobRunner } from './JobRunner';
import type { RecentProjectStore } from './RecentProjectStore';

export interface ProjectServices {
  readonly fileStore: FileStore;
  readonly recentProjects: RecentProjectStore;
  readonly createId: () => Id;
  readonly createProjectId: () => string;
  /** Returns an ISO 8601 time in UTC. */
  readonly getCurrentTime: () => string;
  /** Follows the current language. */
  readonly translate: Translate;
}

/** The services and the job runner of one call of a use case. */
export interface ProjectTaskContext extends ProjectServices {
  readonly jobRunner: JobRunner;
}
