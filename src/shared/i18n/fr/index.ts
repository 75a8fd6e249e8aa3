import canvas from './canvas.json';
import common from './common.json';
import datums from './datums.json';
import elements from './elements.json';
import export from './export.json';
import files from './files.json';
import model from './model.json';
import projects from './projects.json';
import scene from './scene.json';
import settings from './settings.json';
import templates from './templates.json';
import tools from './tools.json';
import views from './views.json';

export const fr = {
  canvas,
  common,
  datums,
  elements,
  export,
  files,
  model,
  projects,
  scene,
  settings,
  templates,
  tools,
  views,
};
