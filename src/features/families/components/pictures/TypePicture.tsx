import { useMemo } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { DisplayListPicture, useLayoutSize } from '#features/canvas';
import type { Editor } from '#features/editor/application';
import { FAMILY_BEHAVIOURS } from '#features/elements/domain';
import { EMPTY_DOCUMENT, RecordReader, type ElementType } from '#features/model/domain';
import { createDisplayGroup, createDisplayList, PAINT_ORDER } from '#shared/domain/display-list';
import type { DisplayList } from '#shared/domain/display-list';
import { ignoreRuleError } from '#shared/domain/errors';
import { drawLayerSection, type LayerSectionOptions } from '../../domain';

const FILLING_SCALE = 100;

/** The editor's padding leaves space for the number of a thin outer layer. */
const VARIANTS = {
  thumbnail: { padding: 1 },
  card: { padding: 1, isStretched: true },
  editor: { padding: 10, hasLayerNumbers: true },
};

interface TypePictureProps {
  editor: Editor;
  type: ElementType;
  variant: keyof typeof VARIANTS;
  /** Sets the size. */
  className: string;
}

function drawType(
  type: ElementType,
  records: RecordReader,
  options: LayerSectionOptions,
): DisplayList {
  if (type.kind === 'layered') {
    return drawLayerSection(type, records, options);
  }
  const group = createDisplayGroup(
    PAINT_ORDER.symbol,
    ignoreRuleError(() => FAMILY_BEHAVIOURS[type.category]?.drawType(type, records)) ?? [],
    FILLING_SCALE,
  );
  return createDisplayList([group], FILLING_SCALE);
}

/** The section of a layered type, or the picture that a family type gives of itself. */
export function TypePicture({
  editor,
  type,
  variant,
  className,
}: TypePictureProps): React.JSX.Element {
  const [size, handleLayout] = useLayoutSize();
  const materials = useStore(editor.store, state => state.document.materials);
  const families = useStore(editor.store, state => state.document.families);
  const chunks = useStore(editor.store, state => state.document.chunks);
  const options = VARIANTS[variant];
  const displayList = useMemo(() => {
    const records = new RecordReader({ ...EMPTY_DOCUMENT, materials, families, chunks });
    const width = size.width - 2 * options.padding;
    const height = size.height - 2 * options.padding;
    return Math.min(width, height) > 0
      ? drawType(type, records, { ...options, width, height })
      : undefined;
  }, [type, materials, families, chunks, options, size]);
  return (
    <View className={className} onLayout={handleLayout}>
      {displayList && (
        <DisplayListPicture displayList={displayList} padding={options.padding} {...size} />
      )}
    </View>
  );
}
