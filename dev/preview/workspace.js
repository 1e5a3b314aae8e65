import {createElement} from './createElement.js';
import {createPanel} from './panel.js';

const REFRESH_INTERVAL_MS = 1000;

const addPhone = (workspace, phoneId, ...extraControls) => {
  const title = `Phone ${phoneId}`;
  const url = new URL(window.location);
  url.searchParams.set('phone', phoneId);
  const frame = createElement('iframe', {title, src: url});
  const aside = createElement('aside', {ariaLabel: `${title} controls`});

  let refreshTimer;
  frame.addEventListener('phonestart', async () => {
    const panel = await createPanel(frame.contentWindow.phone);
    aside.replaceChildren(
      createElement('h2', {}, title),
      ...extraControls,
      ...panel.sections,
    );
    panel.refresh();
    clearInterval(refreshTimer);
    refreshTimer = setInterval(panel.refresh, REFRESH_INTERVAL_MS);
  });
  workspace.append(frame, aside);
};

/** Shows each phone in a frame, with its control panel beside it. */
export const showWorkspace = root => {
  const workspace = createElement('main', {className: 'workspace'});
  const openSecondPhone = event => {
    event.target.remove();
    addPhone(workspace, 2);
  };
  addPhone(
    workspace,
    1,
    createElement('button', {onclick: openSecondPhone}, 'Open a second phone'),
  );
  root.replaceChildren(workspace);
};
