import Svg, {Path} from 'react-native-svg';
import {useTheme} from '../../hooks/useTheme';
import type {Structure} from './editorState';

const GLYPH_PATHS: Record<Structure, string> = {
  fraction: 'M11 2h8v8h-8zM7 14h16M11 18h8v8h-8z',
  mixedNumber: 'M1 9h8v10H1zM17 3h7v7h-7zM13 14h15M17 18h7v7h-7z',
  root: 'M1 17l3-2 4 9 5-20h16M16 10h10v12H16z',
  power: 'M4 11h12v14H4zM20 3h7v8h-7z',
};

/** A structure drawn with empty boxes, as on a calculator key. */
const StructureGlyph = ({structure}: {structure: Structure}) => (
  <Svg aria-hidden width={30} height={28} viewBox="0 0 30 28">
    <Path
      d={GLYPH_PATHS[structure]}
      fill="none"
      stroke={useTheme().colors.text}
      strokeWidth={1.8}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  </Svg>
);

export default StructureGlyph;
