import {getPlainText} from '../../../text/plainText';
import type {Action} from '../../content';
import Markup from '../markup/Markup';
import Icon from './Icon';

interface ActionButtonProps {
  action: Action;
  /** `icon` keeps the label for screen readers only. */
  variant: 'icon' | 'link' | 'chip';
}

const ActionButton = ({
  action: {label, icon, onPress},
  variant,
}: ActionButtonProps) => (
  <button
    className={`${variant}Button`}
    aria-label={getPlainText(label)}
    onClick={onPress}>
    {icon && <Icon name={icon} />}
    {variant !== 'icon' && <Markup>{label}</Markup>}
  </button>
);

export default ActionButton;
