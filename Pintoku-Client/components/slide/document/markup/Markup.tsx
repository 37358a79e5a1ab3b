import {escape} from 'es-toolkit';
import {
  createContext,
  useContext,
  useLayoutEffect,
  useMemo,
  useRef,
} from 'react';

/** Turns markup into HTML with the reader's furigana mode. */
export const MarkupContext = createContext<(markup: string) => string>(escape);

const MIN_FORMULA_SCALE = 0.5;

/** Shrinks each phrase that holds a formula too wide to wrap, such as a long fraction. */
function shrinkWidePhrases(element: HTMLElement): void {
  for (const phrase of element.querySelectorAll<HTMLElement>('.phrase')) {
    const partWidths = Array.from(
      phrase.querySelectorAll<HTMLElement>('.katex-base'),
      part => part.offsetWidth,
    );
    const scale = phrase.clientWidth / Math.max(0, ...partWidths);
    if (scale < 0.99) {
      phrase.style.fontSize = `${Math.max(scale, MIN_FORMULA_SCALE)}em`;
    }
  }
}

const Markup = ({
  children,
  className,
}: {
  children: string;
  className?: string;
}) => {
  const renderText = useContext(MarkupContext);
  const ref = useRef<HTMLSpanElement>(null);
  const html = useMemo(
    () => ({__html: renderText(children)}),
    [renderText, children],
  );
  useLayoutEffect(() => shrinkWidePhrases(ref.current!), [html]);
  return (
    <span ref={ref} className={className} dangerouslySetInnerHTML={html} />
  );
};

export default Markup;
