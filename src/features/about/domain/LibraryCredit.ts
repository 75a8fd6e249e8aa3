export const LIBRARY_CREDITS_ASSET_PATH = 'licenses/libraries.json';

export interface LibraryCredit {
  readonly name: string;
  /** An SPDX expression. */
  readonly licence: string;
  readonly sourceUrl: string;
  readonly text: string;
}
