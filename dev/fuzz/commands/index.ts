import { DOCUMENTATION_FACTORIES } from './documentationFactories';
import { IMPORT_FACTORIES } from './importFactories';
import { LIBRARY_FACTORIES } from './libraryFactories';
import { MODELLING_FACTORIES } from './modellingFactories';
import { VIEW_FACTORIES } from './viewFactories';

/** The commands that create elements, annotations and views are reached through their tools. */
export const COMMAND_FACTORIES = {
  ...MODELLING_FACTORIES,
  ...LIBRARY_FACTORIES,
  ...VIEW_FACTORIES,
  ...DOCUMENTATION_FACTORIES,
  ...IMPORT_FACTORIES,
};
