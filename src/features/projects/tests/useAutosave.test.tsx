import { renderHook } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { openProject } from '#features/projects/application';
import { createI18n } from '#shared/i18n';
import { createTestDocument } from '#test/builders/createTestDocument';
import { addProjectFile, createProjectTaskContext } from '#test/builders/projects';
import { addWall } from '#test/builders/walls';
import { installFakeTimers } from '#test/fakes/installFakeTimers';
import { useAutosave } from '../hooks/useAutosave';
import { changeAppState } from './changeAppState';

const i18n = createI18n('en');

let session;
let unmount;

beforeEach(async () => {
  const context = createProjectTaskContext();
  session = await openProject(addProjectFile(context.fileStore, createTestDocument()), context);
  addWall(session.editor, [0, 0], [5000, 0]);
  installFakeTimers();
  ({ unmount } = renderHook(() => useAutosave(session), {
    wrapper: props => <I18nextProvider i18n={i18n} {...props} />,
  }));
});

afterEach(() => jest.useRealTimers());

describe('useAutosave', () => {
  it.each([
    [119, 'unsaved'],
    [121, 'saved'],
  ])('after %d seconds leaves an edit %s', async (secondCount, expectedStatus) => {
    await jest.advanceTimersByTimeAsync(secondCount * 1000);

    expect(session.store.getState().status).toBe(expectedStatus);
  });

  it('saves in the background, where timers do not run', async () => {
    await changeAppState('background');

    expect(session.store.getState().status).toBe('saved');
  });

  it('saves when it is unmounted', async () => {
    unmount();
    await jest.advanceTimersByTimeAsync(0);

    expect(session.store.getState().status).toBe('saved');
  });
});
