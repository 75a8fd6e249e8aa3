import { createCadFileError } from '#features/underlays/domain/cad';
import { DxfRecord, type DxfGroup } from './DxfRecord';
import { readEncoding } from './readEncoding';
import { readGroups } from './readGroups';
import { SectionText } from './SectionText';

interface DxfSections {
  readonly header: SectionText;
  readonly blocks: SectionText;
  readonly entities: SectionText;
  /** Table entries and objects. dxf-parser has no handlers for them, and drops most of their groups. */
  readonly records: readonly DxfRecord[];
}

const RECORD_TYPES = new Set([
  'LAYER',
  'LTYPE',
  'STYLE',
  'DIMSTYLE',
  'BLOCK_RECORD',
  'DICTIONARY',
  'SPATIAL_FILTER',
]);

/** Decodes a text or binary DXF, and refuses it if it is incomplete. */
export function splitSections(bytes: Uint8Array): DxfSections {
  const sections = ['HEADER', 'BLOCKS', 'ENTITIES'].map(name => new SectionText(name));
  const [header, blocks, entities] = sections;
  const records: DxfRecord[] = [];
  let section: SectionText | undefined;
  let recordGroups: DxfGroup[] | undefined;
  let recordType = '';
  let isSectionNameNext = false;

  readGroups(bytes, readEncoding(bytes), (code, value) => {
    if (code === 0) {
      recordType = value.trim();
      recordGroups = RECORD_TYPES.has(recordType) ? [] : undefined;
      if (recordGroups) {
        records.push(new DxfRecord(recordType, recordGroups));
      }
    }
    if (isSectionNameNext) {
      section = sections.find(({ name }) => name === value.trim());
    } else if (code === 0 && ['SECTION', 'ENDSEC', 'EOF'].includes(recordType)) {
      section = undefined;
    } else {
      section?.addGroup(code, value);
      recordGroups?.push({ code, value: value.trim() });
    }
    isSectionNameNext = code === 0 && recordType === 'SECTION';
  });

  // Some writers omit EOF.
  if (recordType !== 'EOF' && !(recordType === 'ENDSEC' && entities.entityCount > 0)) {
    throw createCadFileError('truncated', `the file ends in a ${recordType} record`);
  }
  return { header, blocks, entities, records };
}
