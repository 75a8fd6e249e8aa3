import type { Result } from 'postcss';
import { Text } from 'react-native';
import { cssToReactNativeRuntime } from 'react-native-css-interop/css-to-rn';
import { render, screen, setupAllComponents } from 'react-native-css-interop/test';
import { ThemeProvider } from '#shared/ui';
import { compileNativeStylesheet } from './compileNativeStylesheet';

let stylesheet: Result;

beforeAll(async () => {
  setupAllComponents();
  stylesheet = await compileNativeStylesheet();
});

function resolveStyles(classNames: string[]) {
  render(
    <ThemeProvider themeName="light">
      {classNames.map(name => (
        <Text key={name} testID={name} className={name} />
      ))}
    </ThemeProvider>,
    { css: stylesheet.css },
  );
  return classNames.map(name => screen.getByTestId(name).props.style);
}

/** Omits variants, and single words such as `table` that Tailwind finds in ordinary code. */
function listUsedClassNames(): string[] {
  return stylesheet.root.nodes
    .flatMap(node => (node.type === 'rule' ? node.selector.slice(1).replaceAll('\\', '') : []))
    .filter(name => name.includes('-') && !name.includes(':'));
}

describe('class names on a device', () => {
  it('all resolve to a style', () => {
    const classNames = listUsedClassNames();

    const styles = resolveStyles(classNames);

    expect(classNames).toContain('flex-1');
    expect(classNames.filter((_name, index) => styles[index] === undefined)).toEqual([]);
  });

  it('all compile without a warning if they have a variant', () => {
    const escapedNames = stylesheet.css.match(/(?<=\.)[a-z-]+\\:(\\.|[\w-])+/g);
    const classNames = escapedNames.map(name => name.replaceAll('\\', ''));

    const { rules } = cssToReactNativeRuntime(stylesheet.css);

    expect(classNames).toContain('sm:flex-row');
    expect(classNames.filter(name => !rules[name] || rules[name].warnings?.length)).toEqual([]);
  });

  it('select a font file and no weight', () => {
    expect(resolveStyles(['font-sans', 'font-semibold'])).toEqual([
      { fontFamily: 'Inter-Regular' },
      { fontFamily: 'Inter-SemiBold' },
    ]);
  });

  it('apply an opacity modifier to a theme colour', () => {
    expect(resolveStyles(['bg-muted-foreground/50'])).toEqual([
      { backgroundColor: 'rgba(91, 107, 130, 0.5)' },
    ]);
  });
});
