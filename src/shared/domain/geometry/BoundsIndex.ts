import RBush from 'rbush';
import type { Bounds3 } from './bounds';

const BAND_HEIGHT_MM = 4000;
const MAXIMUM_BANDS_PER_ENTRY = 4;

/** The band of entries that span more than `MAXIMUM_BANDS_PER_ENTRY`. Every search includes it. */
const TALL_BAND_INDEX = Infinity;

interface Entry<Item> extends Bounds3 {
  readonly item: Item;
}

interface Band<Item> {
  readonly tree: RBush<Entry<Item>>;
  /** Entries that the next search of this band bulk-loads into `tree`. */
  readonly pendingEntries: Set<Entry<Item>>;
}

/**
 * A 3D spatial index made of one R-tree per height band, so that the cost of a search on one storey
 * does not depend on the storey count.
 */
export class BoundsIndex<Item> {
  private readonly bands = new Map<number, Band<Item>>();
  private readonly entries = new Map<Item, Entry<Item>>();

  getBounds(item: Item): Bounds3 | undefined {
    return this.entries.get(item);
  }

  set(item: Item, { minX, minY, minZ, maxX, maxY, maxZ }: Bounds3): void {
    this.delete(item);
    const entry = { minX, minY, minZ, maxX, maxY, maxZ, item };
    this.entries.set(item, entry);
    this.getEntryBands(entry).forEach(band => band.pendingEntries.add(entry));
  }

  delete(item: Item): void {
    const entry = this.entries.get(item);
    if (!entry) {
      return;
    }
    this.entries.delete(item);
    for (const band of this.getEntryBands(entry)) {
      if (!band.pendingEntries.delete(entry)) {
        band.tree.remove(entry);
      }
    }
  }

  /** Returns the items whose bounds overlap or touch `bounds`, in unspecified order. */
  search(bounds: Bounds3): Item[] {
    const firstIndex = getBandIndex(bounds.minZ);
    const lastIndex = getBandIndex(bounds.maxZ);
    const items = new Set<Item>();
    this.bands.forEach(({ tree, pendingEntries }, bandIndex) => {
      if (bandIndex !== TALL_BAND_INDEX && (bandIndex < firstIndex || bandIndex > lastIndex)) {
        return;
      }
      if (pendingEntries.size > 0) {
        tree.load(Array.from(pendingEntries));
        pendingEntries.clear();
      }
      for (const entry of tree.search(bounds)) {
        if (entry.minZ <= bounds.maxZ && bounds.minZ <= entry.maxZ) {
          items.add(entry.item);
        }
      }
    });
    return Array.from(items);
  }

  private getEntryBands(entry: Entry<Item>): Band<Item>[] {
    const firstIndex = getBandIndex(entry.minZ);
    const lastIndex = getBandIndex(entry.maxZ);
    if (lastIndex - firstIndex >= MAXIMUM_BANDS_PER_ENTRY) {
      return [this.getBand(TALL_BAND_INDEX)];
    }
    const bands = [];
    for (let bandIndex = firstIndex; bandIndex <= lastIndex; bandIndex++) {
      bands.push(this.getBand(bandIndex));
    }
    return bands;
  }

  private getBand(bandIndex: number): Band<Item> {
    let band = this.bands.get(bandIndex);
    if (!band) {
      band = { tree: new RBush(), pendingEntries: new Set() };
      this.bands.set(bandIndex, band);
    }
    return band;
  }
}

function getBandIndex(elevation: number): number {
  return Math.floor(elevation / BAND_HEIGHT_MM);
}
