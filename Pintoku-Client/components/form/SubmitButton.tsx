import Button, {type ButtonProps} from '../Button';
import ErrorNotice from '../ErrorNotice';

/** A button below the message for `error`. The default variant is the parents'. */
const SubmitButton = ({
  error,
  ...buttonProps
}: ButtonProps & {error: unknown}) => (
  <>
    <ErrorNotice error={error} />
    <Button variant="parent" icon="check" {...buttonProps} />
  </>
);

export default SubmitButton;
