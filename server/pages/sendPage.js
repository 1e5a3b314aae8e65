import {hash} from 'node:crypto';
import {readFileSync} from 'node:fs';

const STYLESHEET = readFileSync(new URL('page.css', import.meta.url), 'utf8');

const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  `style-src 'sha256-${hash('sha256', STYLESHEET, 'base64')}'`,
  "form-action 'self'",
  "frame-ancestors 'none'",
].join('; ');

const renderLayout = ({title, content}) => `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${title} · Pawtally</title>
    <style>${STYLESHEET}</style>
  </head>
  <body>
    <header>Pawtally</header>
    <main>${content}</main>
    <footer>
      <a href="/privacy">Privacy</a>
      <a href="/terms">Terms</a>
      <a href="/delete-account">Delete account</a>
    </footer>
  </body>
</html>`;

/** `page.title` and `page.content` are HTML that the caller has escaped. */
export const sendPage = (reply, page) =>
  reply
    .type('text/html; charset=utf-8')
    .header('Content-Security-Policy', CONTENT_SECURITY_POLICY)
    .send(renderLayout(page));
