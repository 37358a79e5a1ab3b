import type {ErrorCode} from '@pintoku/common';
import {escape} from 'es-toolkit';
import {renderParentPage} from './layout';

const ERROR_MESSAGES: Partial<Record<ErrorCode, string>> = {
  VALIDATION_FAILED:
    'メールアドレスとパスワードを入力し、確認の項目にチェックを入れてください。',
  BAD_PASSWORD: 'メールアドレスまたはパスワードが違います。',
  RATE_LIMITED:
    '入力の間違いが続いたため、一時的に受付を止めています。15分ほど待ってからお試しください。',
};
const DEFAULT_ERROR_MESSAGE =
  '削除できませんでした。時間をおいて、もう一度お試しください。';

const BILLING_NOTICE = `<p class="notice">有料プランは自動では解約されません。App Store または Google Play で解約するまで、請求が続きます。</p>`;

export function renderAccountDeletionForm(failure?: {
  code: ErrorCode;
  email: string;
}): string {
  const errorHtml = failure
    ? `<p class="notice error" role="alert">${ERROR_MESSAGES[failure.code] ?? DEFAULT_ERROR_MESSAGE}</p>`
    : '';
  return renderParentPage(
    'アカウントの削除',
    `${errorHtml}
    <p>アカウント、お子さまのプロフィール、写真、解説、チャット、学習の記録をすべて削除します。元に戻すことはできません。バックアップからも30日以内に消去されます。</p>
    ${BILLING_NOTICE}
    <form method="post">
      <label>メールアドレス
        <input name="email" inputmode="email" autocomplete="username" autocapitalize="none" required value="${escape(failure?.email ?? '')}">
      </label>
      <label>パスワード
        <input name="password" type="password" autocomplete="current-password" required>
      </label>
      <label class="checkbox">
        <input name="confirmation" type="checkbox" value="yes" required>
        すべてのデータが削除されることを確認しました
      </label>
      <button class="danger">アカウントを削除する</button>
    </form>
    <p class="footnote">パスワードをお忘れの場合は、アプリのログイン画面から再設定できます。</p>`,
  );
}

export function renderAccountDeletedPage(): string {
  return renderParentPage(
    'アカウントを削除しました',
    `<p>これまでピンとくをご利用いただき、ありがとうございました。</p>${BILLING_NOTICE}`,
  );
}
