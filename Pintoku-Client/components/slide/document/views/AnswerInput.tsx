import {getPlainText} from '../../../text/plainText';
import type {AnswerArea} from '../../content';
import Markup from '../markup/Markup';
import ActionButton from './ActionButton';
import FieldView from './FieldView';
import Icon from './Icon';

const AnswerInput = ({field, choices, actions}: AnswerArea) => (
  <>
    {field && <FieldView {...field} />}
    {choices && (
      <div className="choices">
        {choices.map(({label, status, isDisabled, onPress}, index) => (
          <button
            key={index}
            data-status={status}
            aria-label={getPlainText(label)}
            disabled={isDisabled}
            onClick={onPress}>
            {status && <Icon name={status} />}
            <Markup>{label}</Markup>
          </button>
        ))}
      </div>
    )}
    {actions && actions.length > 0 && (
      <div className="actions">
        {actions.map(action => (
          <ActionButton key={action.label} variant="chip" action={action} />
        ))}
      </div>
    )}
  </>
);

export default AnswerInput;
