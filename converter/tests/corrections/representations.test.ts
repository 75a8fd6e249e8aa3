import { IfcFixture } from '../IfcFixture';
import { measureProduct } from './measureProduct';

/** Returns the text of a file whose body is a cube of 100, with a larger cube under `identifier`. */
function writeAlternative(identifier: string): string {
  const file = new IfcFixture();
  const other = file.addRepresentation(identifier, [file.addBox([0, 0, 0], [900, 900, 900])]);
  file.addProduct('IFCFURNITURE', {
    items: [file.addBox([0, 0, 0], [100, 100, 100])],
    otherRepresentations: [other],
  });
  return new TextDecoder().decode(file.getBytes());
}

test('a body whose identifier is in lower case excludes the clearance', () => {
  const text = writeAlternative('Clearance').replace("'Body'", "'body'");

  expect(measureProduct(text).max).toEqual([100, 100, 100]);
});

test("a solid under 'Box' is not part of the shape", () => {
  expect(measureProduct(writeAlternative('Box')).max).toEqual([100, 100, 100]);
});
