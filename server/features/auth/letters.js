import { SIGN_IN_MINUTES } from '@kinbite/rules/signIn';
import escape from 'escape-html';

// Styles are inline because mail programs drop style sheets.
const card = (t, content) => `<!doctype html>
<html lang="${t.lng}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escape(t('auth:mail.subject'))}</title>
<body style="margin:0;padding:32px 16px;background:#eaf7f7;color:#222;font:16px/1.5 system-ui,sans-serif">
<main style="max-width:360px;margin:auto;padding:24px;border-radius:18px;background:#fff;text-align:center">
<h1 style="margin:0;color:#185a9d">Kinbite</h1>
${content.join('\n')}
</main>
</body>
</html>`;

const paragraph = (text, style = '') => `<p style="${style}">${escape(text)}</p>`;

const BUTTON_STYLE = 'display:block;padding:14px;border-radius:8px;background:#185a9d;color:#fff;text-decoration:none';
const button = (label, href) => `<p><a href="${escape(href)}" style="${BUTTON_STYLE}"><b>${escape(label)}</b></a></p>`;

export function signInMail(t, { link, code }) {
  const codeHint = t('auth:mail.codeHint');
  const smallPrint = t('auth:mail.smallPrint', { minutes: SIGN_IN_MINUTES });
  return {
    subject: t('auth:mail.subject'),
    text: [t('auth:mail.linkHint'), link, `${codeHint} ${code}`, smallPrint].join('\n\n'),
    html: card(t, [
      button(t('auth:mail.subject'), link),
      paragraph(codeHint),
      paragraph(code, 'margin:0;font-size:32px;font-weight:700;letter-spacing:6px'),
      paragraph(smallPrint, 'color:#555;font-size:14px'),
    ]),
  };
}

/** What the mail's link opens. It only hands the token on to the app, so a mail scanner spends nothing. */
export const openAppPage = (t, appLink) =>
  card(t, [button(t('auth:page.open'), appLink), paragraph(t('auth:page.otherDevice'), 'color:#555')]);
