import common from './common.json';
import model from './model.json';
import settings from './settings.json';

export const nl = {
  common,
  model,
  settings,
};
