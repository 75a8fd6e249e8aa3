import { Skia, type SkFont } from '@shopify/react-native-skia';
import { useMemo, useState } from 'react';
import type { FontName } from '#shared/domain/display-list';
import { useServices } from '#shared/services';
import { loadFont, type PaintResources } from '../infrastructure';
import { useScreenColourResolver } from './useScreenColourResolver';

/** Loads a font when text first needs it. The result changes with the theme and after each load. */
export function usePaintResources(onError: (error: unknown) => void): PaintResources {
  const { assetStore } = useServices();
  const resolveColour = useScreenColourResolver();
  const [fonts, setFonts] = useState<Partial<Record<FontName, SkFont>>>({});
  const [requestedNames] = useState(() => new Set<FontName>());

  return useMemo(() => {
    function getFont(name: FontName): SkFont | undefined {
      if (!requestedNames.has(name)) {
        requestedNames.add(name);
        loadFont(Skia, assetStore, name)
          .then(font => setFonts(current => ({ ...current, [name]: font })))
          .catch(onError);
      }
      return fonts[name];
    }
    return { skia: Skia, resolveColour, getFont };
  }, [assetStore, fonts, onError, requestedNames, resolveColour]);
}
