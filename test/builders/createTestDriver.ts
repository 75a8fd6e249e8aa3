import { EditorDriver } from '#features/tools/application';
import { createSectionView } from '#features/views/domain';
import { NUMBER_SEPARATORS } from '#shared/i18n';
import { commitCommand, createTestEditor } from './createTestEditor';
import { createTestTextContext } from './createTestTextContext';

const text = createTestTextContext();

class TestDriver extends EditorDriver {
  constructor(options) {
    super(options);
    this.editor = options.editor;
  }

  getState() {
    return this.session.store.getState();
  }

  getValue(key) {
    return this.getState().values.find(label => label.key === key)?.value;
  }

  /** Taps the label of `key`, types `valueText` and confirms it. */
  enterValue(key, valueText) {
    this.session.openEntry(key);
    if (!this.getState().entry) {
      throw new Error(`no value has the key "${key}"`);
    }
    this.typeValues(valueText);
  }

  /** Types the values with Tab between them and Enter after the last. */
  typeValues(...valueTexts) {
    valueTexts.forEach((valueText, index) => {
      this.typeKeys(String(valueText));
      this.pressKey(index < valueTexts.length - 1 ? 'Tab' : 'Enter');
    });
  }

  /** In the order of their creation. */
  listElements(category) {
    return this.editor.model
      .listRecords('elements')
      .filter(element => element.category === category)
      .sort((a, b) => a.id.localeCompare(b.id));
  }

  /** Returns `[startX, startY, endX, endY]` for each element. */
  listBaseLines(category = 'wall') {
    return this.listElements(category).map(({ baseLine }) =>
      baseLine.flatMap(({ x, y }) => [x, y]),
    );
  }
}

/** Returns a driver in the plan of level 1 whose wall tool draws walls that are 200 thick. */
export function createTestDriver({
  editor = createTestEditor(),
  units = 'mm',
  shortcut = '',
  ...options
} = {}) {
  const format = { units, ...NUMBER_SEPARATORS.en };
  const driver = new TestDriver({ editor, text, format, viewId: 'plan-1', ...options });
  driver.session.setDraftType('wall-200');
  driver.typeKeys(shortcut);
  return driver;
}

/** Its view coordinates are the model's x and z. */
export function openSouthElevation(driver) {
  const sectionLine = [
    { x: -5000, y: -5000 },
    { x: 15_000, y: -5000 },
  ];
  const view = createSectionView({
    id: 'south',
    kind: 'elevation',
    name: 'South',
    phaseId: 'phase-new',
    sectionLine,
  });
  commitCommand(driver.editor, transaction => transaction.putRecord('views', view));
  driver.openView(view.id);
}
