import {useReadAloud} from '../hooks/useReadAloud';
import type {IconName} from './Icon';
import IconButton from './IconButton';
import type {DocumentIcon} from './slide/content';

const ICONS: Partial<Record<DocumentIcon, IconName>> = {
  stop: 'stop',
  quiet: 'volume-off',
};

interface ReadAloudButtonProps {
  explanationId: string;
  /** The API path of the audio. */
  path: string;
}

const ReadAloudButton = ({explanationId, path}: ReadAloudButtonProps) => {
  const {createReadAloudAction, sound} = useReadAloud(explanationId);
  const {icon = 'speaker', label, onPress} = createReadAloudAction(path);
  return (
    <>
      <IconButton
        variant="primary"
        icon={ICONS[icon] ?? 'volume-high'}
        label={label}
        onPress={onPress}
      />
      {sound}
    </>
  );
};

export default ReadAloudButton;
