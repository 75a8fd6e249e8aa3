export type RootStackParamList = {
  ProjectBrowser: undefined;
  TemplatePicker: undefined;
  Workspace: undefined;
  Settings: undefined;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
