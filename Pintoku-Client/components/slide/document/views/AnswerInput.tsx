import {getPlainText} from '../../../text/plainText';
import type {AnswerArea} from '../../content';
import Markup from '../markup/Markup';
import FieldView from './FieldView';
import Icon from './Icon';

const AnswerInput = ({field, choices}: AnswerArea) => (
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
  </>
);

export default AnswerInput;
