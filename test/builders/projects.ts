import { randomUUID } from 'node:crypto';
import { serializeProjectFile } from '#features/model/domain';
import { JobRunner, RecentProjectStore } from '#features/projects/application';
import { completeJob } from '#shared/domain/job';
import { createI18n } from '#shared/i18n';
import { createFakeServices } from '../fakes/createFakeServices';
import { createSequentialId } from './createTestEditor';

export const CURRENT_TIME = '2027-01-07T14:32:00.000Z';

export function createProjectTaskContext({ fileStore, keyValueStore } = createFakeServices()) {
  return {
    fileStore,
    recentProjects: new RecentProjectStore(keyValueStore),
    jobRunner: new JobRunner(),
    createId: createSequentialId,
    createProjectId: randomUUID,
    getCurrentTime: () => CURRENT_TIME,
    translate: createI18n('en').t,
  };
}

export function serializeDocument(document, revisionId = 'revision-1') {
  return completeJob(serializeProjectFile({ document, revisionId }));
}

/** Puts a project file into a `FakeFileStore` without counting as a write. */
export function addProjectFile(fileStore, document, revisionId) {
  const file = { path: 'drive/House.lintel', name: 'House.lintel' };
  fileStore.files.set(file.path, serializeDocument(document, revisionId));
  return file;
}
