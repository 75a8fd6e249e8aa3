import { useTranslation } from 'react-i18next';
import { useCommandRunner } from '#features/editor';
import { setParameter } from '#features/editor/application';
import type { Id } from '#features/model/domain';
import { translateChoices } from '#features/model/domain';
import { STANDARD_DIRECTIONS } from '#features/scene/domain';
import { saveAsCamera, updateCameraView } from '#features/views/application';
import { getCameraView } from '#features/views/domain';
import { showToast, type MenuItem } from '#shared/ui';
import { editSectionBox } from '../application';
import { listParameterRows } from '../domain';
import { useLiveModel, useWorkspace, useWorkspaceState } from './WorkspaceContext';

const DISPLAY_PARAMETER_KEYS = ['style', 'projection'];

interface SceneControlsViewModel {
  readonly directionItems: readonly MenuItem[];
  readonly displayItems: readonly MenuItem[];
  readonly isSunPanelOpen: boolean;
  readonly hasSectionBox: boolean;
  toggleSunPanel(): void;
  toggleSectionBoxPanel(): void;
  saveCamera(): void;
}

export function useSceneControls(viewId: Id): SceneControlsViewModel {
  const { t } = useTranslation('presentation');
  const { editor, store, sceneRef } = useWorkspace();
  const { runCommand } = useCommandRunner(editor);
  const viewPanel = useWorkspaceState(state => state.viewPanel);
  const model = useLiveModel();
  const view = getCameraView(model, viewId);
  const isSunPanelOpen = viewPanel === 'sceneSun';
  const hasSectionBox = view.sectionBox !== null;

  const choiceItems = listParameterRows(
    model,
    editor.definitions,
    [{ table: 'views', record: view }],
    ({ key }) => DISPLAY_PARAMETER_KEYS.includes(key),
  ).flatMap(row =>
    translateChoices(row.choices, t).map(({ value, label }, index) => ({
      label,
      isGroupStart: index === 0,
      isChecked: value === row.value,
      onPress: () => runCommand(setParameter([viewId], row.parameter.key, value)),
    })),
  );
  const levelsItem = {
    label: t('parameters.shouldShowLevels'),
    isGroupStart: true,
    isChecked: view.shouldShowLevels,
    onPress: () =>
      runCommand(updateCameraView(viewId, { shouldShowLevels: !view.shouldShowLevels })),
  };

  function saveCamera(): void {
    sceneRef.current?.storeCamera();
    runCommand(saveAsCamera(viewId, t), cameraId =>
      showToast(t('cameraSaved', { name: model.getRecord('views', cameraId).name })),
    );
  }

  return {
    directionItems: STANDARD_DIRECTIONS.map(direction => ({
      label: t(`directions.${direction}`),
      onPress: () => sceneRef.current?.zoomToFit(direction),
    })),
    displayItems: [...choiceItems, levelsItem],
    isSunPanelOpen,
    hasSectionBox,
    toggleSunPanel: () => store.setState({ viewPanel: isSunPanelOpen ? undefined : 'sceneSun' }),
    toggleSectionBoxPanel: () =>
      hasSectionBox && viewPanel === 'sectionBox'
        ? store.setState({ viewPanel: undefined })
        : editSectionBox(store, editor),
    saveCamera,
  };
}
