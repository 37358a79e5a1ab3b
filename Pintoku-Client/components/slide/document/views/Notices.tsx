import Markup from '../markup/Markup';
import Icon from './Icon';

const Notices = ({notices}: {notices: string[]}) =>
  notices.map(notice => (
    <p key={notice} className="notice">
      <Icon name="notice" />
      <Markup>{notice}</Markup>
    </p>
  ));

export default Notices;
