import type {EditorContent} from '../../content';
import Markup from '../markup/Markup';
import FieldView from './FieldView';

/** Short text is set larger, which makes each symbol easier to tap. */
const MAX_SHORT_TOKEN_COUNT = 30;

const EditorView = ({note, field}: EditorContent) => (
  <div
    className="page editor isScrollable"
    data-short={field.state.tokens.length <= MAX_SHORT_TOKEN_COUNT}
    tabIndex={0}>
    <FieldView {...field} />
    <p className="notice" role="status">
      <Markup>{note}</Markup>
    </p>
  </div>
);

export default EditorView;
