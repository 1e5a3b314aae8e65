import escapeHtml from 'escape-html';

const CANCELLATION_ADVICE = `
  Cancel it in the
  <a href="https://apps.apple.com/account/subscriptions">App Store</a> or
  <a href="https://play.google.com/store/account/subscriptions">Google Play</a>.`;

const CONSEQUENCES = `
  <h2>What is erased</h2>
  <ul>
    <li>Your email address, your photo backups and your place in a household.</li>
    <li>If you own a household, it ends and its records leave our server.</li>
  </ul>
  <h2>What stays</h2>
  <ul>
    <li>Entries you logged in someone else's household, without your email
      address or photos.</li>
    <li>The records on your phone and on your family's phones.</li>
    <li>Your subscription. ${CANCELLATION_ADVICE}</li>
  </ul>`;

export const buildEmailPage = ({email = '', errorMessage = ''} = {}) => ({
  title: 'Delete your account',
  content: `
    <h1>Delete your account</h1>
    <p>Enter the email address you sign in to Pawtally with. We'll send a code
      to check that it's you.</p>
    <form method="post" action="/delete-account">
      <label for="email">Email address</label>
      <input id="email" name="email" type="email" autocomplete="email" required
        value="${escapeHtml(email)}"
        aria-describedby="error" aria-invalid="${errorMessage !== ''}">
      <p id="error" class="error" role="alert">${errorMessage}</p>
      <button>Send code</button>
    </form>
    ${CONSEQUENCES}`,
});

export const buildCodePage = ({email, errorMessage = ''}) => ({
  title: 'Enter your code',
  content: `
    <h1>Enter your code</h1>
    <p>We sent a code to <strong>${escapeHtml(email)}</strong>. Deleting takes
      effect at once and can't be undone.</p>
    <form method="post" action="/delete-account/confirm">
      <input type="hidden" name="email" value="${escapeHtml(email)}">
      <label for="code">6-digit code</label>
      <input id="code" name="code" inputmode="numeric" required
        autocomplete="one-time-code"
        aria-describedby="error" aria-invalid="${errorMessage !== ''}">
      <p id="error" class="error" role="alert">${errorMessage}</p>
      <button class="destructive">Delete my account</button>
    </form>
    <p><a href="/delete-account">Get a new code</a></p>
    ${CONSEQUENCES}`,
});

export const buildDeletedPage = () => ({
  title: 'Your account is deleted',
  content: `
    <h1>Your account is deleted</h1>
    <p>To erase the records on your phone too, open Pawtally's Settings.</p>
    <p>If you have a subscription, it still renews. ${CANCELLATION_ADVICE}</p>`,
});

export const buildNoAccountPage = ({email}) => ({
  title: 'No account found',
  content: `
    <h1>No account found</h1>
    <p><strong>${escapeHtml(email)}</strong> has no Pawtally account, so there
      is nothing to delete.</p>
    <p><a href="/delete-account">Try another address</a></p>`,
});
