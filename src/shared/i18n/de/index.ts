import canvas from './canvas.json';
import common from './common.json';
import elements from './elements.json';
import files from './files.json';
import model from './model.json';
import settings from './settings.json';
import templates from './templates.json';
import tools from './tools.json';

export const de = {
  canvas,
  common,
  elements,
  files,
  model,
  settings,
  templates,
  tools,
};
