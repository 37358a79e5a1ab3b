import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {listMascotPaths, type MascotMood} from '../config/mascot';
import {useTheme} from '../hooks/useTheme';

/** The smiling light bulb in a viewfinder. */
const Mascot = ({size, mood}: {size: number; mood?: MascotMood}) => (
  <View aria-hidden>
    <Svg width={size} height={size} viewBox="0 0 100 100">
      {listMascotPaths(useTheme().colors, mood).map(path => (
        <Path key={path.d} {...path} strokeLinecap="round" />
      ))}
    </Svg>
  </View>
);

export default Mascot;
