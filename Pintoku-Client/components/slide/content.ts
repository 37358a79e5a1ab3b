import type {AnswerPage, FuriganaMode, Grade, Slide} from '@pintoku/common';
import type {ColorSchemeName} from '../../config/theme';
import type {EditorState} from '../keypad/editorState';

/*
 * What a screen asks the web view's document to show. Every string is markup
 * unless its comment says otherwise. Callbacks work across the web view
 * boundary, with at most one number as their argument.
 */

export interface Appearance {
  colorScheme: ColorSchemeName;
  furiganaMode: FuriganaMode;
  grade: Grade;
  /** The system's text size setting; 1 is the default. */
  fontScale: number;
}

export type DocumentIcon =
  | 'answer'
  | 'check'
  | 'collapse'
  | 'correct'
  | 'edit'
  | 'expand'
  | 'hint'
  | 'incorrect'
  | 'next'
  | 'notice'
  | 'photo'
  | 'quiet'
  | 'report'
  | 'retry'
  | 'solution'
  | 'speaker'
  | 'stop';

export interface Action {
  label: string;
  icon?: DocumentIcon;
  onPress(): void;
}

export interface Field {
  label: string;
  state: EditorState;
  unitLabel?: string | null;
  status?: 'correct' | 'incorrect';
  /** Present while the field is being edited. */
  onMoveCursor?(cursorIndex: number): void;
}

export interface Feedback {
  kind: 'correct' | 'incorrect' | 'hint' | 'solution' | 'notice';
  title: string;
  /** The answer, set apart above `text`. */
  result?: string;
  text?: string | null;
  readAloud?: Action;
  actions?: Action[];
}

/** Where a child answers: a field or choices, then what the answer led to. */
export interface AnswerArea {
  field?: Field;
  choices?: (Action & Pick<Field, 'status'> & {isDisabled: boolean})[];
  feedbacks: Feedback[];
}

export interface SlideContent {
  view: 'slide';
  problem: {
    label?: string;
    text: string;
    isExpanded: boolean;
    toggle: Action;
    correction?: Action;
  };
  slide: Pick<Slide, 'index' | 'stepType' | 'title' | 'bodyRuby' | 'figure'>;
  badge: string;
  notices: string[];
  captions?: {
    label: string;
    sentences: string[];
    /** The index of the sentence being spoken, plus the share of it already spoken. */
    position: number | null;
    /** Absent without audio; all sentences then show at once. */
    onSelect?(sentenceIndex: number): void;
  };
  /** Follows the body: the keypad for its □, or the photo's next problem. */
  action?: Action;
  answerArea?: AnswerArea;
}

export interface ChatBubble {
  /** Plain text. */
  id: string;
  role: 'child' | 'tutor';
  /** Plain text from the child. */
  text: string;
  actions: Action[];
}

export interface ChatContent {
  view: 'chat';
  label: string;
  problemText: string;
  bubbles: ChatBubble[];
  /** Present while the tutor is replying. */
  typingLabel?: string;
  feedback?: Feedback;
  suggestions: Action[];
}

export interface ExerciseContent {
  view: 'exercise';
  prompt: string;
  readAloud?: Action;
  answerArea: AnswerArea;
}

export interface EditorContent {
  view: 'editor';
  note: string;
  field: Field;
}

export interface AnswerPageContent {
  view: 'answerPage';
  page: AnswerPage;
  labels: Record<
    'expression' | 'answer' | 'working' | 'blank' | 'check',
    string
  >;
  notices: string[];
}

export type DocumentContent =
  | SlideContent
  | ChatContent
  | ExerciseContent
  | EditorContent
  | AnswerPageContent;

export interface DocumentProps {
  appearance: Appearance;
  content: DocumentContent;
}
