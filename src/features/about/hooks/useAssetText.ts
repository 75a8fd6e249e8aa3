import { strFromU8 } from 'fflate';
import { useState } from 'react';
import { useServices } from '#shared/services';
import { useErrorToast } from '#shared/ui';

interface AssetText {
  /** Undefined until `loadText` has read it. */
  readonly text: string | undefined;
  loadText(): void;
  clearText(): void;
}

export function useAssetText(assetPath: string): AssetText {
  const { assetStore } = useServices();
  const showError = useErrorToast();
  const [text, setText] = useState<string>();
  return {
    text,
    loadText: () =>
      assetStore.readBytes(assetPath).then(bytes => setText(strFromU8(bytes)), showError),
    clearText: () => setText(undefined),
  };
}
