import { findForbiddenSources } from '../findForbiddenSources';

describe('findForbiddenSources', () => {
  it.each([
    'dev/preview/main.tsx',
    'test/fakes/FakeFileStore.ts',
    'node_modules/web-ifc/web-ifc-api.js',
    'node_modules/lucide-react-native/dist/esm/lucide-react-native.mjs',
  ])('reports %s', path => {
    expect(findForbiddenSources('/lintel', [`/lintel/${path}`])).toEqual([path]);
  });

  it('accepts a project that is itself inside a directory named dev', () => {
    expect(findForbiddenSources('/dev/lintel', ['/dev/lintel/App.tsx'])).toEqual([]);
  });
});
