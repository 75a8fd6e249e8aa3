import about from './about.json';
import annotations from './annotations.json';
import cadFiles from './cadFiles.json';
import canvas from './canvas.json';
import common from './common.json';
import components from './components.json';
import converter from './converter.json';
import curtainWalls from './curtainWalls.json';
import datums from './datums.json';
import elements from './elements.json';
import families from './families.json';
import fileExport from './fileExport.json';
import files from './files.json';
import filters from './filters.json';
import ifcFiles from './ifcFiles.json';
import materials from './materials.json';
import meshes from './meshes.json';
import model from './model.json';
import modify from './modify.json';
import phases from './phases.json';
import presentation from './presentation.json';
import projectSettings from './projectSettings.json';
import projects from './projects.json';
import roofs from './roofs.json';
import roomScan from './roomScan.json';
import sample from './sample.json';
import scene from './scene.json';
import schedules from './schedules.json';
import settings from './settings.json';
import sheets from './sheets.json';
import stairs from './stairs.json';
import structure from './structure.json';
import templates from './templates.json';
import textures from './textures.json';
import tools from './tools.json';
import underlays from './underlays.json';
import views from './views.json';
import walls from './walls.json';
import workspace from './workspace.json';

export const nl = {
  about,
  annotations,
  cadFiles,
  canvas,
  common,
  components,
  converter,
  curtainWalls,
  datums,
  elements,
  families,
  fileExport,
  files,
  filters,
  ifcFiles,
  materials,
  meshes,
  model,
  modify,
  phases,
  presentation,
  projectSettings,
  projects,
  roofs,
  roomScan,
  sample,
  scene,
  schedules,
  settings,
  sheets,
  stairs,
  structure,
  templates,
  textures,
  tools,
  underlays,
  views,
  walls,
  workspace,
};
