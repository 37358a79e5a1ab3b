import {useCallback} from 'react';
import type {DocumentProps} from '../content';
import {MarkupContext} from './markup/Markup';
import {renderMarkup} from './markup/renderMarkup';
import AnswerPageView from './views/AnswerPageView';
import ChatView from './views/ChatView';
import EditorView from './views/EditorView';
import ExerciseView from './views/ExerciseView';
import SlideView from './views/SlideView';

const Document = ({
  appearance: {furiganaMode, grade},
  content,
}: DocumentProps) => {
  const renderText = useCallback(
    (markup: string) => renderMarkup(markup, {furiganaMode, grade}),
    [furiganaMode, grade],
  );
  return (
    <MarkupContext value={renderText}>
      {content.view === 'slide' && <SlideView {...content} />}
      {content.view === 'chat' && <ChatView {...content} />}
      {content.view === 'exercise' && <ExerciseView {...content} />}
      {content.view === 'editor' && <EditorView {...content} />}
      {content.view === 'answerPage' && <AnswerPageView {...content} />}
    </MarkupContext>
  );
};

export default Document;
