import { correctSourceText } from '../ifc/read/text/correctSourceText';
import { IfcFixture } from './IfcFixture';
import { importFixture, readSource } from './importFixture';

/** Returns the text of a file with one wall. `stepName` is written as it is. */
function createNamedWall(stepName) {
  const file = new IfcFixture();
  file.addProduct('IFCWALL', { name: stepName, items: [file.addBox([0, 0, 0], [900, 200, 900])] });
  return new TextDecoder().decode(file.getBytes());
}

describe('reading text that departs from ISO 10303-21', () => {
  it.each([
    ['lower-case hexadecimal digits', 'T\\X2\\00fc\\X0\\r \\X\\e9', 'Tür é'],
    ['lone backslashes', 'D:\\Pläne\\Xref\\', 'D:\\Pläne\\Xref\\'],
    ['a lone backslash beside valid escapes', '1\\2 \\\\ \\PB\\St\\S\\lna', '1\\2 \\ Stěna'],
    ['an empty escape', 'A\\X2\\\\X0\\B', 'AB'],
    ['half of a surrogate pair', 'A\\X2\\D83D\\X0\\', 'A\\X2\\D83D\\X0\\'],
    ['§ with a doubled apostrophe', "\\S\\'' 34", '§ 34'],
    ['§ with a single apostrophe at the end', "34 \\S\\'", '34 §'],
    ['an undoubled apostrophe', "Mur d'angle, 3'' 6", "Mur d'angle, 3' 6"],
  ])('keeps a name with %s', (_description, stepName, expected) => {
    expect(readSource(createNamedWall(stepName)).products[0].name).toBe(expected);
  });

  it('reads classes in lower case, and keeps the case of strings', () => {
    const text = createNamedWall('Party wall').replace(/IFC\w+\(/g, name => name.toLowerCase());

    expect(readSource(text).products).toMatchObject([{ name: 'Party wall', parts: [{}] }]);
  });

  it('ignores an apostrophe in a comment', () => {
    const text = createNamedWall('1\\2').replace('DATA;', "DATA;\n/* Owner's copy */");

    expect(readSource(text).products[0].name).toBe('1\\2');
  });

  it('keeps a string with semicolons whole across the 64 KB boundary', () => {
    const name = 'a\\b (c); '.repeat(700);
    const text = createNamedWall(name).replace('DATA;', `DATA;${' '.repeat(62_000)}`);

    expect(readSource(text).products[0].name).toBe(name);
  });

  it('throws if a string runs into the next entity', () => {
    expect(() => readSource(createNamedWall('Wall').replace("'Wall'", "'Wall"))).toThrow();
  });

  it('reports bytes that are not UTF-8', () => {
    const { report } = importFixture(Buffer.from(createNamedWall('Tür'), 'latin1'));

    expect(report.hasUnreadableText).toBe(true);
  });

  it('does not copy a file that follows the standard', () => {
    const bytes = Buffer.from(createNamedWall("Tür \\X2\\5899\\X0\\ d''angle C:\\\\Plans"));

    expect(correctSourceText(bytes).bytes).toBe(bytes);
  });
});
