import {parseMarkup, type MarkupToken} from '@pintoku/common';
import {jaModel, Parser} from 'budoux';

const phraseParser = new Parser(jaModel);

/** A formula behaves like a numeral in a sentence. */
const MATH_PLACEHOLDER = '0';
const JAPANESE = String.raw`[\u3041-\u30ff\u3400-\u9fff]`;
/** Spaced kana, or zero-width spaces: the author has marked the phrases. */
const MARKED_PHRASES_PATTERN = new RegExp(`${JAPANESE} ${JAPANESE}|\u200b`);
const BREAK_PATTERN =
  /[ \u3000\u200b]+|[、。，：！？・]|(?=[（「＝])|[×÷＋](?=[ぁ-龠])|[ではて](?=なん|いく[つら])/g;
const LINE_START_PROHIBITED = /[ \u3000\u200b、。，：！？!?）)」』ー…・を]/;
const LINE_END_PROHIBITED = /[（(「『]/;
// In these two patterns a newline marks the boundary in question.
const PARTICLE_END_PATTERN =
  /(?:を|どんな|まま|から|ずつ|ると|[^ぁ-ん](?:[はがにとでものへ]|[にでと]は|より|まで|して))\n/;
const COMPOUND_TERM_PATTERN =
  /(?:くり|もう|[一-龠][りきちみい])\n[一-龠]|(?:たす|ひく|かける|わる|れる)\n数|(?:たし|ひき|かけ|わり)\n算|は\nし/;
const ALPHANUMERIC_PAIR = /^[\w.-]{2}$/;

function getPlainText(token: MarkupToken): string {
  if (token.type === 'math') {
    return MATH_PLACEHOLDER;
  }
  return token.type === 'ruby' ? token.base : token.text;
}

/** BudouX learned from adult text, and may cut a word that a textbook spells in kana. */
function isWordBoundary(text: string, offset: number): boolean {
  const marked = `${text.slice(0, offset)}\n${text.slice(offset)}`;
  return (
    !COMPOUND_TERM_PATTERN.test(marked) &&
    (!/[ぁ-ん]\n[ぁ-ん]/.test(marked) || PARTICLE_END_PATTERN.test(marked))
  );
}

function findBreakOffsets(text: string): Set<number> {
  const offsets = [
    ...Array.from(
      text.matchAll(BREAK_PATTERN),
      match => match.index + match[0].length,
    ),
    ...(MARKED_PHRASES_PATTERN.test(text)
      ? []
      : phraseParser
          .parseBoundaries(text)
          .filter(offset => isWordBoundary(text, offset))),
  ];
  return new Set(
    offsets.filter(
      offset =>
        offset > 0 &&
        !LINE_START_PROHIBITED.test(text.charAt(offset)) &&
        !LINE_END_PROHIBITED.test(text.charAt(offset - 1)) &&
        !ALPHANUMERIC_PAIR.test(text.slice(offset - 1, offset + 1)),
    ),
  );
}

/** Splits one line of markup into the phrases between which it may wrap. */
export function splitPhrases(markupLine: string): MarkupToken[][] {
  const tokens = parseMarkup(markupLine);
  const breakOffsets = findBreakOffsets(tokens.map(getPlainText).join(''));
  const units = tokens.flatMap<MarkupToken>(token =>
    token.type === 'text'
      ? Array.from(token.text, text => ({type: 'text', text}))
      : token,
  );

  const phrases: MarkupToken[][] = [];
  let offset = 0;
  for (const unit of units) {
    if (offset === 0 || breakOffsets.has(offset)) {
      phrases.push([]);
    }
    const phrase = phrases[phrases.length - 1];
    const previous = phrase[phrase.length - 1];
    if (unit.type === 'text' && previous?.type === 'text') {
      previous.text += unit.text;
    } else {
      phrase.push(unit);
    }
    offset += getPlainText(unit).length;
  }
  return phrases;
}
