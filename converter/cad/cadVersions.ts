import { createCadFileError, type CadDrawing } from '#features/underlays/domain/cad';

const RELEASE_NAMES: Record<string, string | undefined> = {
  AC1001: 'R2.2',
  AC1002: 'R2.5',
  AC1003: 'R2.6',
  AC1004: 'R9',
  AC1006: 'R10',
  AC1009: 'R11/R12',
};

const DWG_VERSIONS = [
  'AC1012',
  'AC1014',
  'AC1015',
  'AC1018',
  'AC1021',
  'AC1024',
  'AC1027',
  'AC1032',
];

export const OLDEST_DXF_VERSION = 'AC1009';

const SUPPORTED_VERSIONS = { dwg: DWG_VERSIONS, dxf: [OLDEST_DXF_VERSION, ...DWG_VERSIONS] };
const ERROR_CODES = { dwg: 'unsupportedDwgVersion', dxf: 'unsupportedDxfVersion' } as const;

export function checkVersion(format: CadDrawing['format'], versionCode: string): void {
  if (!SUPPORTED_VERSIONS[format].includes(versionCode)) {
    const releaseName = RELEASE_NAMES[versionCode];
    throw createCadFileError(
      ERROR_CODES[format],
      `${format} version ${versionCode} is unsupported`,
      {
        version: releaseName ? `${releaseName} (${versionCode})` : versionCode,
      },
    );
  }
}
