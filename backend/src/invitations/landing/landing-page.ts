import { createHash } from 'node:crypto';

import type { Settings } from '../../config/server-config.ts';
import type { Language } from '../../domain/fields.ts';
import { LANDING_TEXTS } from './landing.texts.ts';

const STYLE = `
* { box-sizing: border-box; margin: 0 }
[hidden] { display: none !important }
body { background: #F4F6F5; color: #14201F; font: 17px/1.5 system-ui, sans-serif; text-align: center }
header { background: linear-gradient(160deg, #0B4F4A, #1B766B); padding: 72px 0 88px }
main { position: relative; display: grid; gap: 12px; max-width: 480px; margin: -28px auto 0;
  padding: 32px 24px; border-radius: 28px 28px 0 0; background: #F4F6F5 }
h1 { font-size: 26px; line-height: 1.25 }
h2 { font-size: 17px; margin-top: 20px }
p { color: #566563; margin-bottom: 8px }
a, button { display: block; width: 100%; padding: 13px; border: 1px solid #E1E7E5; border-radius: 16px;
  background: #FFF; color: inherit; font: inherit; font-weight: 600; text-decoration: none; cursor: pointer }
a:active, button:active { opacity: .7 }
#open { background: #0B4F4A; border-color: #0B4F4A; color: #FFF }
.notice { padding: 12px 16px; border-radius: 12px; background: #FBEBDF; color: #9A3F10 }
`;

/** The invitation is the fragment, which only this script sees. */
const SCRIPT = `
var isComplete = location.hash.length > 1;
var isWeChat = /MicroMessenger/i.test(navigator.userAgent);
var openLink = document.getElementById('open');
var copyButton = document.getElementById('copy');
openLink.href = 'kinyard://join' + location.hash;
openLink.hidden = isWeChat || !isComplete;
copyButton.hidden = !isComplete;
document.getElementById('wechat').hidden = !isWeChat || !isComplete;
document.getElementById('incomplete').hidden = isComplete;
function promptForCopy() { prompt(copyButton.textContent, location.href); }
copyButton.onclick = function () {
  if (!navigator.clipboard) return promptForCopy();
  navigator.clipboard.writeText(location.href).then(function () {
    copyButton.textContent = copyButton.dataset.copied;
  }, promptForCopy);
};
`;

const LOGO = `<svg aria-hidden="true" width="112" height="112" viewBox="0 0 96 96" fill="#FFF">
<path d="M6 36Q34 32 48 12q14 20 42 24l-4 7H10z"/><path d="M17 48h62v36H61a18 18 0 1 0-26 0H17z"/>
<circle cx="48" cy="72" r="7" fill="#F6B667"/></svg>`;

function createSourceHash(source: string): string {
  return `'sha256-${createHash('sha256').update(source).digest('base64')}'`;
}

export const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  `style-src ${createSourceHash(STYLE)}`,
  `script-src ${createSourceHash(SCRIPT)}`,
  "frame-ancestors 'none'",
].join('; ');

function renderInstallLink(url: string | undefined, label: string): string {
  return url ? `<a href="${new URL(url).href.replaceAll('&', '&amp;')}">${label}</a>` : '';
}

/** The same page for every invitation: it holds no family's data. */
export function renderLandingPage(language: Language, settings: Settings): string {
  const texts = LANDING_TEXTS[language];
  return `<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<meta property="og:title" content="${texts.title}">
<meta property="og:description" content="${texts.message}">
<title>${texts.title}</title>
<style>${STYLE}</style>
</head>
<body>
<header>${LOGO}</header>
<main>
<h1>${texts.title}</h1>
<p>${texts.message}</p>
<p id="wechat" class="notice" hidden>${texts.weChat}</p>
<p id="incomplete" class="notice" hidden>${texts.incomplete}</p>
<a id="open" href="kinyard://join">${texts.open}</a>
<button id="copy" aria-live="polite" data-copied="${texts.copied}">${texts.copy}</button>
<h2>${texts.installTitle}</h2>
<p>${texts.installSteps}</p>
${renderInstallLink(settings.IOS_APP_URL, texts.installIos)}
${renderInstallLink(settings.ANDROID_APP_URL, texts.installAndroid)}
</main>
<script>${SCRIPT}</script>
</body>
</html>`;
}
