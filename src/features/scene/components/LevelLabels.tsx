import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import type { Level } from '#features/model/domain';
import type { SceneStore } from '../application';
import { layOutLevelLabels, LEVEL_LABEL_HEIGHT } from '../domain';

interface LevelLabelsProps {
  readonly store: SceneStore;
  readonly renderLabel: (level: Level) => ReactNode;
}

export function LevelLabels({ store, renderLabel }: LevelLabelsProps): ReactNode {
  const picture = useStore(store, state =>
    state.picture?.levelOutlines.length ? state.picture : undefined,
  );
  return (
    picture &&
    layOutLevelLabels(picture.levelOutlines, picture.camera, picture.size).map(
      ({ level, x, y }) => (
        <View
          key={level.id}
          pointerEvents="box-none"
          className="absolute"
          style={{ left: x, top: y - LEVEL_LABEL_HEIGHT / 2 }}
        >
          {renderLabel(level)}
        </View>
      ),
    )
  );
}
