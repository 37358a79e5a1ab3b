import type {AnswerPageContent} from '../../content';
import Markup from '../markup/Markup';
import FigureArea from './FigureArea';
import Icon from './Icon';
import Notices from './Notices';
import ProminentText from './ProminentText';
import TextLines from './TextLines';

/** The result comes first, since a parent who checks homework may need nothing else. */
const AnswerPageView = ({page, labels, notices}: AnswerPageContent) => (
  <div className="page answerPage isScrollable" tabIndex={0}>
    <section className="card">
      <TextLines>{page.problemText}</TextLines>
      <div className="result">
        {(['expression', 'answer'] as const).map(
          field =>
            page[field] && (
              <p key={field}>
                <Markup className="resultLabel">{labels[field]}</Markup>
                <ProminentText maxScale={field === 'answer' ? 1.8 : 1.15}>
                  {page[field]}
                </ProminentText>
              </p>
            ),
        )}
      </div>
      <Notices notices={notices} />
    </section>
    <section className="card">
      <h1>
        <Markup>{labels.working}</Markup>
      </h1>
      <ol>
        {page.steps.map(({title, body, figure}, index) => (
          <li key={index}>
            <h2>
              <Markup>{title}</Markup>
            </h2>
            {figure && <FigureArea figure={figure} />}
            <TextLines>{body}</TextLines>
          </li>
        ))}
      </ol>
      <p className="takeaway">
        <Markup className="blankLabel">{labels.blank}</Markup>
        <ProminentText maxScale={1.25}>{page.blank}</ProminentText>
      </p>
    </section>
    <section className="card">
      <h1 className="checkLabel">
        <Icon name="check" />
        <Markup>{labels.check}</Markup>
      </h1>
      <TextLines>{page.check}</TextLines>
    </section>
  </div>
);

export default AnswerPageView;
