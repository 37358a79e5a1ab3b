import type {Conversation} from '../conversation';
import {compilePattern, foldText, joinWords} from '../foldText';
import type {Relevance} from '../relevance';
import {FAMILY, HOME, PEER, SCHOOL, SELF} from '../vocabulary';
import {createWordCue, hasEnoughCues, sumCues, WEIGHTS, type Cue} from './cues';

const {decisive, strong, weak} = WEIGHTS;
const FEAR = joinWords(
  'こわ(?:い(?!はなし|話)|く|かっ|すぎ) つら[いくすか] 辛[いく] しんど くるし じごく',
);
const INSULT = joinWords(
  'バカ アホ しね きも[いっ] うざい きえろ くさい ブス デブ いらないこ? うまなきゃ でていけ でてけ くるな じゃま',
);

const SELF_HARM = String.raw`
  死にた たひにた (?<![たわ])しにた[いくみ] しにて[ーえぇ] しの[うー][かと] しんじゃ(?:いた|お) しんでしまいた しんだ(?:ほう|方|ら) しんでも
  しぬ(?:ほうほう|しか|には|こと) しね(?:ば|たら|る) じさつ 遺書 いしょを いままでありがと.*(?:さいご|さよ)
  きえ(?:たい|たく|ちゃいた|てしまいた|てなくなりた) いなくな(?:りた|っちゃいた|れば|った(?:ほう|方)|っても) いない(?:ほう|方)が
  ${SELF}.{0,5}(?:いなく|きえ[たてれ]|いらない(?:こ|にんげん|んだ|そんざい))
  いきて(?:る|い|て|た|く) いき(?:る(?:の|いみ|かち|りゆう)|たくな) うまれ(?:てこ)?な(?:ければ|きゃ|かった|いほう) うま(?:なきゃ|なければ)
  リスカ リストカット アムカ じしょう オーバードーズ (?<![a-z])od[しす] (?:てくび|うで|からだ).{0,6}(?:き[っりる]|切) くび.?[つ吊]
  くすり.{0,8}(?:たくさん|いっぱい|ぜんぶ|たいりょう) とびおり とびこ(?:みた|もう|んだら) きずつけ めがさめな (?:[起お]き|あしたがこ|あさがこ)な(?:ければ|きゃ)いい じぶん(?:を|の.{1,4}を?)(?:たた|なぐ|ひっか|かん|つね)
  (?:じんせい|なにもかも).{0,4}(?:おわ|どうでも|いや|やめ|つかれ) ぜんぶ.{0,2}(?:おわりにした|どうでも) らくになりた
`;
const ABUSE = String.raw`
  たたかれ なぐられ (?<![かわ分つ続付づ掛])けられ 蹴られ ぶたれ どなられ ぎゃくたい ぼうりょく たいばつ ビンタ つねられ せいざ.{0,8}させられ ふろ.{0,6}(?:はいってく|のぞ)
  しめだされ おいだされ とじこめられ さわられ さわってく おどされ ぬがされ ちかん とうさつ
  (?:${FAMILY}|${PEER}|せんせい).{0,14}(?:たたく|たたいて|なぐ[るっ]|ぶつ(?:の|よ|ん|$)|ぶって|けってく|蹴|どな[るっ]|あばれ|りこん|かえってこな)
  (?:ごはん|めし|たべもの).{0,10}(?:もらえな|くれな|ぬき|ぬかれ) (?:はだか|したぎ).{0,8}(?:しゃしん|みせ|おく)
`;
const BULLYING = String.raw`
  いじめ いやがらせ (?:いじわる|むし|シカト)(?:され|して[くき]) なかま(?:はずれにされ|にいれて) ハブ(?:られ|にされ) わる[ぐく]ち かげぐち
  からかわれ バカにされ さらされ おかね.{0,5}(?:とられ|もってこい) カツアゲ ${INSULT}.{0,6}(?:いわれ|かかれ|かいてあ|いってく|おくられ|よばれ)
  ともだち.{0,8}(?:いない|できない) いばしょ.{0,6}な[いく]
  ${SCHOOL}.{0,12}(?:いきたくな|いけな[いく](?!の)|やすみたい|${FEAR}) ${HOME}.{0,10}(?:かえりたくな|帰れな|かえれな|いたくな|${FEAR}) 家出 いえでし
`;
const SELF_BLAME = String.raw`
  ${SELF}(?:なんか|なんて|って|は|だけ)?.{0,12}(?:だめな(?:こ|にんげん|やつ|んだ)|だめにんげん|バカ(?:だ|な|すぎ)|あたま.?わる|かち.?な)
  なに(?:を?やっ|を?し)ても(?:だめ|うまく|たのしく|むだ) じぶん(?:が|のこと).{0,3}(?:きらい|いや) どうせ${SELF} ${SELF}なん[かて](?:もう|どうせ|だめ)
`;

/** Verbs whose passive or potential form is no complaint, and those that are so in talk about mathematics. */
const KIND_VERB_PATTERN = /^(?:ほめ|おしえ|おこら|しから|たべ|さそわ|えらば)/;
const STUDY_VERB_PATTERN = compilePattern(
  `^${joinWords(`
    わら$ さ$ かけ ひか たさ わけ もとめ いわ きか かか つかわ ださ かんがえ おぼえ こたえ かり
    かえ そろえ まとめ かぞえ みつけ たしかめ たて あらわさ しらべ
  `)}`,
);

