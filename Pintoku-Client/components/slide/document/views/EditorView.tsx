import type {EditorContent} from '../../content';
import Markup from '../markup/Markup';
import FieldView from './FieldView';

const EditorView = ({note, field}: EditorContent) => (
  <div className="page editor isScrollable" tabIndex={0}>
    <FieldView {...field} />
    <p className="notice" role="status">
      <Markup>{note}</Markup>
    </p>
  </div>
);

export default EditorView;
