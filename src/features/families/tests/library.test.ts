import { COMPONENT_BUILDERS, FILLING_BUILDER_NAMES } from '#features/elements/domain';
import { listElementTypes } from '#features/model/domain';
import { completeJob } from '#shared/domain/job';
import { addLibraryFamily, createLibraryEditor } from '#test/builders/components';
import { createTestEditor } from '#test/builders/createTestEditor';
import { createTestTextContext } from '#test/builders/createTestTextContext';
import { drawTypeAxonometric } from '../application';
import { listLibraryEntries, searchEntries } from '../domain';

const { translate } = createTestTextContext();

const listEntries = options =>
  listLibraryEntries(createTestEditor().model, createLibraryEditor(options).model);

describe('the library', () => {
  it.each(['mm', 'ft-in'])('offers every built-in family to a project in %s', units => {
    const builderNames = listEntries({ units }).map(({ family }) => family.builderName);

    expect(builderNames).toEqual(
      expect.arrayContaining([
        ...Object.keys(COMPONENT_BUILDERS),
        ...FILLING_BUILDER_NAMES,
        'iSection',
      ]),
    );
  });

  it.each([
    ['REFRIGERATEUR', ['refrigerator']],
    ['fauteuil', ['sofa']],
    ['garage porte', ['garageDoor']],
  ])('finds "%s" in French', (query, expectedNames) => {
    const matches = searchEntries(listEntries({ language: 'fr' }), query, translate);

    expect(matches.map(({ family }) => family.builderName)).toEqual(expectedNames);
  });

  it('puts the type that was searched for first', () => {
    const [entry] = searchEntries(listEntries(), 'wardrobe', translate);

    expect(entry.types[0].name).toBe('Wardrobe');
  });

  it('has a picture of every family', () => {
    const { model, store, definitions } = createLibraryEditor();
    const source = { document: store.getState().document, definitions };
    const text = createTestTextContext();

    const blankEntries = listLibraryEntries(model, model).filter(
      ({ types }) => completeJob(drawTypeAxonometric(types[0], source, text)).groups.length === 0,
    );

    expect(blankEntries).toEqual([]);
  });
});

describe('importFamily', () => {
  it('adds the types of a family once', () => {
    const editor = createTestEditor();

    addLibraryFamily(editor, 'bed');
    addLibraryFamily(editor, 'bed', createLibraryEditor().model);

    expect(listElementTypes(editor.model, 'component').map(({ name }) => name)).toEqual([
      'Double bed',
      'Single bed',
    ]);
  });

  it('reuses materials that were added in another language', () => {
    const editor = createTestEditor();
    addLibraryFamily(editor, 'chair');
    const { materials } = editor.store.getState().document;

    addLibraryFamily(editor, 'sofa', createLibraryEditor({ language: 'de' }).model);

    expect(editor.store.getState().document.materials).toBe(materials);
  });

  it('adds whole inches to an imperial project', () => {
    const editor = createTestEditor();

    const typeId = addLibraryFamily(
      editor,
      'kitchenUnit',
      createLibraryEditor({ units: 'ft-in' }).model,
    );

    expect(editor.model.getRecord('elementTypes', typeId).params.width).toBeCloseTo(24 * 25.4);
  });
});
