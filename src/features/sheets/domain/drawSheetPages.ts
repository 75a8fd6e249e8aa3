import { formatPartName } from './formatPartName';
import type { CaptionContext } from './placement/drawCaption';
import type { PageGroups } from './placement/placeGroups';
import type { PlacementLayout } from './placement/PlacementLayout';
import { convertPaperGroup, createSheetDisplayList, getSheetFormat } from './SheetDrawing';
import type { SheetDrawing } from './SheetDrawing';
import { drawTitleBlock } from './titleBlock/drawTitleBlock';
import { getTitleValues } from './titleBlock/getTitleValues';

/** A view or schedule on its sheet. */
export interface PlacedContent {
  readonly layout: PlacementLayout;
  readonly parts: readonly PageGroups[];
}

/** Gives each page its contents and a title block, whose drawing number counts the pages. */
export function drawSheetPages(
  contents: readonly PlacedContent[],
  { records, sheet, translate }: CaptionContext,
): SheetDrawing {
  const format = getSheetFormat(records, sheet);
  const values = getTitleValues(records, sheet, translate);
  const layouts = contents.map(content => content.layout);
  const captions = layouts.flatMap(layout => layout.caption ?? []).map(convertPaperGroup);
  const parts = [...contents.flatMap(content => content.parts), { pageIndex: 0, groups: captions }];
  const count = Math.max(...parts.map(part => part.pageIndex)) + 1;
  const [displayList, ...continuationPages] = Array.from({ length: count }, (_, index) => {
    const number = formatPartName(sheet.number, { index, count }, translate);
    return createSheetDisplayList(sheet, [
      ...parts.filter(part => part.pageIndex === index).flatMap(part => part.groups),
      convertPaperGroup(drawTitleBlock(format, { ...values, number }, translate)),
    ]);
  });
  return { sheet, format, layouts, displayList, continuationPages };
}
