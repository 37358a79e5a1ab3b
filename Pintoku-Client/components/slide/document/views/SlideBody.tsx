import type {SlideContent} from '../../content';
import Markup from '../markup/Markup';
import FigureArea from './FigureArea';
import Hanamaru from './Hanamaru';
import Icon from './Icon';
import {parseAnswerBody} from './parseAnswerBody';
import ProminentText from './ProminentText';
import TextLines from './TextLines';

type SlideBodyProps = SlideContent['slide'] & {onFigureLayout(): void};

const SlideBody = ({
  stepType,
  bodyRuby,
  figure,
  onFigureLayout,
}: SlideBodyProps) => {
  const answer = stepType === 'answer' ? parseAnswerBody(bodyRuby) : null;
  const figureArea = (
    <>
      <div className="spacer" />
      {figure && <FigureArea figure={figure} onLayout={onFigureLayout} />}
      {figure && <div className="spacer" />}
    </>
  );
  if (!answer) {
    return (
      <>
        {figureArea}
        <TextLines>{bodyRuby}</TextLines>
      </>
    );
  }
  const {results, check, takeaway} = answer;
  const hasLabels = results.some(({label}) => label);
  // Three or more unlabelled lines are a list or a proof, with no line above the rest.
  const prominentIndex =
    hasLabels || results.length < 3 ? results.length - 1 : -1;
  return (
    <>
      <div className="result">
        {results.map(({label = '', text}, index) => (
          <p key={index}>
            {hasLabels && <Markup className="resultLabel">{label}</Markup>}
            <ProminentText maxScale={index === prominentIndex ? 2 : 1.15}>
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
      <div className="spacer" />
      <p className="takeaway">
        <Icon name="hint" />
        <Markup>{takeaway}</Markup>
      </p>
    </>
  );
};

export default SlideBody;
