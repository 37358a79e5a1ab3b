import {parseMarkup} from '@pintoku/common';
import type {SlideContent} from '../../content';
import Markup from '../markup/Markup';
import FigureArea from './FigureArea';
import Hanamaru from './Hanamaru';
import Icon from './Icon';
import {parseAnswerBody} from './parseAnswerBody';
import ProminentText from './ProminentText';

function isFormula(line: string): boolean {
  const tokens = parseMarkup(line.trim());
  return tokens.length === 1 && tokens[0].type === 'math';
}

const SlideBody = ({stepType, bodyRuby, figure}: SlideContent['slide']) => {
  const answer = stepType === 'answer' ? parseAnswerBody(bodyRuby) : null;
  const figureArea = figure && <FigureArea figure={figure} />;
  if (!answer) {
    return (
      <>
        {figureArea}
        <div className="slideText">
          {bodyRuby.split('\n').map((line, index) => (
            <p key={index}>
              {isFormula(line) ? (
                <ProminentText maxScale={1.3}>{line}</ProminentText>
              ) : (
                <Markup>{line}</Markup>
              )}
            </p>
          ))}
        </div>
      </>
    );
  }
  const {results, check, takeaway} = answer;
  return (
    <>
      <div className="result">
        {results.map(({label, text}, index) => (
          <p key={index}>
            {label && <Markup className="resultLabel">{label}</Markup>}
            <ProminentText
              maxScale={
                index === results.length - 1 && results.length < 3 ? 1.8 : 1.15
              }>
              {text}
            </ProminentText>
          </p>
        ))}
        <Hanamaru />
      </div>
      {figureArea}
      <p className="check">
        <span className="checkLabel">
          <Icon name="check" />
          <Markup>{check.label ?? ''}</Markup>
        </span>{' '}
        <Markup>{check.text}</Markup>
      </p>
      <p className="takeaway">
        <Icon name="hint" />
        <Markup>{takeaway}</Markup>
      </p>
    </>
  );
};

export default SlideBody;
