import {Fragment, type MouseEvent} from 'react';
import {
  parseRow,
  type EditorNode,
  type EditorRow,
  type EditorState,
} from '../../../keypad/editorState';
import {getPlainText} from '../../../text/plainText';
import type {Field} from '../../content';
import Markup from '../markup/Markup';
import {useScrollIntoView} from './useScrollIntoView';

const OPERATOR_PATTERN = /^[-+×÷=±<>≦≧:]$/;
const VARIABLE_PATTERN = /^[abnp-zπ]$/;

const Cursor = () => (
  <span ref={useScrollIntoView<HTMLSpanElement>()} className="cursor" />
);

const SymbolView = ({text, index}: {text: string; index: number}) => {
  if (text === '\n') {
    return <br />;
  }
  const fontClass = VARIABLE_PATTERN.test(text) ? 'variable' : undefined;
  return (
    <span
      className={OPERATOR_PATTERN.test(text) ? 'operator' : fontClass}
      data-start={index}
      data-end={index + 1}>
      {text.replace('-', '−')}
    </span>
  );
};

const NodeView = ({node, state}: {node: EditorNode; state: EditorState}) => {
  if (node.type === 'symbol') {
    return <SymbolView {...node} />;
  }
  const slots = node.slots.map((row, index) => (
    <span
      key={index}
      className={row.nodes.length > 0 ? 'slot' : 'slot isEmpty'}
      data-start={row.nodes[0]?.index ?? row.endIndex}
      data-end={row.endIndex}>
      <RowView row={row} state={state} />
    </span>
  ));
  switch (node.type) {
    case 'power':
      return <sup>{slots}</sup>;
    case 'root':
      return (
        <span className="root">
          <svg
            viewBox="0 0 10 20"
            preserveAspectRatio="none"
            role="img"
            aria-label="√">
            <path d="M0 13 2.5 11.5 5.5 19 10 0" />
          </svg>
          {slots}
        </span>
      );
    default:
      return (
        <>
          {slots.slice(0, -2)}
          <span className="fraction">{slots.slice(-2)}</span>
        </>
      );
  }
};

const RowView = ({row, state}: {row: EditorRow; state: EditorState}) => (
  <>
    {row.nodes.map(node => (
      <Fragment key={node.index}>
        {node.index === state.cursorIndex && <Cursor />}
        <NodeView node={node} state={state} />
      </Fragment>
    ))}
    {row.endIndex === state.cursorIndex && <Cursor key={state.cursorIndex} />}
  </>
);

/** Returns the cursor index on the side of the tapped symbol or slot that is nearer to the tap. */
function findTappedIndex(
  {target, clientX}: MouseEvent,
  defaultIndex: number,
): number {
  const element = (target as Element).closest<HTMLElement>('[data-start]');
  if (!element) {
    return defaultIndex;
  }
  const {left, width} = element.getBoundingClientRect();
  // A finger aims at a wrong symbol in order to delete it, so most of its width counts as after it.
  return Number(element.dataset[clientX < left + width / 4 ? 'start' : 'end']);
}

/** Typeset with CSS rather than KaTeX, so that text wraps and every symbol can take the cursor. */
const FieldView = ({label, state, unitLabel, status, onMoveCursor}: Field) => (
  <div
    className="field"
    data-status={status}
    data-editable={!!onMoveCursor}
    onClick={event =>
      onMoveCursor?.(findTappedIndex(event, state.tokens.length))
    }>
    <div
      className="fieldValue"
      role="textbox"
      aria-readonly
      aria-live="polite"
      aria-label={getPlainText(label)}
      tabIndex={0}>
      <RowView
        row={parseRow(state.tokens)}
        state={onMoveCursor ? state : {...state, cursorIndex: -1}}
      />
    </div>
    {unitLabel && <Markup className="fieldUnit">{unitLabel}</Markup>}
  </div>
);

export default FieldView;
