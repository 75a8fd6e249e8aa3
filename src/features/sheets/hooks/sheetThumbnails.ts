import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { Id } from '#features/model/domain';
import { useServices } from '#shared/services';

interface ExportedSheets {
  /** One for each page. A sheet repeats for its continuation pages. */
  readonly sheetIds: readonly Id[];
  readonly pdf: Uint8Array;
}

function getStorageKey(sheetId: Id): string {
  return `sheetThumbnail.${sheetId}`;
}

/** Returns the picture of the sheet as it was last exported to PDF. */
export function useSheetThumbnailUri(sheetId: Id): string | null | undefined {
  const { keyValueStore } = useServices();
  const key = getStorageKey(sheetId);
  return useQuery({ queryKey: [key], queryFn: () => keyValueStore.getItem(key) }).data;
}

/** A failure is not shown, since the export itself has succeeded. */
export function useSaveSheetThumbnails(): (sheets: ExportedSheets) => void {
  const { keyValueStore, pdfThumbnailer } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async ({ sheetIds, pdf }: ExportedSheets) => {
      const uris = await pdfThumbnailer.createThumbnails(pdf);
      for (const sheetId of new Set(sheetIds)) {
        const key = getStorageKey(sheetId);
        const uri = uris[sheetIds.indexOf(sheetId)];
        await keyValueStore.setItem(key, uri);
        queryClient.setQueryData([key], uri);
      }
    },
  }).mutate;
}
