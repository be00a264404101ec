import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMeterLifecycle } from '../hooks/useMeterLifecycle';
import ProjectLoader from './ProjectLoader';
import { SCREENS } from './screens';
import { usePreloading } from './usePreloading';

const Stack = createNativeStackNavigator();
const SCREEN_OPTIONS = { headerShown: false };

function renderScreenLayout({ route, children }) {
  const projectId = route.params?.projectId;
  return projectId ? (
    <ProjectLoader key={projectId} projectId={projectId}>
      {children}
    </ProjectLoader>
  ) : (
    children
  );
}

export default function AppNavigator() {
  useMeterLifecycle();
  usePreloading();
  return (
    <Stack.Navigator
      screenOptions={SCREEN_OPTIONS}
      screenLayout={renderScreenLayout}
    >
      {SCREENS.map(screen => (
        <Stack.Screen key={screen.name} {...screen} />
      ))}
    </Stack.Navigator>
  );
}
