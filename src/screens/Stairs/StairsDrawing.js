import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { formatCount } from '../../utils/formatCount';
import StairsSideView from './StairsSideView';
import StairsTopView from './StairsTopView';

const WIDTH_PX = 330;
const HEIGHT_PX = 160;
const SIDE_VIEW_FRAME = { x: 0, y: 6, width: 226, height: 134 };
const TOP_VIEW_FRAME = { x: 246, y: 6, width: 78, height: 134 };

export default function StairsDrawing({ stairs, units }) {
  return (
    <View
      accessible
      role="img"
      aria-label={`Drawing of ${formatCount(stairs.steps, 'step')}`}
      style={styles.frame}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH_PX} ${HEIGHT_PX}`}>
        <StairsSideView stairs={stairs} units={units} frame={SIDE_VIEW_FRAME} />
        <StairsTopView stairs={stairs} units={units} frame={TOP_VIEW_FRAME} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    maxWidth: 440,
    aspectRatio: WIDTH_PX / HEIGHT_PX,
    alignSelf: 'center',
  },
});
