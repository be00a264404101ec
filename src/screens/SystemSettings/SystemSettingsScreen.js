import Grid from 'lucide-react-native/icons/grid-3x3';
import PanelBottom from 'lucide-react-native/icons/panel-bottom';
import Scissors from 'lucide-react-native/icons/scissors';
import ListRow from '../../components/ListRow';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import SwitchRow from '../../components/SwitchRow';
import { MAX_TOOLBAR_TOOL_COUNT } from '../../constants/limits';
import { ROUTES } from '../../constants/routes';
import { useFavoriteTools } from '../../hooks/useFavoriteTools';
import { useSettingsStore } from '../../hooks/useStores';

export default function SystemSettingsScreen({ navigation }) {
  const { favoriteTools } = useFavoriteTools();
  const { units, isGridVisible, areSeamsVisible, updateSettings } =
    useSettingsStore(settings => settings);

  return (
    <Screen title="System Settings">
      <Section
        title="Toolbar"
        footnote="The tools along the bottom of the drawing, in the order you choose."
      >
        <ListRow
          icon={PanelBottom}
          title="Quick Access Toolbar Settings"
          subtitle={`${favoriteTools.length} of ${MAX_TOOLBAR_TOOL_COUNT} tools`}
          hasChevron
          onPress={() => navigation.navigate(ROUTES.toolbarSettings)}
        />
      </Section>
      <Section title="Drawing">
        <SwitchRow
          icon={Grid}
          title="Grid"
          subtitle={
            units === 'metric' ? 'A line every 0.5 m' : 'A line every foot'
          }
          isOn={isGridVisible}
          onChange={isOn => updateSettings({ isGridVisible: isOn })}
        />
        <SwitchRow
          icon={Scissors}
          title="Seams"
          subtitle="Seams, cut numbers and pile arrows"
          isOn={areSeamsVisible}
          onChange={isOn => updateSettings({ areSeamsVisible: isOn })}
        />
      </Section>
    </Screen>
  );
}
