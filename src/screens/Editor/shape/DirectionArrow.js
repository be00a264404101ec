import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { View } from 'react-native';
import { sizes } from '../../../constants/theme';

export default function DirectionArrow({ angleRad, color }) {
  return (
    <View aria-hidden style={{ transform: [{ rotate: `${angleRad}rad` }] }}>
      <ArrowRight size={sizes.icon} color={color} />
    </View>
  );
}
