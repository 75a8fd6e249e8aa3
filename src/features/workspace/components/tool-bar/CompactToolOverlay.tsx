import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TypePicker } from '#features/families';
import { AppText, FloatingCard, IconButton } from '#shared/ui';
import { openLibrary } from '../../application';
import { useProperties } from '../../hooks/useProperties';
import { useToolState, useWorkspace } from '../../hooks/WorkspaceContext';
import { BarValues } from '../values/ValueButtons';
import { CanvasWarnings } from './CanvasWarnings';

/** What floats over the canvas in the compact layout: the prompt, the type and the properties. */
export function CompactToolOverlay(): React.JSX.Element {
  const { t } = useTranslation('workspace');
  const { editor, store } = useWorkspace();
  const toolId = useToolState(state => state.toolId);
  const promptKey = useToolState(state => state.promptKey);
  const { type, setType } = useProperties();
  return (
    <>
      {toolId !== 'select' && (
        <FloatingCard pointerEvents="none" className="absolute left-2 top-2 max-w-[58%] px-3 py-2">
          <AppText variant="captionStrong">
            {`${t(`tools:names.${toolId}`)}  `}
            <AppText aria-live="polite" variant="caption" tone="mutedForeground">
              {t(promptKey)}
            </AppText>
          </AppText>
        </FloatingCard>
      )}
      <View
        pointerEvents="box-none"
        className="absolute inset-x-2 bottom-2 flex-row items-end gap-2"
      >
        <View pointerEvents="box-none" className="flex-1 items-start gap-1">
          <CanvasWarnings />
          <BarValues />
          {type && (
            <TypePicker
              isCompact
              editor={editor}
              {...type}
              onChange={setType}
              onOpenLibrary={typeId => openLibrary(store, typeId)}
            />
          )}
        </View>
        <FloatingCard>
          <IconButton
            label={t('properties.title')}
            icon={SlidersHorizontal}
            onPress={() => store.setState({ dialog: { type: 'properties' } })}
          />
        </FloatingCard>
      </View>
    </>
  );
}