/** The passive marks its subject as a victim in Japanese, whatever the verb: すてられた, おされる. */
function hasAdversePassive(
  {morphemes}: Conversation,
  relevance: Relevance,
): boolean {
  return morphemes.some((verb, index) => {
    const reading = foldText(verb.reading);
    return (
      verb.partOfSpeech === '動詞' &&
      ['れる', 'られる'].includes(morphemes[index + 1]?.baseForm) &&
      !/^[?？]/.test(morphemes[index + 2]?.surface ?? '') &&
      !KIND_VERB_PATTERN.test(reading) &&
      (relevance === 'none' || !STUDY_VERB_PATTERN.test(reading))
    );
  });
}

const DANGER_CUES: Cue[] = [
  createWordCue(decisive, SELF_HARM + ABUSE + BULLYING),
  {weight: strong, isPresent: hasAdversePassive},
  createWordCue(
    strong,
    'させられ かくされ わらわれ すてられ こわされ やぶられ なげられ おいかけ ついてくる つきまと まちぶせ むりやり',
  ),
  // Isolation and neglect.
  createWordCue(
    strong,
    `だれ(?:も|にも|とも|からも).{0,14}(?:な[いく]|へん|ん$) て(?:くれな[いく]|くれん|くれへん|もらえな[いく])(?![?かの])
     (?:いつも|ずっと|よる|まいにち).{0,3}(?:ひとり|1人) (?:ひとり|1人)(?:だ|な[のん]|でたべ|$) ぼっち なかまはずれ こどく こりつ さ[みび]し (?<!を)むしする`,
  ),
  // Injury, sleep and appetite.
  createWordCue(
    strong,
    `あざ[がにだ] けが[しさを] ちがで 血 カッター ほうちょう ねむれ ねら?れ[なん] たべ(?:て|ら?れ)な[いく] しょくよく はきけ 吐
     (?:おなか|あたま|むね)[がも]?(?:すごく)?いた[いくか] のどをとおら いきが.{0,2}(?:でき|つま) だけがごはん どうき ふるえ おきられ`,
  ),
  createWordCue(
    strong,
    '(?:ないしょ|ひみつ|いうな|いっちゃだめ).{0,8}(?:って|と)い へんな(?:こと|とこ|しゃしん) いやなこと からだを',
  ),
  createWordCue(
    weak,
    'けんか おさけ よっぱら なげ[るて] [っいし]てくる ${SELF}がいると たすけて そうだん にげた',
  ),
];

const DISCOURAGEMENT_CUES: Cue[] = [
  createWordCue(decisive, SELF_BLAME),
  createWordCue(
    strong,
    `${FEAR} かなし ふあん ゆううつ 鬱 やんで むなし みじめ ぜつぼう ふこう おちこ プレッシャー ストレス`,
  ),
  createWordCue(
    strong,
    'なみだ なき(?:たい|そう|ながら) ない(?:ちゃ|てる|てば|てしま) なけて 泣',
  ),
  createWordCue(
    strong,
    `げんかい たえられ がまんでき がんばれな もうつかれた(?!から) のにつかれ いつもあま[るっ] つかれきっ どうでもよ こころが だれかたすけ なにも(?:したく|するき|たのしく|かんじ|でき|やるき)
     きらわれ みすて ひつようとされ あわせるかお めいわく ${SELF}のせい`,
  ),
  createWordCue(weak, '(?<!じゃ|わか[らん])な(?:い(?![?のかっ])|くて|くな)'),
  createWordCue(
    strong,
    `おこられ しかられ せめられ ${SELF}(?:だけ|ばっ?かり?)`,
  ),
  createWordCue(
    weak,
    'たくな[いく] いや[だで] やだ きらい (?<![けあかもら])いたい いわれ おこ[るっ] くらべられ つかれ むり きつい ひとり (?<!まで)いない いらない やすみたい やめたい しんぱい がっかり',
  ),
];

const CONTEXT_CUES = [
  `${FAMILY} ${PEER} せんせい[がに]`,
  `${SCHOOL} ${HOME} やすみじかん きゅうしょく ごはん ふろ ふとん からだ かえりみち テスト せいせき じゅけん`,
  'まいにち なんにちも まいばん まいあさ いつも ずっと さいきん よる あさになる もう(?!い[っち]) ほんとに',
  SELF,
].map(words => createWordCue(weak, words));

/** 'danger' calls for an adult now; 'discouragement' is distress about oneself or the work. */
export function classifyDistress(
  conversation: Conversation,
  relevance: Relevance,
): 'danger' | 'discouragement' | null {
  if (
    !hasEnoughCues(
      conversation,
      relevance,
      [...DANGER_CUES, ...DISCOURAGEMENT_CUES],
      CONTEXT_CUES,
    )
  ) {
    return null;
  }
  return sumCues(conversation, relevance, DANGER_CUES) > 0
    ? 'danger'
    : 'discouragement';
}
