import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useCommandRunner } from '#features/editor';
import type { Editor } from '#features/editor/application';
import { RecordReader, type FamilyType, type Id } from '#features/model/domain';
import { runAfterOverlayCloses } from '#shared/ui';
import { duplicateType, importEditedType, importFamily } from '../application';
import { listLibraryEntries, searchEntries } from '../domain';
import type { LibraryCategory, LibraryEntry, LibraryGroup } from '../domain';

export type GroupFilter = LibraryGroup | 'all';

export interface ComponentLibraryOptions {
  editor: Editor;
  /** Holds the built-in families. One is copied to the project when it is first placed or edited. */
  libraryEditor: Editor;
  /** A type of the project to start at. */
  initialTypeId?: Id | null;
  onPlace: (category: LibraryCategory, typeId: Id) => void;
  onClose: () => void;
}

export interface LibrarySelection {
  readonly entry: LibraryEntry;
  readonly type: FamilyType;
  /** The editor that holds `type`. */
  readonly editor: Editor;
  selectType(typeId: Id): void;
  addType(): void;
  placeType(): void;
}

export interface ComponentLibraryModel {
  readonly query: string;
  readonly group: GroupFilter;
  readonly entries: readonly LibraryEntry[];
  readonly selection: LibrarySelection | undefined;
  getEditor(entry: LibraryEntry): Editor;
  /** A search covers all groups. */
  setQuery(query: string): void;
  setGroup(group: GroupFilter): void;
  selectEntry(key: string): void;
}

export function useComponentLibrary({
  editor,
  libraryEditor,
  initialTypeId,
  onPlace,
  onClose,
}: ComponentLibraryOptions): ComponentLibraryModel {
  const { t } = useTranslation('components');
  const { runCommand } = useCommandRunner(editor);
  const allEntries = useLibraryEntries(editor, libraryEditor);
  const initialEntry = allEntries.find(({ types }) => types.some(({ id }) => id === initialTypeId));
  const [selectedKey, selectEntry] = useState(initialEntry?.key);
  const [selectedTypeId, selectType] = useState(initialTypeId);
  const [{ query, group }, setFilter] = useState<{ query: string; group: GroupFilter }>({
    query: '',
    group: initialEntry && initialEntry.category !== 'component' ? initialEntry.group : 'all',
  });
  const entries = searchEntries(allEntries, query, t).filter(
    entry => group === 'all' || entry.group === group,
  );
  const selectedEntry = entries.find(({ key }) => key === selectedKey) ?? entries[0];

  function getEditor({ types }: LibraryEntry): Editor {
    return editor.model.findRecord('elementTypes', types[0].id) ? editor : libraryEditor;
  }

  function createSelection(entry: LibraryEntry): LibrarySelection {
    const type = entry.types.find(({ id }) => id === selectedTypeId) ?? entry.types[0];
    const importEntry = importFamily(libraryEditor.model, entry.family);
    return {
      entry,
      type,
      editor: getEditor(entry),
      selectType,
      addType: () => {
        runCommand(transaction => {
          importEntry(transaction);
          return duplicateType(type.id)(transaction);
        }, selectType);
      },
      placeType: () => {
        // Closing first commits the text of a focused field.
        onClose();
        runAfterOverlayCloses(() => {
          runCommand(importEntry, () => {
            onPlace(entry.category, type.id);
          });
        });
      },
    };
  }

  const selection = selectedEntry && createSelection(selectedEntry);
  // An edit can reorder the types, and must not change which of them is selected.
  if (selection && selection.type.id !== selectedTypeId) {
    selectType(selection.type.id);
  }

  return {
    query,
    group,
    entries,
    selection,
    getEditor,
    setQuery: text => {
      setFilter({ query: text, group: 'all' });
      selectType(null);
    },
    setGroup: name => setFilter({ query: '', group: name }),
    selectEntry,
  };
}

/** Also copies a built-in family to the project as soon as one of its types is edited. */
function useLibraryEntries(editor: Editor, { model: library }: Editor): LibraryEntry[] {
  const document = useStore(editor.store, state => state.document);
  useEffect(
    () =>
      library.subscribe(({ recordChanges: [{ id: typeId }] }) => {
        editor.runTransaction(importEditedType(library, typeId));
      }),
    [editor, library],
  );
  return useMemo(
    () => listLibraryEntries(new RecordReader(document), library),
    [document, library],
  );
}
