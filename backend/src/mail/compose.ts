import type { Language } from '@fairpenny/core/languages';
import escapeHtml from 'escape-html';
import type { Message } from './messenger';

export interface Letter {
  to: string;
  language: Language;
  subject: string;
  intro: string;
  /** What the reader acts on: a code to type, or a link to follow. */
  action?: { code: string } | { label: string; url: string };
  footnote: string;
}

function actionHtml(action: Letter['action']): string {
  if (!action) return '';
  if ('code' in action) {
    return `<p style="margin:24px 0;font-size:32px;font-weight:700;letter-spacing:6px">${escapeHtml(action.code)}</p>`;
  }
  const style =
    'display:inline-block;padding:12px 24px;border-radius:12px;background:#9a4a12;color:#fff;font-weight:600;text-decoration:none';
  return `<p style="margin:24px 0"><a href="${escapeHtml(action.url)}" style="${style}">${escapeHtml(action.label)}</a></p>`;
}

/** Lays a letter out as plain text and as HTML. It loads no image, so opening it tells nobody. */
export function compose({ to, language, subject, intro, action, footnote }: Letter): Message {
  const actionText = action && ('code' in action ? action.code : action.url);
  return {
    to,
    subject,
    text: [intro, actionText, footnote].filter(Boolean).join('\n\n'),
    html: `<!doctype html>
<html lang="${language}">
  <body style="margin:0;padding:24px;background:#faf7f2;color:#221a14;font:16px/1.5 system-ui,sans-serif">
    <div style="max-width:480px;margin:auto;padding:28px;border-radius:16px;background:#fff">
      <p style="margin:0 0 20px;color:#9a4a12;font-size:22px;font-weight:700">Fairpenny</p>
      <p>${escapeHtml(intro)}</p>
      ${actionHtml(action)}
      <p style="margin:0;color:#5f544b;font-size:14px">${escapeHtml(footnote)}</p>
    </div>
  </body>
</html>`,
  };
}
