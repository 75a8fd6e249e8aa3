import { Worklets } from 'react-native-worklets-core';
import type { FilamentContext } from './sceneWorklets';

/** Filament skips frames while the GPU is busy, and a resized surface arrives after its layout. */
const FRAMES_PER_REQUEST = 30;

interface FrameLoop {
  readonly requestFrames: () => void;
  /** The worklet to call on every frame. */
  readonly countFrame: () => void;
}

/** Stops the choreographer when the scene is idle. */
export function createFrameLoop({ choreographer, workletContext }: FilamentContext): FrameLoop {
  const frameCount = Worklets.createSharedValue(0);
  return {
    requestFrames: workletContext.createRunAsync(() => {
      'worklet';
      frameCount.value = 0;
      choreographer.start();
    }),
    countFrame: () => {
      'worklet';
      frameCount.value += 1;
      if (frameCount.value >= FRAMES_PER_REQUEST) {
        // The library also starts the choreographer, whenever it creates a native surface.
        frameCount.value = 0;
        choreographer.stop();
      }
    },
  };
}
