import { parseProjectFile } from '#features/model/domain';
import {
  createProject,
  duplicateProject,
  JobCancelledError,
  openProject,
  removeRecentProject,
  renameProject,
} from '#features/projects/application';
import { completeJob } from '#shared/domain/job';
import { createI18n } from '#shared/i18n';
import { createTestDocument } from '#test/builders/createTestDocument';
import { addProjectFile, createProjectTaskContext } from '#test/builders/projects';
import { createFakeServices } from '#test/fakes/createFakeServices';

const NEW_PROJECT = {
  templateId: 'metric',
  name: 'Barn',
  units: 'm',
  directory: 'drive',
  translate: createI18n('en').t,
};

let services;
let context;

beforeEach(() => {
  services = createFakeServices();
  context = createProjectTaskContext(services);
});

function readProjectRecord(path) {
  return completeJob(parseProjectFile(context.fileStore.files.get(path))).document.project.first();
}

async function createRecentProject() {
  const { file } = await createProject(NEW_PROJECT, context);
  return context.recentProjects.findEntry(file.path);
}

async function listRecentNames() {
  return (await context.recentProjects.listEntries()).map(({ name }) => name);
}

describe('createProject', () => {
  it('writes the file to the chosen directory', async () => {
    await createProject(NEW_PROJECT, context);

    expect(readProjectRecord('drive/Barn.lintel')).toMatchObject({ name: 'Barn', units: 'm' });
  });

  it('keeps an existing file of the same name', async () => {
    await createProject(NEW_PROJECT, context);
    await createProject(NEW_PROJECT, context);

    expect(context.fileStore.writtenPaths).toEqual(['drive/Barn.lintel', 'drive/Barn 2.lintel']);
  });
});

describe('openProject', () => {
  it('moves the project to the start of the recents', async () => {
    const { file } = await createProject(NEW_PROJECT, context);
    await createProject({ ...NEW_PROJECT, name: 'Studio' }, context);

    await openProject(file, context);

    expect(await listRecentNames()).toEqual(['Barn', 'Studio']);
  });

  it.each([
    ['truncatedFile', text => text.slice(0, -100)],
    ['damagedFile', text => text.replace('"elevation":"0"', '"elevation":null')],
    ['danglingReference', text => text.replace('"levelId":"level-1"', '"levelId":"level-9"')],
  ])('refuses a file with the code %s, and writes nothing', async (code, editText) => {
    const { files, writtenPaths } = context.fileStore;
    const file = addProjectFile(context.fileStore, createTestDocument());
    files.set(file.path, editText(files.get(file.path)));

    await expect(openProject(file, context)).rejects.toMatchObject({ code });
    expect(writtenPaths).toEqual([]);
  });

  it('can be cancelled', async () => {
    const opening = openProject(addProjectFile(context.fileStore, createTestDocument()), context);

    context.jobRunner.cancel();

    await expect(opening).rejects.toBeInstanceOf(JobCancelledError);
  });

  it('succeeds when the recents cannot be stored', async () => {
    jest.spyOn(services.keyValueStore, 'setItem').mockRejectedValue(new Error('disk full'));
    const file = addProjectFile(context.fileStore, createTestDocument());

    expect((await openProject(file, context)).file).toEqual(file);
  });

  it('replaces a damaged list of recents', async () => {
    await services.keyValueStore.setItem('recentProjects', '[{"path":');

    await openProject(addProjectFile(context.fileStore, createTestDocument()), context);

    expect(await listRecentNames()).toEqual(['Test project']);
  });
});

describe('renameProject', () => {
  it('changes the name in the file and in the recents', async () => {
    await renameProject(await createRecentProject(), 'Stable', context);

    expect(readProjectRecord('drive/Stable.lintel').name).toBe('Stable');
    expect(await listRecentNames()).toEqual(['Stable']);
  });

  it.each([
    ['Stable', 'drive/Stable.lintel'],
    ['BARN', 'drive/Barn.lintel'],
  ])('leaves one file for the name "%s"', async (name, expectedPath) => {
    await renameProject(await createRecentProject(), name, context);

    expect([...context.fileStore.files.keys()]).toEqual([expectedPath]);
  });

  it('keeps the original if the new file cannot be written', async () => {
    const project = await createRecentProject();
    context.fileStore.freeByteCount = 0;

    await expect(renameProject(project, 'Stable', context)).rejects.toMatchObject({
      code: 'diskFull',
    });
    expect(readProjectRecord(project.path).name).toBe('Barn');
  });

  it('renames only the project in a file that was picked alone', async () => {
    const file = addProjectFile(context.fileStore, createTestDocument());
    await openProject(file, context);

    await renameProject(await context.recentProjects.findEntry(file.path), 'Stable', context);

    expect(readProjectRecord(file.path).name).toBe('Stable');
  });

  it('refuses a damaged file', async () => {
    const project = await createRecentProject();
    const { files } = context.fileStore;
    files.set(project.path, files.get(project.path).slice(0, 4096));

    await expect(renameProject(project, 'Stable', context)).rejects.toMatchObject({
      code: 'truncatedFile',
    });
  });
});

describe('duplicateProject', () => {
  it('writes a project with a new id beside the original', async () => {
    await duplicateProject(await createRecentProject(), 'Barn copy', context);

    expect(readProjectRecord('drive/Barn copy.lintel').id).not.toBe(
      readProjectRecord('drive/Barn.lintel').id,
    );
  });

  it('uses the documents directory for a file that was picked alone', async () => {
    const { file } = await openProject(
      addProjectFile(context.fileStore, createTestDocument()),
      context,
    );

    await duplicateProject(await context.recentProjects.findEntry(file.path), 'Copy', context);

    expect(context.fileStore.writtenPaths).toEqual(['documents/Copy.lintel']);
  });
});

describe('removeRecentProject', () => {
  it('removes the entry and keeps the file', async () => {
    await removeRecentProject(await createRecentProject(), context);

    expect(await listRecentNames()).toEqual([]);
    expect(await context.fileStore.exists('drive/Barn.lintel')).toBe(true);
  });
});
