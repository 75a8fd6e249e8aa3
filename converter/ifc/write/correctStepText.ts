/** A string, or a real with an exponent and no decimal point. */
const TOKEN_PATTERN = /'[^']*'|([(,]-?\d+)(E[+-]?\d+)/g;
const UTF16_RUN_PATTERN = /\\\\|\\X2\\((?:[0-9A-F]{4})+)\\X0\\/gi;
const CHARACTER_RUN_PATTERN = /((?:D[89AB]..D[C-F]..)+)|(?:(?!D[89AB]..D[C-F])....)+/gi;

function convertSurrogatePair(hexUnits: string): string {
  const units = [hexUnits.slice(0, 4), hexUnits.slice(4)].map(unit => parseInt(unit, 16));
  const codePoint = String.fromCharCode(...units).codePointAt(0) ?? 0;
  return codePoint.toString(16).toUpperCase().padStart(8, '0');
}

function encodeUtf16Run(hexUnits: string): string {
  return hexUnits.replace(CHARACTER_RUN_PATTERN, (run, surrogatePairs?: string) =>
    surrogatePairs
      ? `\\X4\\${surrogatePairs.replace(/.{8}/g, convertSurrogatePair)}\\X0\\`
      : `\\X2\\${run}\\X0\\`,
  );
}

/** web-ifc writes `1E+05` for `1.E+05`, and surrogate pairs where ISO 10303-21 requires `\X4\`. */
export function correctStepText(text: string): string {
  return text.replace(TOKEN_PATTERN, (token, mantissa?: string, exponent?: string) =>
    mantissa
      ? `${mantissa}.${exponent}`
      : token.replace(UTF16_RUN_PATTERN, (escape, hexUnits?: string) =>
          hexUnits ? encodeUtf16Run(hexUnits) : escape,
        ),
  );
}
