import type {ExplanationSummary} from '@pintoku/common';
import {useDeleteExplanation} from '../../hooks/useHistory';
import {useText} from '../../hooks/useText';
import Button from '../Button';
import Dialog from '../Dialog';
import ErrorNotice from '../ErrorNotice';
import ProblemPhoto from '../ProblemPhoto';

interface DeleteDialogProps {
  summary: ExplanationSummary;
  onClose: () => void;
}

const DeleteDialog = ({summary, onClose}: DeleteDialogProps) => {
  const t = useText('history');
  const deletion = useDeleteExplanation();
  return (
    <Dialog
      title={t('delete.title')}
      message={t('delete.message')}
      onClose={onClose}>
      <ProblemPhoto explanation={summary} maxHeight={90} />
      <ErrorNotice error={deletion.error} />
      <Button
        variant="danger"
        icon="trash-can-outline"
        label={t('delete.confirm')}
        isLoading={deletion.isPending}
        onPress={() => deletion.mutate(summary.id, {onSuccess: onClose})}
      />
    </Dialog>
  );
};

export default DeleteDialog;
