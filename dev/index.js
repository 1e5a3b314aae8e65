import {startPhone} from './preview/phone.js';
import {showWorkspace} from './preview/workspace.js';

const root = document.getElementById('root');
const wideWindow = window.matchMedia('(min-width: 760px)');
wideWindow.addEventListener('change', () => window.location.reload());

// A wide window shows this same page in a phone-sized iframe, so that the app's
// modals and window dimensions stay inside the frame.
if (wideWindow.matches) {
  showWorkspace(root);
} else {
  startPhone(root);
}
