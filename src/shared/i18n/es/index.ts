import common from './common.json';
import elements from './elements.json';
import model from './model.json';
import settings from './settings.json';

export const es = {
  common,
  elements,
  model,
  settings,
};
