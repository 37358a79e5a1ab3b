import {matchesMessage} from './analyzeMessage';
import {foldMarkup, type Conversation} from './conversation';
import {compileWords, foldText} from './foldText';
import {listMentionedTerms} from './glossary';
import {containsNotation, listNotationMentions} from './messageNotation';

/** 'problem': names a number, word or move of the mathematics. 'study': only speaks of learning. */
export type Relevance = 'problem' | 'study' | 'none';

const MATH_WORD_PATTERN = compileWords(String.raw`
  けいさん あんざん (?<![わま])た[すし](?:の|と|て|た[らの]|ざん|ちゃ) 足[しす] ひかな たさな ひ[くい](?:の|と|か|て|た[らの]|ちゃ) ひけな
  かけ(?:る(?![よもね])|ざん|た[らの]|ちゃ) (?<![かおまさ])わ(?:る[のとんか]|って|ったら|れな|りきれ) わけ[るてた] そろえ ずら[すし]
  ひっくり くずす かり(?:る|ら?れ) まとめ 式 (?<![いら])しき すうじ けた プラス マイナス イコール エックス グラフ [+×÷=√^%π□]
  (?<![a-z])[abxy](?![a-z]) やりかた ときかた かんがえかた もとめ かきかた よみかた なんてよむ かぞえ ヒント スライド
`);
const STUDY_WORD_PATTERN = compileWords(`
  もんだい こたえ せつめい かいせつ いみ ほうほう 解 と(?:くの|け[るなた]) さいしょ さいご つぎ つづき とちゅう コツ ポイント かんたん むず
  たとえ れいだい 例 わか[らんっりる] まちが ミス あってる せいかい さんすう すうがく べんきょう れんしゅう ならっ きょうかしょ おぼえ わすれ
  やくにた できない こんがら つまず ブロック おはじき コンパス ぶんどき じょうぎ ものさし でんたく めもり ノート まんなか テスト(?:に|で)[でも] あわない かず (?<![一-鿿])[数図絵表線点左右逆](?![一-鿿]) みぎ ひだり ぎゃく もういっかい もっかい もういちど
`);
/** Glossary terms that are as common in talk about daily life. */
const EVERYDAY_TERMS = [
  '時間',
  '時こく',
  '午前',
  'あまり',
  'かっこ',
  '移項',
  '以上',
  '範囲',
];
const PERSONAL_COUNTER_PATTERN =
  /\d+(?:さい|[歳才年組時日月]|ねん|くみ|じ(?!ょう)|にち|がつ)/g;

/** The message's common and proper nouns. Kana nouns are left out: most are analysis errors. */
export function listNouns({morphemes}: Conversation): string[] {
  return morphemes
    .filter(
      ({partOfSpeech, subcategories, surface}) =>
        partOfSpeech === '名詞' &&
        ['一般', '固有名詞', 'サ変接続'].includes(subcategories[0]) &&
        /[一-鿿ァ-ヶ]/.test(surface),
    )
    .map(({surface}) => foldText(surface));
}

export function sharesNounWithProblem({morphemes, explanation}: Conversation) {
  const problem = foldMarkup(explanation.problemText);
  return morphemes.some(
    ({partOfSpeech, subcategories, surface}) =>
      partOfSpeech === '名詞' &&
      ['一般', '固有名詞', 'サ変接続'].includes(subcategories[0]) &&
      /[一-鿿]|../.test(surface) &&
      problem.includes(foldText(surface)),
  );
}

export function classifyRelevance(conversation: Conversation): Relevance {
  const {foldedMessage, explanation} = conversation;
  const context = foldMarkup(
    [explanation.problemText, ...explanation.slides.map(({body}) => body)].join(
      '。',
    ),
  );
  const quantities = listNotationMentions(
    foldedMessage.replace(PERSONAL_COUNTER_PATTERN, quantity =>
      context.includes(quantity) ? quantity : '',
    ),
  );
  if (
    quantities.some(({source}) => containsNotation(context, source)) ||
    matchesMessage(conversation, MATH_WORD_PATTERN) ||
    listMentionedTerms(foldedMessage).some(
      ({term}) => !EVERYDAY_TERMS.includes(term) || context.includes(term),
    )
  ) {
    return 'problem';
  }
  return matchesMessage(conversation, STUDY_WORD_PATTERN) ||
    sharesNounWithProblem(conversation) ||
    listNouns(conversation).some(
      noun => /[一-鿿]./.test(noun) && context.includes(noun),
    )
    ? 'study'
    : 'none';
}
