import Button, {type ButtonProps} from '../Button';
import ErrorNotice from '../ErrorNotice';

/** A parent's submit button, below the message for `error`. */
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
