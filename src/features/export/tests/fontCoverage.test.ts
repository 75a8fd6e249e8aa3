import { readFileSync } from 'node:fs';
import { LANGUAGES, TRANSLATION_LOADERS } from '#shared/i18n';
import { readFontTables } from '../domain/font/fontTables';
import { findGlyphId, MISSING_GLYPH_ID } from '../domain/font/glyphs';

describe('the drawing fonts', () => {
  const fonts = ['Inter-Regular', 'NotoSansSC-Regular'].map(name =>
    readFontTables(readFileSync(`assets/fonts/${name}.ttf`)),
  );

  it.each(LANGUAGES)('have every character of the %s translation', language => {
    const characters = new Set(JSON.stringify(TRANSLATION_LOADERS[language]()));

    const missingCharacters = [...characters].filter(character =>
      fonts.every(font => findGlyphId(font, character.codePointAt(0)) === MISSING_GLYPH_ID),
    );

    expect(missingCharacters).toEqual([]);
  });
});
