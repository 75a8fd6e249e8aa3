export type RootStackParamList = {
  ProjectBrowser: undefined;
  TemplatePicker: undefined;
  Workspace: undefined;
  Settings: undefined;
  About: undefined;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
