import { KEY_BINDINGS, TOOL_TABLE, type KeyBinding } from '#features/tools/application';
import { TOOL_GROUPS } from '#features/tools/domain';
import type { Translate } from '#shared/domain/display-list';
import { normalizeSearchText } from '#shared/domain/naming';

const GESTURES = [
  'navigate',
  'undo',
  'redo',
  'cycle',
  'window',
  'crossing',
  'marker',
  'lengthEnd',
  'wheel',
  'mousePan',
  'menu',
];

interface HelpRow {
  readonly label: string;
  readonly input: string;
}

interface HelpSection {
  readonly title: string;
  readonly rows: readonly HelpRow[];
}

/** Returns the gestures and shortcuts whose name or keys contain `query`. */
export function listHelpSections(query: string, translate: Translate): HelpSection[] {
  const sections: HelpSection[] = [
    {
      title: translate('workspace:help.gestures'),
      rows: GESTURES.map(name => ({
        label: translate(`workspace:help.effects.${name}`),
        input: translate(`workspace:help.inputs.${name}`),
      })),
    },
    {
      title: translate('workspace:help.general'),
      rows: KEY_BINDINGS.map(binding => ({
        label: translate(binding.labelKey),
        input: formatKeys(binding, translate),
      })),
    },
    ...TOOL_GROUPS.map(group => ({
      title: translate(`tools:groups.${group}`),
      rows: TOOL_TABLE.flatMap(entry =>
        entry.group === group && entry.shortcut
          ? { label: translate(entry.labelKey), input: entry.shortcut }
          : [],
      ),
    })),
  ];
  const searchText = normalizeSearchText(query.trim());
  return sections
    .map(({ title, rows }) => ({
      title,
      rows: rows.filter(row =>
        normalizeSearchText(`${row.label} ${row.input}`).includes(searchText),
      ),
    }))
    .filter(section => section.rows.length > 0);
}

function formatKeys(
  { key, hasCommandModifier, hasShiftModifier }: KeyBinding,
  translate: Translate,
): string {
  const commandName = `${translate('workspace:help.keys.Control')}/⌘`;
  // Letters and Tab have the same name in every language.
  const keyName = translate(`workspace:help.keys.${key}`, { defaultValue: key });
  return [hasCommandModifier && commandName, hasShiftModifier && '⇧', keyName]
    .filter(Boolean)
    .join(' ');
}
