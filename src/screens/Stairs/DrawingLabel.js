import { Text } from 'react-native-svg';
import { colors, typography } from '../../constants/theme';

export default function DrawingLabel(textProps) {
  return (
    <Text
      fill={colors.textSecondary}
      fontSize={typography.chip.fontSize}
      fontWeight="500"
      {...textProps}
    />
  );
}
