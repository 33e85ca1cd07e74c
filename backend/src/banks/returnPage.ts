import escapeHtml from 'escape-html';

const TEXTS = {
  en: {
    onward: 'You are back from your bank. Continue in the app.',
    expired: 'This request has expired or was already used. Link your bank again from the app.',
    open: 'Open Fairpenny',
  },
  de: {
    onward: 'Du bist zurück von deiner Bank. Mach in der App weiter.',
    expired: 'Diese Anfrage ist abgelaufen oder wurde schon verwendet. Verbinde deine Bank in der App neu.',
    open: 'Fairpenny öffnen',
  },
};

/** Leads on to `appUrl`, or says that the request has expired. Some phones open an app only on a tap. */
export function returnPage(appUrl: string | null, acceptedLanguages = ''): string {
  const language = acceptedLanguages.startsWith('de') ? 'de' : 'en';
  const texts = TEXTS[language];
  const target = escapeHtml(appUrl ?? '/budget');
  return `<!doctype html>
<html lang="${language}">
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light dark">
  ${appUrl ? `<meta http-equiv="refresh" content="0; url=${target}">` : ''}
  <title>Fairpenny</title>
  <main style="max-width:340px;margin:20vh auto 0;padding:16px;text-align:center;font:16px/1.5 system-ui,sans-serif">
    <h1>Fairpenny</h1>
    <p>${appUrl ? texts.onward : texts.expired}</p>
    <a href="${target}" style="display:block;padding:12px;border-radius:12px;background:#9a4a12;color:#fff;font-weight:600;text-decoration:none">${texts.open}</a>
  </main>
</html>`;
}
