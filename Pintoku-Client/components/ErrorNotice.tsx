import {useErrorMessage} from '../hooks/useErrorMessage';
import Notice from './Notice';

/** The message for a failed request; nothing when `error` is null. */
const ErrorNotice = ({error}: {error: unknown}) => {
  const message = useErrorMessage(error);
  return error ? <Notice tone="error" message={message} /> : null;
};

export default ErrorNotice;
