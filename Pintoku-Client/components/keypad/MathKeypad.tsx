import type {Keypad} from '@pintoku/common';
import {useWindowDimensions, View} from 'react-native';
import {maxFontScales, radii, shadows} from '../../config/theme';
import {useText} from '../../hooks/useText';
import {createStyles} from '../../hooks/useTheme';
import Icon from '../Icon';
import RubyText from '../RubyText';
import {getPlainText} from '../text/plainText';
import Touchable from '../Touchable';
import type {Edit} from './applyEdit';
import {layOutKeypad, type Key} from './keys';
import StructureGlyph from './StructureGlyph';

interface MathKeypadProps {
  keypad: Pick<Keypad, 'keys' | 'symbols'>;
  onEdit: (edit: Edit) => void;
}

const KEY_INSET = 3;
const MIN_ROW_HEIGHT = 44;
const MAX_ROW_HEIGHT = 66;
const ROWS_PER_WINDOW = 14.5;

const KeyFace = ({edit, face = '', icon}: Key) => {
  if (edit.type === 'insertStructure') {
    return <StructureGlyph structure={edit.structure} />;
  }
  return icon ? (
    <Icon name={icon} />
  ) : (
    <RubyText
      size={getPlainText(face) === face && face.length === 1 ? 23 : 15}
      maxFontScale={maxFontScales.control}
      isBold
      isCentered>
      {/^[a-z]$/.test(face) ? `$${face}$` : face}
    </RubyText>
  );
};

/** The digits, and the keys that the answer's kind of notation needs. */
const MathKeypad = ({keypad, onEdit}: MathKeypadProps) => {
  const styles = useStyles();
  const t = useText('keypad');
  const minHeight = Math.min(
    Math.max(useWindowDimensions().height / ROWS_PER_WINDOW, MIN_ROW_HEIGHT),
    MAX_ROW_HEIGHT,
  );
  const {topRows, digitRows, sideColumns, bottomRow} = layOutKeypad(keypad);
  const spareColumnCount =
    digitRows[0].length + sideColumns.length - bottomRow.length;

  const renderKey = (key: Key, index: number) => (
    <Touchable
      key={index}
      label={key.name ? t(`keys.${key.name}`) : (key.face ?? '')}
      onPress={() => onEdit(key.edit)}
      style={[
        styles.cell,
        {minHeight},
        key === bottomRow[0] && {flex: 1 + spareColumnCount},
      ]}>
      <View
        aria-hidden
        style={[styles.key, /^[\d.]$/.test(key.face ?? '') && styles.digitKey]}>
        <KeyFace {...key} />
      </View>
    </Touchable>
  );
  const renderRow = (keys: Key[], index?: number) => (
    <View key={index} style={styles.row}>
      {keys.map(renderKey)}
    </View>
  );

  return (
    <View
      role="group"
      aria-label={getPlainText(t('label'))}
      style={styles.keypad}>
      {topRows.map(renderRow)}
      <View style={styles.row}>
        <View style={styles.digits}>{digitRows.map(renderRow)}</View>
        {sideColumns.map((keys, index) => (
          <View key={index} style={styles.cell}>
            {keys.map(renderKey)}
          </View>
        ))}
      </View>
      {renderRow(bottomRow)}
    </View>
  );
};

export default MathKeypad;

const useStyles = createStyles(colors => ({
  keypad: {margin: -KEY_INSET},
  row: {flexDirection: 'row'},
  digits: {flex: 3},
  // The gaps between keys are inside the cells, so that no tap is lost.
  cell: {flex: 1},
  key: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    margin: KEY_INSET,
    borderRadius: radii.input,
    backgroundColor: colors.pastelBlue,
    boxShadow: shadows.card,
  },
  digitKey: {backgroundColor: colors.surface},
}));
