import {StyleSheet} from 'react-native';
import {sizes} from '../../config/theme';
import Icon from '../Icon';
import {layout} from '../layout';
import RubyText from '../RubyText';
import Touchable from '../Touchable';

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}

const Checkbox = ({label, isChecked, onChange}: CheckboxProps) => (
  <Touchable
    role="checkbox"
    label={label}
    aria-checked={isChecked}
    onPress={() => onChange(!isChecked)}
    style={[layout.row, styles.checkbox]}>
    <Icon
      name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
      size={30}
      color={isChecked ? 'parentText' : 'textMuted'}
    />
    <RubyText size={15}>{label}</RubyText>
  </Touchable>
);

export default Checkbox;

const styles = StyleSheet.create({checkbox: {minHeight: sizes.touchTarget}});
