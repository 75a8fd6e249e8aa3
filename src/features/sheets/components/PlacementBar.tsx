import Captions from 'lucide-react-native/icons/captions';
import Compass from 'lucide-react-native/icons/compass';
import LayoutList from 'lucide-react-native/icons/layout-list';
import Ruler from 'lucide-react-native/icons/ruler';
import SquareArrowOutUpRight from 'lucide-react-native/icons/square-arrow-out-up-right';
import Trash from 'lucide-react-native/icons/trash';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCommandRunner } from '#features/editor';
import type { Editor } from '#features/editor/application';
import type { Id } from '#features/model/domain';
import { formatScale, isCameraView, isDrawingView, listScales } from '#features/views/domain';
import { AppText, FloatingCard, IconButton, Select, useUnitFormat } from '#shared/ui';
import {
  createPlacement,
  removePlacement,
  setPlacementScale,
  updatePlacement,
} from '../application';
import { getContentName, type PlacementLayout } from '../domain';

const CAPTION_OPTIONS = [
  { field: 'hasTitle', icon: Captions },
  { field: 'hasScaleBar', icon: Ruler },
  { field: 'hasNorthArrow', icon: Compass },
  { field: 'hasPhaseLegend', icon: LayoutList },
] as const;

/** A 3D view has no standard scales. Each step changes its size by about this fraction. */
const SIZE_STEP = 0.1;

interface PlacementBarProps {
  editor: Editor;
  sheetId: Id;
  layout: PlacementLayout;
  onOpen: (id: Id) => void;
}

export function PlacementBar({
  editor,
  sheetId,
  layout,
  onOpen,
}: PlacementBarProps): React.JSX.Element {
  const { t } = useTranslation('sheets');
  const { units } = useUnitFormat();
  const { runCommand } = useCommandRunner(editor);
  const { placement } = layout;
  const { viewId, scale } = placement;
  const view = editor.model.findRecord('views', viewId);
  const name = getContentName(editor.model, viewId);
  const defaultPlacement = createPlacement(editor.model, viewId);
  const scaleStep = Math.ceil(scale * SIZE_STEP);

  function setScale(newScale: number): void {
    runCommand(setPlacementScale(sheetId, layout, newScale));
  }

  return (
    <FloatingCard
      role="toolbar"
      aria-label={name}
      className="max-w-full flex-row flex-wrap items-center justify-center gap-1 p-1.5"
    >
      <AppText variant="strong" numberOfLines={1} className="max-w-48 px-3">
        {name}
      </AppText>
      {view && isDrawingView(view) && (
        <View className="w-36">
          <Select
            label={t('fields.scale')}
            choices={listScales(units, scale).map(value => ({
              value,
              label: formatScale(value, units),
            }))}
            value={scale}
            onChange={setScale}
          />
        </View>
      )}
      {view && isCameraView(view) && (
        <>
          <IconButton
            label={t('placement.shrink')}
            icon={ZoomOut}
            onPress={() => setScale(scale + scaleStep)}
          />
          <IconButton
            label={t('placement.enlarge')}
            icon={ZoomIn}
            isDisabled={scale === 1}
            onPress={() => setScale(scale - scaleStep)}
          />
        </>
      )}
      <View className="flex-row gap-1">
        {CAPTION_OPTIONS.filter(({ field }) => defaultPlacement[field]).map(({ field, icon }) => (
          <IconButton
            key={field}
            label={t(`placement.${field}`)}
            icon={icon}
            isSelected={placement[field]}
            onPress={() =>
              runCommand(updatePlacement(sheetId, viewId, { [field]: !placement[field] }))
            }
          />
        ))}
        <IconButton
          label={t('placement.open')}
          icon={SquareArrowOutUpRight}
          onPress={() => onOpen(viewId)}
        />
        <IconButton
          label={t('placement.remove')}
          icon={Trash}
          tone="error"
          onPress={() => runCommand(removePlacement(sheetId, viewId))}
        />
      </View>
    </FloatingCard>
  );
}
