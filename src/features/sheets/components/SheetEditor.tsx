import Scan from 'lucide-react-native/icons/scan';
import { useTranslation } from 'react-i18next';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { DrawingCanvas } from '#features/canvas';
import type { PointerInput } from '#features/canvas/domain';
import type { Editor } from '#features/editor/application';
import type { Id, Sheet } from '#features/model/domain';
import { useSettings } from '#features/settings';
import { AppText, FloatingCard, IconButton, JobIndicator } from '#shared/ui';
import { getContentName, hasPlacementOverlap } from '../domain';
import { useContentDrag } from '../hooks/useContentDrag';
import { useSheetEditor } from '../hooks/useSheetEditor';
import type { SheetContent } from './ContentRow';
import { DraggedContent } from './DraggedContent';
import { Pager } from './Pager';
import { PlacementBar } from './PlacementBar';
import { SheetPanel } from './SheetPanel';

/** The space that the floating bars take. */
const CANVAS_INSETS = { top: 64, bottom: 48 };

interface SheetEditorProps {
  editor: Editor;
  sheet: Sheet;
  contents: readonly SheetContent[];
  onOpenContent: (id: Id) => void;
  onStylusContact: () => void;
  /** Cancels a sheet that takes long to draw. */
  onClose: () => void;
}

export function SheetEditor({
  editor,
  sheet,
  contents,
  onOpenContent,
  onStylusContact,
  onClose,
}: SheetEditorProps): React.JSX.Element {
  const { t } = useTranslation('sheets');
  const { width, height } = useWindowDimensions();
  const { stylusOnly } = useSettings();
  const {
    drawing,
    pages,
    pageIndex,
    isBusy,
    progressStore,
    tool,
    selectedLayout,
    overflowingLayout,
    placeContent,
    showPage,
  } = useSheetEditor(editor, sheet);
  const { areaRef, canvasRef, dragStore, handlers } = useContentDrag(sheet, placeContent);
  const editingHintKey = sheet.placements.length === 0 ? 'hints.empty' : 'hints.select';
  const overlappingLayout =
    selectedLayout && hasPlacementOverlap(drawing, selectedLayout) ? selectedLayout : undefined;
  const misplacedLayout = overflowingLayout ?? overlappingLayout;
  const isLandscape = width > height;

  function handlePointerInput(input: PointerInput): void {
    if (input.phase === 'down') {
      Keyboard.dismiss();
    }
    if (pageIndex === 0) {
      tool.handlePointer(input);
    }
  }

  return (
    <View className={`flex-1 overflow-hidden ${isLandscape ? 'flex-row' : ''}`}>
      <View ref={areaRef} collapsable={false} className="flex-1">
        <DrawingCanvas
          ref={canvasRef}
          viewKey={`${drawing.format.size} ${drawing.format.orientation}`}
          displayList={pages[pageIndex]}
          overlayStore={tool.store}
          isStylusOnly={stylusOnly}
          insets={CANVAS_INSETS}
          onPointerInput={handlePointerInput}
          onUndo={editor.undo}
          onRedo={editor.redo}
          onStylusContact={onStylusContact}
        />
        <View pointerEvents="box-none" className="absolute inset-x-3 top-3 items-center">
          {selectedLayout ? (
            <PlacementBar
              editor={editor}
              sheetId={sheet.id}
              layout={selectedLayout}
              onOpen={onOpenContent}
            />
          ) : (
            <FloatingCard className="px-4 py-3">
              <AppText tone="mutedForeground" className="text-center">
                {t(pageIndex > 0 ? 'hints.continuation' : editingHintKey)}
              </AppText>
            </FloatingCard>
          )}
        </View>
        <View
          pointerEvents="box-none"
          className="absolute inset-x-3 bottom-3 flex-row flex-wrap-reverse items-center gap-3"
        >
          <FloatingCard className="p-0.5">
            <IconButton
              label={t('tools:names.zoomToFit')}
              icon={Scan}
              onPress={() => canvasRef.current?.zoomToFit()}
            />
          </FloatingCard>
          {pages.length > 1 && (
            <FloatingCard className="p-0.5">
              <Pager
                label={`${pageIndex + 1} / ${pages.length}`}
                hasPrevious={pageIndex > 0}
                hasNext={pageIndex < pages.length - 1}
                onStep={step => showPage(pageIndex + step)}
              />
            </FloatingCard>
          )}
          {misplacedLayout && (
            <FloatingCard className="shrink px-4 py-3">
              <AppText role="alert" variant="captionStrong" tone="error">
                {t(overflowingLayout ? 'placement.overflow' : 'placement.overlap', {
                  name: getContentName(editor.model, misplacedLayout.placement.viewId),
                })}
              </AppText>
            </FloatingCard>
          )}
          {isBusy && (
            <JobIndicator label={t('updating')} progressStore={progressStore} onCancel={onClose} />
          )}
        </View>
      </View>
      <SheetPanel
        editor={editor}
        sheet={sheet}
        contents={contents}
        handlers={handlers}
        isBeside={isLandscape}
      />
      <DraggedContent dragStore={dragStore} />
    </View>
  );
}
