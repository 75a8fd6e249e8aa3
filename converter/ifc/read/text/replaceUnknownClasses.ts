import * as webIfc from 'web-ifc';

const SIMPLE_ATTRIBUTE = String.raw`\s*(?:\$|#\d+|(?:'[^']*')+)\s*`;

/** A class whose attributes start with a GlobalId and have a reference where a product's shape is. */
const PRODUCT_CLASS_PATTERN = new RegExp(
  String.raw`=\s*(IFC(?!REL|PROPERTY)\w+)(?=\s*\(\s*'[\w$]{22}'\s*(?:,${SIMPLE_ATTRIBUTE}){5},\s*#)`,
  'g',
);

/** web-ifc neither lists nor meshes a product whose class is in none of its schemas. */
export function replaceUnknownClasses(text: string): string {
  return text.replace(PRODUCT_CLASS_PATTERN, (match, className: string) =>
    className in webIfc ? match : '=IFCBUILDINGELEMENTPROXY',
  );
}
