import {View} from 'react-native';
import Svg, {Circle, G, Path, Rect} from 'react-native-svg';
import {useTheme} from '../hooks/useTheme';

const MOUTH_PATHS = {
  happy: 'M40 49 Q50 58 60 49',
  thinking: 'M45 52 H55',
  sorry: 'M42 55 Q50 48 58 55',
};

export type MascotMood = keyof typeof MOUTH_PATHS;

const VIEWFINDER_PATH =
  'M4 28 V18 Q4 4 18 4 H28 M72 4 H82 Q96 4 96 18 V28 M96 72 V82 Q96 96 82 96 H72 M28 96 H18 Q4 96 4 82 V72';

interface MascotProps {
  size?: number;
  mood?: MascotMood;
}

/** The smiling light bulb in a viewfinder. */
const Mascot = ({size = 104, mood = 'happy'}: MascotProps) => {
  const {colors} = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Circle cx={50} cy={42} r={25} fill={colors.accent} />
        <Rect
          x={38}
          y={56}
          width={24}
          height={16}
          rx={4}
          fill={colors.accent}
        />
        <Rect
          x={38}
          y={73}
          width={24}
          height={10}
          rx={5}
          fill={colors.secondary}
        />
        <Circle cx={41} cy={39} r={3} fill={colors.onBright} />
        <Circle cx={59} cy={39} r={3} fill={colors.onBright} />
        <G fill="none" strokeLinecap="round">
          <Path d={VIEWFINDER_PATH} stroke={colors.primary} strokeWidth={6} />
          <Path
            d={MOUTH_PATHS[mood]}
            stroke={colors.onBright}
            strokeWidth={3}
          />
        </G>
      </Svg>
    </View>
  );
};

export default Mascot;
