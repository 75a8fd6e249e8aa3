import { useMemo } from 'react';
import { View } from 'react-native';
import { DisplayListPicture } from '#features/canvas';
import type { Material } from '#features/model/domain';
import { drawCutSwatch } from '../../domain';

const SIZE = 28;

export function CutSwatch({ material }: { material: Material }): React.JSX.Element {
  const displayList = useMemo(() => drawCutSwatch(material, SIZE), [material]);
  return <DisplayListPicture displayList={displayList} width={SIZE} height={SIZE} padding={1} />;
}

export function SurfaceSwatch({ material }: { material: Material }): React.JSX.Element {
  return (
    <View
      className="h-7 w-7 rounded-full border border-muted-foreground/40"
      style={{ backgroundColor: material.colour }}
    />
  );
}
