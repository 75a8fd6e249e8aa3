import { Skia, type SkPicture } from '@shopify/react-native-skia';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { runOnUIAsync } from 'react-native-worklets';
import { recordPicture } from '../infrastructure';

/** Resolves after the UI thread has applied every earlier write to a shared value. */
function waitForUiThread(): Promise<void> {
  return runOnUIAsync(() => {
    'worklet';
  });
}

/** Returns a picture for the UI thread, and a setter that takes ownership of its argument. */
export function useSharedPicture(): [SharedValue<SkPicture>, (picture: SkPicture) => void] {
  const [emptyPicture] = useState(() => recordPicture(Skia));
  const sharedPicture = useSharedValue(emptyPicture);
  const ownedPictureRef = useRef<SkPicture>(undefined);

  const setPicture = useCallback(
    (picture: SkPicture | undefined) => {
      const previousPicture = ownedPictureRef.current;
      ownedPictureRef.current = picture;
      sharedPicture.set(picture ?? emptyPicture);
      void waitForUiThread().then(() => previousPicture?.dispose());
    },
    [emptyPicture, sharedPicture],
  );

  useEffect(() => () => setPicture(undefined), [setPicture]);

  return [sharedPicture, setPicture];
}
