import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import SheetHost from '../components/sheet/SheetHost';
import { colors } from '../constants/theme';

const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.background },
};

export default function NavigationRoot({ initialState, children }) {
  return (
    <NavigationContainer
      initialState={initialState}
      theme={NAVIGATION_THEME}
      documentTitle={{ enabled: false }}
    >
      <SheetHost>{children}</SheetHost>
    </NavigationContainer>
  );
}
