import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { notifyManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';
import {
  ProjectBrowserScreen,
  ProjectSessionGuard,
  ProjectsProvider,
  SaveStatus,
  TemplatePickerScreen,
  useProjectSession,
} from '#features/projects';
import { Button } from '#shared/ui';
import { createTestDocument } from '#test/builders/createTestDocument';
import { addProjectFile, createProjectTaskContext } from '#test/builders/projects';
import { addWall } from '#test/builders/walls';
import { createFakeServices } from '#test/fakes/createFakeServices';
import { renderWithProviders } from '#test/ui/renderWithProviders';

const Stack = createNativeStackNavigator();

// Query results arrive on a timer, which can fire between two steps of a test.
notifyManager.setNotifyFunction(act);

function MinimalWorkspace({ navigation }) {
  const { editor } = useProjectSession();
  return (
    <>
      <ProjectSessionGuard />
      <SaveStatus />
      <Button label="Add wall" onPress={() => addWall(editor, [0, 0], [5000, 0])} />
      <Button label="Leave" onPress={navigation.goBack} />
    </>
  );
}

/** Returns services whose recents list the file of "Test project". */
export async function createServicesWithProject() {
  const services = createFakeServices();
  const document = createTestDocument();
  const file = addProjectFile(services.fileStore, document);
  await createProjectTaskContext(services).recentProjects.recordUse(file, document.project.first());
  return { services, file };
}

export function renderProjectScreens(services) {
  return renderWithProviders(
    <ProjectsProvider>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="ProjectBrowser" component={ProjectBrowserScreen} />
        <Stack.Screen name="TemplatePicker" component={TemplatePickerScreen} />
        <Stack.Screen name="Workspace" component={MinimalWorkspace} />
      </Stack.Navigator>
    </ProjectsProvider>,
    services,
  );
}
