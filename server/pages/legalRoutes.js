import {readFile} from 'node:fs/promises';
import escapeHtml from 'escape-html';
import {sendPage} from './sendPage.js';

const TITLE_BY_NAME = {privacy: 'Privacy policy', terms: 'Terms of use'};

export const addLegalRoutes = async (app, {contactEmail}) => {
  for (const [name, title] of Object.entries(TITLE_BY_NAME)) {
    const fileUrl = new URL(`legal/${name}.html`, import.meta.url);
    const template = await readFile(fileUrl, 'utf8');
    const content = template.replaceAll('{{contactEmail}}', () =>
      escapeHtml(contactEmail),
    );
    app.get(`/${name}`, (request, reply) => sendPage(reply, {title, content}));
  }
};
