import {useRef, useState} from 'react';
import {View, type TextInput} from 'react-native';
import {useText} from '../hooks/useText';
import TextBox from './form/TextBox';
import type {IconName} from './Icon';
import IconButton from './IconButton';
import {layout} from './layout';
import RubyText from './RubyText';
import {getPlainText} from './text/plainText';

interface TextComposerProps {
  /** Markup, as is `submitLabel`. */
  label: string;
  submitLabel: string;
  submitIcon: IconName;
  /** In code points. */
  maxLength: number;
  isDisabled?: boolean;
  /** Typing continues, but the text cannot be submitted yet. */
  isBusy?: boolean;
  autoFocus?: boolean;
  onChangeText?: (text: string) => void;
  onSubmit: (text: string) => void;
}

const COUNTER_THRESHOLD = 0.8;

/**
 * A line of text with its submit button. The input is uncontrolled and has no
 * native `maxLength`, because either would interrupt Japanese composition.
 */
const TextComposer = ({
  label,
  submitLabel,
  submitIcon,
  maxLength,
  isDisabled,
  isBusy,
  autoFocus,
  onChangeText,
  onSubmit,
}: TextComposerProps) => {
  const t = useText('chat');
  const inputRef = useRef<TextInput>(null);
  const [text, setText] = useState('');
  const length = Array.from(text).length;
  const isTooLong = length > maxLength;
  const canSubmit = length > 0 && !isTooLong && !isDisabled && !isBusy;

  const updateText = (typedText: string) => {
    setText(typedText.trim());
    onChangeText?.(typedText.trim());
  };
  const submitText = () => {
    if (canSubmit) {
      inputRef.current?.clear();
      updateText('');
      onSubmit(text);
    }
  };

  return (
    <>
      {length >= maxLength * COUNTER_THRESHOLD && (
        <View aria-live="polite">
          <RubyText size="caption" color={isTooLong ? 'error' : 'textMuted'}>
            {t(isTooLong ? 'tooLong' : 'characterCount', {length, maxLength})}
          </RubyText>
        </View>
      )}
      <View style={layout.row}>
        <View style={layout.fill}>
          <TextBox
            ref={inputRef}
            icon={isDisabled ? 'pencil-off' : 'pencil'}
            aria-label={getPlainText(label)}
            aria-disabled={isDisabled}
            placeholder={isDisabled ? undefined : getPlainText(label)}
            readOnly={isDisabled}
            autoFocus={autoFocus}
            isInvalid={isTooLong}
            enterKeyHint="send"
            onChangeText={updateText}
            onSubmitEditing={submitText}
          />
        </View>
        <IconButton
          variant="primary"
          size={50}
          icon={submitIcon}
          label={submitLabel}
          isDisabled={!canSubmit}
          onPress={submitText}
        />
      </View>
    </>
  );
};

export default TextComposer;
