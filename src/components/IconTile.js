import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, tones } from '../constants/theme';

function IconTile({
  icon: Icon,
  tone = 'blue',
  size = sizes.iconTile,
  isOutlined = false,
}) {
  const { background, foreground, outline } = tones[tone];
  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: size * 0.28,
          backgroundColor: background,
        },
        isOutlined && [styles.outlined, { borderColor: outline }],
      ]}
    >
      <Icon size={Math.round(size * 0.52)} color={foreground} />
    </View>
  );
}

export default memo(IconTile);

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
  outlined: { borderWidth: 1 },
});
