import type {ApiErrorCode} from '../api/ApiError';

export default {
  UNREACHABLE: 'ネットに つながらないよ。つながったら もういちど ためしてね。',
  UNREACHABLE_junior:
    'サーバーに｜接続《せつぞく》できません。｜通信《つうしん》できる｜場所《ばしょ》で、もう｜一度《いちど》お｜試《ため》しください。',
  TIMEOUT: 'じかんが かかって いるよ。もういちど ためしてね。',
  TIMEOUT_junior:
    'サーバーから｜応答《おうとう》がありません。もう｜一度《いちど》お｜試《ため》しください。',
  INTERNAL_ERROR: 'うまく いかなかったよ。もういちど ためしてね。',
  INTERNAL_ERROR_junior:
    'うまくいきませんでした。もう｜一度《いちど》お｜試《ため》しください。',
  SERVICE_UNAVAILABLE: 'いまは つかえないよ。すこし まってから ためしてね。',
  SERVICE_UNAVAILABLE_junior:
    'ただいま｜利用《りよう》できません。しばらくしてからお｜試《ため》しください。',
  RATE_LIMITED: 'すこし やすんでから、もういちど ためしてね。',
  RATE_LIMITED_junior:
    '｜操作《そうさ》の｜回数《かいすう》が｜多《おお》すぎます。しばらくしてからお｜試《ため》しください。',
  QUEUE_FULL: 'いま とても こんで いるよ。すこし まってから おくってね。',
  QUEUE_FULL_junior:
    '｜混《こ》み｜合《あ》っています。しばらくしてから｜送《おく》ってください。',
  VALIDATION_FAILED: 'かいた ことを たしかめて、もういちど ためしてね。',
  VALIDATION_FAILED_junior:
    '｜入力《にゅうりょく》した｜内容《ないよう》を｜確《たし》かめてください。',
  NOT_FOUND: 'みつからないよ。けされたのかも しれないね。',
  NOT_FOUND_junior:
    '｜見《み》つかりません。すでに｜削除《さくじょ》されたようです。',
  NOT_READY: 'まだ つくって いる ところだよ。すこし まってね。',
  NOT_READY_junior: '｜解説《かいせつ》はまだ｜作成中《さくせいちゅう》です。',
  QUOTA_EXCEEDED:
    '｜今月《こんげつ》の ぶんは ぜんぶ つかったよ。おうちの ｜人《ひと》に そうだんしてね。',
  QUOTA_EXCEEDED_junior:
    '｜今月《こんげつ》の｜回数《かいすう》を｜使《つか》い｜切《き》りました。｜保護者《ほごしゃ》の｜方《かた》に｜相談《そうだん》してください。',
  CHAT_LIMIT_REACHED: 'この ｜問題《もんだい》で きけるのは ここまでだよ。',
  CHAT_LIMIT_REACHED_junior:
    'この｜問題《もんだい》で｜質問《しつもん》できる｜回数《かいすう》を｜使《つか》い｜切《き》りました。',
  INVALID_IMAGE: 'この しゃしんは ひらけないよ。べつの しゃしんに してね。',
  INVALID_IMAGE_junior:
    'この｜写真《しゃしん》は｜開《ひら》けません。｜別《べつ》の｜写真《しゃしん》を｜選《えら》んでください。',
  PAYLOAD_TOO_LARGE: 'しゃしんが おおきすぎるよ。ちいさく かこんでね。',
  PAYLOAD_TOO_LARGE_junior:
    '｜写真《しゃしん》が｜大《おお》きすぎます。｜小《ちい》さく｜囲《かこ》んでください。',
  UNAUTHORIZED: 'もういちどログインしてください。',
  // Only parents' screens get the codes below.
  INVALID_CODE: 'このコードは｜使《つか》えません。',
  BAD_PASSWORD: 'パスワードが｜違《ちが》います。',
  PARENT_GATE_REQUIRED:
    'もういちどパスワードを｜入力《にゅうりょく》してください。',
  EMAIL_TAKEN:
    'このメールアドレスは｜登録《とうろく》されています。ログインしてください。',
  PROFILE_LIMIT_REACHED:
    'これ｜以上《いじょう》お｜子《こ》さまを｜追加《ついか》できません。',
  PROFILE_REQUIRED:
    'お｜子《こ》さまのプロフィールが、ひとつは｜必要《ひつよう》です。',
  INVALID_PURCHASE:
    '｜購入《こうにゅう》を｜確認《かくにん》できませんでした。「｜購入《こうにゅう》を｜復元《ふくげん》」をお｜試《ため》しください。',
  PURCHASE_IN_USE:
    'この｜購入《こうにゅう》は｜別《べつ》のアカウントのものです。そのアカウントでログインしてください。',
  BILLING_UNAVAILABLE:
    'ただいま｜購入《こうにゅう》を｜確認《かくにん》できません。あとで「｜購入《こうにゅう》を｜復元《ふくげん》」をお｜試《ため》しください。',
  MAIL_UNAVAILABLE:
    'ただいまメールを｜送《おく》れません。しばらくしてからお｜試《ため》しください。',
} satisfies Record<ApiErrorCode, string> & Record<string, string>;
