import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCommandRunner } from '#features/editor';
import { createContinuousEdit, type Editor } from '#features/editor/application';
import type { Underlay, View as ViewRecord } from '#features/model/domain';
import { formatPercentage } from '#shared/domain/units';
import { SectionLabel, Slider, SwitchRow, useUnitFormat } from '#shared/ui';
import { setLayerVisibility, setUnderlayAppearance, setUnderlayVisibility } from '../application';
import { isOnViewLevel, isUnderlayShown } from '../domain';
import { LayerList } from './LayerList';

interface UnderlayGraphicsProps {
  editor: Editor;
  underlay: Underlay;
  view: ViewRecord;
}

/** The sections of the properties that set how an underlay and its layers are drawn. */
export function UnderlayGraphics({
  editor,
  underlay,
  view,
}: UnderlayGraphicsProps): React.JSX.Element {
  const { t } = useTranslation('underlays');
  const format = useUnitFormat();
  const { runCommand } = useCommandRunner(editor);
  const slideEdit = useRef(createContinuousEdit(editor));
  const { id, layers } = underlay;
  const isDrawing = underlay.kind !== 'image';
  const opacityPercent = Math.round(underlay.opacity * 100);
  return (
    <>
      <View className="gap-1">
        <SectionLabel>{t('model:parameterGroups.graphics')}</SectionLabel>
        {isOnViewLevel(underlay, view) && (
          <SwitchRow
            label={t('isShown')}
            tone="mutedForeground"
            isOn={isUnderlayShown(underlay, view)}
            onChange={isVisible => runCommand(setUnderlayVisibility(id, view.id, isVisible))}
          />
        )}
        {isDrawing && (
          <SwitchRow
            label={t('halftone')}
            tone="mutedForeground"
            isOn={underlay.isHalftone}
            onChange={isHalftone => runCommand(setUnderlayAppearance(id, { isHalftone }))}
          />
        )}
        <View className="pt-2">
          <Slider
            label={t('opacity')}
            value={opacityPercent}
            valueText={formatPercentage(opacityPercent, format)}
            minimum={10}
            maximum={100}
            step={5}
            onSlideStart={() => {
              slideEdit.current = createContinuousEdit(editor);
            }}
            onChange={percent =>
              slideEdit.current(setUnderlayAppearance(id, { opacity: percent / 100 }))
            }
          />
        </View>
      </View>
      {isDrawing && (
        <LayerList
          layers={layers}
          onChange={(indices, isVisible) => runCommand(setLayerVisibility(id, indices, isVisible))}
        />
      )}
    </>
  );
}
