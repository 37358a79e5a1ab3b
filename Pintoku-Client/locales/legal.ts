/** In `sections`, each key is a heading and its value is the text. */
export default {
  terms: {
    title: '利用規約',
    sections: {
      このサービスについて:
        'ピンとくは、小学1年生から中学3年生までの算数・数学の問題を写真から読み取り、ヒントから順に解説するサービスです。教科書、ドリル、定期テストの水準の問題が対象で、入試問題や高校以上の問題は対象外です。',
      アカウント:
        'アカウントは保護者の方が作成し、この規約とプライバシーポリシーに同意したうえで、お子さまに使わせてください。パスワードは購入とアカウント削除の確認に使いますので、保護者の方が管理してください。',
      プランと回数:
        '1か月に作れる解説の数は、プランごとに決まっています。回数は日本時間の毎月1日0時に戻り、翌月には繰り越されません。作れなかった解説、チャット、似た問題は回数に数えません。解説を削除しても回数は戻りません。招待コードで団体に参加している間は、その団体のプランが適用されます。',
      お支払いと解約:
        '有料プランの料金は、お使いの端末のストアを通じて請求され、解約するまで自動で更新されます。解約と返金はストアの規定に従います。アプリやアカウントを削除しても、団体に参加しても、解約にはなりません。',
      解説について:
        '解説は自動で作られます。読み取りや説明を誤ることがありますので、読み取った問題が写真と同じかをご確認ください。誤りや不適切な内容は、解説やチャットの画面から報告できます。',
      してはいけないこと:
        '学習以外の目的で写真を送ること、人の顔や個人情報が写った写真を送ること、試験中に使うこと、他人のアカウントを使うこと、サービスの運営を妨げることを禁止します。撮影した教材は、ご家庭での学習にだけお使いください。',
      規約の変更と準拠法:
        'この規約を変更するときは、効力が生じる前にお知らせします。この規約は日本法に従います。',
    },
  },
  privacy: {
    title: 'プライバシー\u200bポリシー',
    sections: {
      お預かりする情報:
        '保護者の方のメールアドレス、元に戻せない形に変換したパスワード、同意の記録、プランと購入の記録、通知の宛先をお預かりします。お子さまについては、ニックネーム、学年、ふりがなの設定、送られた写真、解説、チャット、練習の結果をお預かりします。',
      使いみち:
        '解説の作成、学習の記録、回数とプランの管理、完成の通知、パスワードの再設定、報告された誤りの確認にだけ使います。',
      写真について:
        '送られるのは、枠で囲んだ部分だけです。撮影場所などの付加情報は保存しません。写真がほかの利用者に公開されることはありません。',
      広告と外部への提供:
        '広告は表示せず、行動を追跡する仕組みも入れていません。写真の読み取りと解説の作成は、このサービスのサーバーで行います。購入の確認にはストアと、通知には端末の通知サービスと、再設定のメールにはメールサーバーと、必要な情報だけをやり取りします。法令に基づく場合を除き、それ以外の第三者には提供しません。',
      チャットについて:
        '名前、住所、電話番号などをお子さまに尋ねることはありません。そうした情報を含むと判定したメッセージは、内容を保存せずにお断りします。',
      端末に保存する情報:
        '通信できないときも見直せるよう、最近の解説と写真、音声を端末に保存します。ログアウトするか、アカウントを削除すると消去されます。',
      書き出し:
        'お預かりしている情報は、設定からいつでもファイルに書き出せます。',
      削除: '解説を削除すると、その写真、音声、チャット、似た問題、復習の予定を24時間以内に消去します。お子さまのプロフィールを削除すると、そのお子さまの記録も同じように消去します。アカウントは設定からいつでも削除でき、すべての情報を30日以内に消去します。',
    },
  },
  licenses: {
    title: 'ライセンス',
    serverVoice: '読み上げの声',
    sections: {
      'Zen Maru Gothic':
        '文字の書体\nCopyright 2021 The Zen Maru Gothic Project Authors\nSIL Open Font License 1.1\nopenfontlicense.org',
      KaTeX:
        '数式の表示\nCopyright (c) 2013-2020 Khan Academy and other contributors\nMIT License',
      'Open JTalk':
        '音声の合成と、ことばの読み\nCopyright (c) 2008-2016 Nagoya Institute of Technology\n辞書は奈良先端科学技術大学院大学とUniDic Consortiumの著作物を含みます。\nBSD 3-Clause License',
      'HTS Voice "Mei"':
        '読み上げの声\nCopyright (c) 2009-2013 Nagoya Institute of Technology, MMDAgent Project Team\nCC BY 3.0\ncreativecommons.org/licenses/by/3.0',
      'PP-OCR':
        '写真の文字の読み取り\nCopyright (c) PaddlePaddle Authors\nApache License 2.0\napache.org/licenses/LICENSE-2.0',
      KANJIDIC2:
        '学年別の漢字の一覧\nCopyright (c) Electronic Dictionary Research and Development Group\nCC BY-SA 4.0\nedrdg.org/edrdg/licence.html',
      'Material Design Icons':
        'アイコン（フォントと@mdi/js）\nCopyright (c) Pictogrammers\nApache License 2.0',
      BudouX: '文の折り返し\nCopyright 2021 Google LLC\nApache License 2.0',
      Notifee:
        '通知\nCopyright (c) 2016-present Invertase Limited\nApache License 2.0',
      そのほかのライブラリ: [
        'いずれも、下記のMIT Licenseで提供されています。',
        'React, React DOM, React Native\nCopyright (c) Meta Platforms, Inc. and affiliates',
        'Async Storage, NetInfo, Image Picker, WebView\nCopyright (c) 2015-present Facebook, Inc.',
        'Expo\nCopyright (c) 2015-present 650 Industries, Inc.',
        'React Navigation\nCopyright (c) 2017 React Navigation Contributors',
        'Gesture Handler, Reanimated, Screens, Worklets\nCopyright (c) 2016, 2018 Software Mansion',
        'React Native SVG\nCopyright (c) 2015-2016 Horcrux',
        'Safe Area Context\nCopyright (c) 2019 Th3rd Wave',
        'VisionCamera, Nitro\nCopyright (c) 2024 Marc Rousavy',
        'Vector Icons, Keychain\nCopyright (c) 2015 Joel Arvidsson',
        'Image Resizer\nCopyright (c) 2022 Clément Taboulot',
        'React Native FS\nCopyright (c) 2023-2026 Dr. Sergey Pogodin, 2015 Johannes Lumpe',
        'React Native Permissions\nCopyright (c) 2019 Mathieu Acthernoene',
        'React Native Video\nCopyright (c) 2016-2022 Project contributors, 2016 Brent Vatne, Baris Sencan',
        'TanStack Query\nCopyright (c) 2021-present Tanner Linsley',
        'React Hook Form\nCopyright (c) 2019-present Beier(Bill) Luo',
        'i18next, react-i18next\nCopyright (c) 2011-present i18next',
        'axios\nCopyright (c) 2014-present Matt Zabriskie & Collaborators',
        'Socket.IO\nCopyright (c) 2014-present Guillermo Rauch and Socket.IO contributors',
        'Zod\nCopyright (c) 2025 Colin McDonnell',
        'date-fns\nCopyright (c) 2021 Sasha Koss and Lesha Koss',
        'es-toolkit\nCopyright (c) 2024 Viva Republica, Inc.',
        'use-debounce\nCopyright (c) 2018 Nikita Mostovoy',
        'WanaKana\nCopyright (c) 2013 WaniKani Community Github',
      ].join('\n\n'),
      'MIT License':
        'Permission is hereby granted, free of charge, to any person obtaining a copy of this software and associated documentation files (the "Software"), to deal in the Software without restriction, including without limitation the rights to use, copy, modify, merge, publish, distribute, sublicense, and/or sell copies of the Software, and to permit persons to whom the Software is furnished to do so, subject to the following conditions:\n\nThe above copyright notice and this permission notice shall be included in all copies or substantial portions of the Software.\n\nTHE SOFTWARE IS PROVIDED "AS IS", WITHOUT WARRANTY OF ANY KIND, EXPRESS OR IMPLIED, INCLUDING BUT NOT LIMITED TO THE WARRANTIES OF MERCHANTABILITY, FITNESS FOR A PARTICULAR PURPOSE AND NONINFRINGEMENT. IN NO EVENT SHALL THE AUTHORS OR COPYRIGHT HOLDERS BE LIABLE FOR ANY CLAIM, DAMAGES OR OTHER LIABILITY, WHETHER IN AN ACTION OF CONTRACT, TORT OR OTHERWISE, ARISING FROM, OUT OF OR IN CONNECTION WITH THE SOFTWARE OR THE USE OR OTHER DEALINGS IN THE SOFTWARE.',
    },
  },
};
