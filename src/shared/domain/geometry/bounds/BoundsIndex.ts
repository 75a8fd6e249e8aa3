import RBush from 'rbush';
import type { Bounds3 } from './bounds';

const BAND_HEIGHT_MM = 4000;
const MAXIMUM_BANDS_PER_ENTRY = 4;

/** The band of entries that span more than `MAXIMUM_BANDS_PER_ENTRY`. Every search includes it. */
const TALL_BAND_INDEX = Infinity;

/** On Hermes, scanning this many entries costs about as much as searching a tree of them. */
const MAXIMUM_SCANNED_COUNT = 256;

interface Entry<Item> extends Bounds3 {
  readonly item: Item;
  /** In ascending order. */
  readonly bands: readonly Band<Item>[];
}

interface Band<Item> {
  readonly index: number;
  readonly tree: RBush<Entry<Item>>;
  /** Entries that are not in `tree`. A search scans a few, and bulk-loads many into `tree`. */
  readonly pendingEntries: Entry<Item>[];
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
    const bands = (listBandIndices(minZ, maxZ) ?? [TALL_BAND_INDEX]).map(index =>
      this.getBand(index),
    );
    const entry = { minX, minY, minZ, maxX, maxY, maxZ, item, bands };
    this.entries.set(item, entry);
    bands.forEach(band => band.pendingEntries.push(entry));
  }

  delete(item: Item): void {
    const entry = this.entries.get(item);
    if (!entry) {
      return;
    }
    this.entries.delete(item);
    for (const band of entry.bands) {
      const pendingIndex = band.pendingEntries.lastIndexOf(entry);
      if (pendingIndex >= 0) {
        band.pendingEntries.splice(pendingIndex, 1);
      } else {
        band.tree.remove(entry);
      }
    }
  }

  /** Appends to `items` those whose bounds overlap or touch `bounds`, in unspecified order. */
  search(bounds: Bounds3, items: Item[] = []): Item[] {
    const { minZ, maxZ } = bounds;
    const firstIndex = getBandIndex(minZ);
    for (const band of this.listSearchedBands(minZ, maxZ)) {
      for (const entry of searchBand(band, bounds)) {
        const isLowestCommonBand = band.index === firstIndex || band === entry.bands[0];
        if (isLowestCommonBand && entry.minZ <= maxZ && minZ <= entry.maxZ) {
          items.push(entry.item);
        }
      }
    }
    return items;
  }

  private listSearchedBands(minZ: number, maxZ: number): Band<Item>[] {
    const indices = listBandIndices(minZ, maxZ);
    if (!indices) {
      return Array.from(this.bands.values()).filter(
        ({ index }) =>
          index === TALL_BAND_INDEX || (index >= getBandIndex(minZ) && index <= getBandIndex(maxZ)),
      );
    }
    indices.push(TALL_BAND_INDEX);
    const bands: Band<Item>[] = [];
    for (const index of indices) {
      const band = this.bands.get(index);
      if (band) {
        bands.push(band);
      }
    }
    return bands;
  }

  private getBand(index: number): Band<Item> {
    let band = this.bands.get(index);
    if (!band) {
      band = { index, tree: new RBush(), pendingEntries: [] };
      this.bands.set(index, band);
    }
    return band;
  }
}

/** Ignores heights. */
function searchBand<Item>({ tree, pendingEntries }: Band<Item>, bounds: Bounds3): Entry<Item>[] {
  if (pendingEntries.length > MAXIMUM_SCANNED_COUNT) {
    tree.load(pendingEntries.splice(0));
  }
  const { minX, minY, maxX, maxY } = bounds;
  const entries = tree.search(bounds);
  for (const entry of pendingEntries) {
    if (entry.minX <= maxX && entry.maxX >= minX && entry.minY <= maxY && entry.maxY >= minY) {
      entries.push(entry);
    }
  }
  return entries;
}

/** Returns undefined if the range spans more than `MAXIMUM_BANDS_PER_ENTRY`. */
function listBandIndices(minZ: number, maxZ: number): number[] | undefined {
  const firstIndex = getBandIndex(minZ);
  const lastIndex = getBandIndex(maxZ);
  if (lastIndex - firstIndex >= MAXIMUM_BANDS_PER_ENTRY) {
    return undefined;
  }
  const indices = [];
  for (let offset = 0; offset <= lastIndex - firstIndex; offset++) {
    indices.push(firstIndex + offset);
  }
  return indices;
}

function getBandIndex(elevation: number): number {
  return Math.floor(elevation / BAND_HEIGHT_MM);
}
