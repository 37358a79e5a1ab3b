import {parseMarkup} from '@pintoku/common';
import Markup from '../markup/Markup';
import ProminentText from './ProminentText';

function isFormula(line: string): boolean {
  const tokens = parseMarkup(line.trim());
  return tokens.length === 1 && tokens[0].type === 'math';
}

/** Lines of markup; one that is only a formula is displayed. */
const TextLines = ({children}: {children: string}) => (
  <div>
    {children.split('\n').map((line, index) => (
      <p key={index}>
        {isFormula(line) ? (
          <ProminentText maxScale={1.25}>{line}</ProminentText>
        ) : (
          <Markup>{line}</Markup>
        )}
      </p>
    ))}
  </div>
);

export default TextLines;
