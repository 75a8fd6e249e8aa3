import type { View } from '#features/model/domain';
import { isPlanView } from '#features/views/domain';
import type { TileOptions } from './TileTree';

/**
 * A live view has small tiles, so that an edit redraws little. In an export, tiles only limit the
 * duration of a step. Views other than plans allow more elements, since most of them are hidden.
 */
const TILE_OPTIONS = {
  live: {
    plan: { capacity: 4, minimumSize: 4096 },
    other: { capacity: 60, minimumSize: 8192 },
  },
  export: {
    plan: { capacity: 40, minimumSize: 16_384 },
    other: { capacity: 150, minimumSize: 16_384 },
  },
};

export function getTileOptions(view: View, purpose: keyof typeof TILE_OPTIONS): TileOptions {
  return TILE_OPTIONS[purpose][isPlanView(view) ? 'plan' : 'other'];
}
