import { useMemo } from 'react';
import { View } from 'react-native';
import { DisplayListPicture } from '#features/canvas';
import { drawCutSwatch } from '#features/materials/domain';
import type { Material } from '#features/model/domain';

const SIZE = 28;

/** The material's surface colour beside its cut pattern. */
export function MaterialSwatch({ material }: { material: Material }): React.JSX.Element {
  const displayList = useMemo(() => drawCutSwatch(material, SIZE), [material]);
  return (
    <View className="flex-row">
      <View
        className="-mr-px w-3 rounded-l border border-r-0 border-muted-foreground"
        style={{ backgroundColor: material.colour }}
      />
      <DisplayListPicture displayList={displayList} width={SIZE} height={SIZE} padding={0.5} />
    </View>
  );
}
