import canvas from './canvas.json';
import common from './common.json';
import datums from './datums.json';
import elements from './elements.json';
import families from './families.json';
import fileExport from './fileExport.json';
import files from './files.json';
import model from './model.json';
import modify from './modify.json';
import projects from './projects.json';
import roofs from './roofs.json';
import scene from './scene.json';
import settings from './settings.json';
import templates from './templates.json';
import tools from './tools.json';
import views from './views.json';
import walls from './walls.json';
import workspace from './workspace.json';

export const pt = {
  canvas,
  common,
  datums,
  elements,
  families,
  fileExport,
  files,
  model,
  modify,
  projects,
  roofs,
  scene,
  settings,
  templates,
  tools,
  views,
  walls,
  workspace,
};
