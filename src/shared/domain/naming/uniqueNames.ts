/** Drawings omit I and O, which read as 1 and 0. */
const SEQUENCE_LETTERS = 'ABCDEFGHJKLMNPQRSTUVWXYZ';

type NamedItems = readonly { readonly name: string }[];

/** Returns `name` if it is free, and otherwise the first free one of `name (2)`, `name (3)`, …. */
export function createUniqueName(name: string, items: NamedItems): string {
  const baseName = removeCopyNumber(name);
  const usedNames = new Set(items.map(item => item.name));
  let candidate = name;
  for (let copyNumber = 2; usedNames.has(candidate); copyNumber++) {
    candidate = `${baseName} (${copyNumber})`;
  }
  return candidate;
}

/** Undoes `createUniqueName`. */
export function removeCopyNumber(name: string): string {
  return name.replace(/ \(\d+\)$/, '');
}

/** Returns the first free name of the sequence that starts with `name`: 1, 2, 3 or A, B, C. */
export function createSequentialName(name: string, items: NamedItems): string {
  const usedNames = new Set(items.map(item => item.name));
  let candidate = name;
  while (usedNames.has(candidate)) {
    candidate = incrementName(candidate);
  }
  return candidate;
}

/** Orders the names of one sequence: 9 before 10, and Z before AA. */
export function compareSequentialNames(a: string, b: string): number {
  return a.length - b.length || Number(a > b) - Number(a < b);
}

function incrementName(name: string): string {
  if (/\d$/.test(name)) {
    return name.replace(/\d{1,9}$/, digits =>
      String(Number(digits) + 1).padStart(digits.length, '0'),
    );
  }
  return /(^|[\d .-])[A-Z]{1,2}$/.test(name)
    ? name.replace(/[A-Z]+$/, incrementLetters)
    : `${name} 2`;
}

function incrementLetters(letters: string): string {
  if (letters === '') {
    return 'A';
  }
  const prefix = letters.slice(0, -1);
  const nextLetter = SEQUENCE_LETTERS.split('').find(letter => letter > letters.slice(-1));
  return nextLetter ? prefix + nextLetter : `${incrementLetters(prefix)}A`;
}
