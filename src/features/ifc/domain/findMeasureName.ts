const VALUE_TYPE_PATTERN = /^IFC(?:QUANTITY(\w+)|(?:POSITIVE|NONNEGATIVE)?(\w+)MEASURE)$/;

/** Returns what a property measures: `LENGTH` for `IfcPositiveLengthMeasure` or `IfcQuantityLength`. */
export function findMeasureName(valueType = ''): string | undefined {
  const [, quantityName, measureName] = VALUE_TYPE_PATTERN.exec(valueType.toUpperCase()) ?? [];
  return quantityName === 'WEIGHT' ? 'MASS' : (quantityName ?? measureName);
}
