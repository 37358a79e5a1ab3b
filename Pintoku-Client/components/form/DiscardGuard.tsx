import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useState} from 'react';
import {useText} from '../../hooks/useText';
import Button from '../Button';
import Dialog from '../Dialog';

/** Asks before the screen closes while it has typed text. */
const DiscardGuard = ({hasUnsavedInput}: {hasUnsavedInput: boolean}) => {
  const t = useText('form');
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(hasUnsavedInput, ({data}) => setBlockedAction(data.action));
  return (
    blockedAction && (
      <Dialog
        title={t('discard.title')}
        closeLabel={t('discard.stay')}
        closeIcon="pencil"
        onClose={() => setBlockedAction(undefined)}>
        <Button
          variant="danger"
          icon="arrow-left"
          label={t('discard.leave')}
          onPress={() => navigation.dispatch(blockedAction)}
        />
      </Dialog>
    )
  );
};

export default DiscardGuard;
