import type {ExplanationSummary} from '@pintoku/common';
import {useDeleteExplanation} from '../../hooks/useHistory';
import {useText} from '../../hooks/useText';
import Dialog from '../Dialog';
import SubmitButton from '../form/SubmitButton';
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
      <SubmitButton
        error={deletion.error}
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
