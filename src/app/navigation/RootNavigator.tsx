import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { AboutScreen } from '#features/about';
import { ProjectBrowserScreen, TemplatePickerScreen } from '#features/projects';
import { SettingsScreen } from '#features/settings';
import { WorkspaceScreen } from '#features/workspace';
import type { RootStackParamList } from '#shared/services';
import { useThemeColours } from '#shared/ui';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** With Metro's inline requires, `getComponent` evaluates a feature when its screen first opens. */
export function RootNavigator(): React.JSX.Element {
  const { background } = useThemeColours();
  return (
    <NavigationContainer documentTitle={{ enabled: false }}>
      <Stack.Navigator
        screenOptions={{ headerShown: false, contentStyle: { backgroundColor: background } }}
      >
        <Stack.Screen name="ProjectBrowser" component={ProjectBrowserScreen} />
        <Stack.Screen name="TemplatePicker" component={TemplatePickerScreen} />
        {/* A swipe from the edge must draw or pan, not leave the project. */}
        <Stack.Screen
          name="Workspace"
          getComponent={() => WorkspaceScreen}
          options={{ gestureEnabled: false }}
        />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="About" getComponent={() => AboutScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
