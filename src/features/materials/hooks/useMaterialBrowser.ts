import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useCommandRunner } from '#features/editor';
import type { Editor } from '#features/editor/application';
import type { Command, Id, Material } from '#features/model/domain';
import { showToast, useIsPhoneWidth } from '#shared/ui';
import { createMaterial, deleteMaterial, duplicateMaterial } from '../application';
import { getMaterialUsage, searchMaterials } from '../domain';

/** A refusal names at most this many users. The Identity tab lists them all. */
const MAXIMUM_NAMED_USER_COUNT = 4;

interface MaterialBrowserModel {
  readonly query: string;
  readonly materials: readonly Material[];
  /** Undefined while a phone shows the list. */
  readonly selectedMaterial: Material | undefined;
  /** What uses the selected material, as text. */
  readonly users: readonly string[];
  readonly isListShown: boolean;
  setQuery(query: string): void;
  selectMaterial(materialId: Id | undefined): void;
  addMaterial(): void;
  copyMaterial(materialId: Id): void;
  removeMaterial(material: Material): void;
}

export function useMaterialBrowser(editor: Editor): MaterialBrowserModel {
  const { t } = useTranslation('materials');
  const { runCommand } = useCommandRunner(editor);
  const isPhone = useIsPhoneWidth();
  const [query, setQuery] = useState('');
  const findDefaultId = (): Id | undefined =>
    isPhone ? undefined : searchMaterials(editor.model, query)[0]?.id;
  const [selectedId, selectMaterial] = useState(findDefaultId);
  useStore(editor.store, state => state.document);
  const selectedMaterial =
    selectedId === undefined ? undefined : editor.model.findRecord('materials', selectedId);

  function listUsers(materialId: Id): string[] {
    const { names, elementCounts } = getMaterialUsage(editor.model, materialId);
    return [
      ...names,
      ...elementCounts.map(({ labelKey, count }) => `${t(labelKey, { count })} (${count})`),
    ];
  }

  function selectCreatedMaterial(command: Command<Id>): void {
    runCommand(command, selectMaterial);
  }

  function removeMaterial({ id, name }: Material): void {
    const users = listUsers(id);
    if (users.length > 0) {
      const namedUsers =
        users.length > MAXIMUM_NAMED_USER_COUNT
          ? [...users.slice(0, MAXIMUM_NAMED_USER_COUNT), '…']
          : users;
      showToast(t('model:errors.recordInUse', { dependents: namedUsers.join(', ') }), 'error');
    } else {
      runCommand(deleteMaterial(id), () => {
        selectMaterial(findDefaultId());
        showToast(t('deleted', { name }));
      });
    }
  }

  return {
    query,
    materials: searchMaterials(editor.model, query),
    selectedMaterial,
    users: selectedMaterial ? listUsers(selectedMaterial.id) : [],
    isListShown: !isPhone || !selectedMaterial,
    setQuery,
    selectMaterial,
    addMaterial: () => {
      setQuery('');
      selectCreatedMaterial(createMaterial(t('new')));
    },
    copyMaterial: materialId => selectCreatedMaterial(duplicateMaterial(materialId)),
    removeMaterial,
  };
}
