export const press = (page, name, role = 'button') =>
  page.getByRole(role, {name, exact: true}).click();

export const fillField = (page, label, text) =>
  page.getByRole('textbox', {name: label, exact: true}).fill(text);

/** Opens the Sign in screen from a "Sign in" button and completes it. */
export const signIn = async (preview, page, email) => {
  const codeField = page.getByRole('textbox', {name: 'Code', exact: true});
  await press(page, 'Sign in');
  await fillField(page, 'Email', email);
  await press(page, 'Send code');
  await codeField.waitFor();
  await codeField.fill(await preview.readCode(email));
  await press(page, 'Sign in');
  await codeField.waitFor({state: 'detached'});
};

/** Starts on a tab of a paying phone, ends on Family, and returns the invite code. */
export const createHousehold = async (preview, page, email) => {
  await press(page, 'Settings', 'tab');
  await press(page, 'Family');
  await signIn(preview, page, email);
  await press(page, 'Create household');
  return page.getByText(/^\w{4}-\w{4}$/).textContent();
};

/** Starts on a fresh install, and ends on Home. */
export const joinHousehold = async (preview, page, email, inviteCode) => {
  await press(page, 'Continue');
  await press(page, 'Join a household');
  await signIn(preview, page, email);
  await fillField(page, 'Invite code', inviteCode);
  await press(page, 'Join');
  await page.getByText('Up to date').waitFor();
  await press(page, 'Back');
};
