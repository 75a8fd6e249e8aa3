import { View } from 'react-native';
import { DisplayListPicture } from '#features/canvas';
import type { DisplayList } from '#shared/domain/display-list';

interface SwatchProps {
  displayList: DisplayList;
  size: number;
  label?: string;
}

/** A framed square picture in its true colours, whatever the theme. */
export function Swatch({ displayList, size, label }: SwatchProps): React.JSX.Element {
  return (
    <View className="overflow-hidden rounded-inner border border-border">
      <DisplayListPicture
        isPrint
        displayList={displayList}
        width={size}
        height={size}
        padding={0}
        label={label}
      />
    </View>
  );
}
