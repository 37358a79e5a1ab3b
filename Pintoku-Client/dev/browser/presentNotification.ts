import type {ExplanationReadyEvent} from '@pintoku/common';
import {createElement} from './createElement';

const DISPLAY_DURATION_MS = 8_000;

/** A banner like the phone's own. */
export function presentNotification(
  {title, body}: ExplanationReadyEvent,
  onPress: () => void,
): void {
  const banner = createElement(
    'button',
    {
      className: 'system notification',
      onclick() {
        banner.remove();
        onPress();
      },
    },
    `${title}\n${body}`,
  );
  document.body.append(banner);
  setTimeout(() => banner.remove(), DISPLAY_DURATION_MS);
}
