import {
  FromRawLineData,
  IFCLABEL,
  TypeInitialisers,
  type IfcAPI,
  type RawLineData,
} from 'web-ifc';

type Lines = ReturnType<IfcAPI['GetLines']>;

/**
 * Exporters write classes and value types that the declared schema lacks, and web-ifc throws on
 * those. Omits the `ids` that are dangling, or that no schema can parse.
 */
export function parseLines(api: IfcAPI, modelId: number, ids: number[]): Lines {
  try {
    return api.GetLines(modelId, ids);
  } catch {
    return ids.length === 1
      ? parseInAnySchema(api.GetRawLineData(modelId, ids[0]))
      : ids.flatMap(id => parseLines(api, modelId, [id]));
  }
}

function parseInAnySchema(line: RawLineData): Lines {
  convertUnknownValuesToLabels(line);
  for (const schemaId of Object.keys(FromRawLineData)) {
    try {
      return [{ ...FromRawLineData[schemaId][line.type](line.arguments), expressID: line.ID }];
    } catch {
      // This schema lacks the class of `line`, or the type of one of its values.
    }
  }
  return [];
}

/** A value whose type is in no schema is kept as the file spells it. */
function convertUnknownValuesToLabels(line: RawLineData): void {
  const schemaIds = Object.keys(TypeInitialisers);
  for (const token of line.arguments.flat()) {
    if (token?.typecode && !schemaIds.some(id => token.typecode in TypeInitialisers[id])) {
      token.typecode = IFCLABEL;
    }
  }
}
