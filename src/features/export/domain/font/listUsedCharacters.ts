import type { DisplayList, FontName, Primitive } from '#shared/domain/display-list';
import { runInBatches, type Job } from '#shared/domain/job';

export function* listUsedCharacters(
  displayLists: readonly DisplayList[],
): Job<Map<FontName, Set<string>>> {
  const charactersByFont = new Map<FontName, Set<string>>();
  function addCharacters(primitive: Primitive): void {
    if (primitive.kind === 'text') {
      const characters = charactersByFont.get(primitive.font) ?? new Set();
      charactersByFont.set(primitive.font, characters);
      Array.from(primitive.text).forEach(character => characters.add(character));
    }
  }
  for (const group of displayLists.flatMap(displayList => displayList.groups)) {
    yield* runInBatches(group.primitives, addCharacters, 500);
  }
  return charactersByFont;
}
