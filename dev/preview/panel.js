import {DAY_MS, HOUR_MS} from '../../src/utils/time.js';
import {createElement} from './createElement.js';
import {serverUrl} from './settings.js';

const BILLING_OUTCOMES = ['success', 'cancel', 'pending', 'error'];
const SHOWN_MAIL_COUNT = 2;

const formatTime = at =>
  new Date(at).toLocaleString([], {dateStyle: 'medium', timeStyle: 'short'});

const createText = text => createElement('p', {}, text);

const createButton = (label, onClick) =>
  createElement('button', {onclick: () => onClick()}, label);

const createSection = (title, ...children) =>
  createElement('section', {}, createElement('h3', {}, title), ...children);

const createCheckbox = (label, checked, onChange) =>
  createElement(
    'label',
    {},
    createElement('input', {
      type: 'checkbox',
      checked,
      onchange: event => onChange(event.target.checked),
    }),
    ` ${label}`,
  );

const createSampleSection = phone =>
  createSection(
    'Sample data',
    createButton('One cat', () => phone.loadSampleHousehold({catCount: 1})),
    createButton('Six cats, paid', () => {
      phone.setEntitlement({tier: 'paid'});
      phone.loadSampleHousehold({catCount: 6});
    }),
  );

const createBillingSection = phone => {
  const {billing, clock} = phone.services;
  return createSection(
    'Subscription',
    createButton('Free', () => phone.setEntitlement({tier: 'free'})),
    createButton('Paid', () => phone.setEntitlement({tier: 'paid'})),
    createButton('Renews in 47 h', () =>
      phone.setEntitlement({
        tier: 'paid',
        renewsAt: clock.getNow() + 47 * HOUR_MS,
      }),
    ),
    createElement(
      'label',
      {},
      'Billing outcome ',
      createElement(
        'select',
        {onchange: event => billing.setOutcome(event.target.value)},
        ...BILLING_OUTCOMES.map(outcome => new Option(outcome)),
      ),
    ),
  );
};

const createClockSection = (phone, timeOutput) =>
  createSection(
    'Clock',
    timeOutput,
    createButton('+1 hour', () => phone.advanceClock(HOUR_MS)),
    createButton('+1 day', () => phone.advanceClock(DAY_MS)),
    createButton('Reset', phone.resetClock),
  );

const createDeviceSection = async (phone, vibrationOutput) => {
  const {networkStatus, notifications} = phone.services;
  return createSection(
    'Device',
    createCheckbox('Offline', !networkStatus.isConnected(), phone.setOffline),
    createCheckbox(
      'Deny notifications',
      (await notifications.getPermission()) === 'denied',
      isDenied => phone.setPermission(isDenied ? 'denied' : 'granted'),
    ),
    vibrationOutput,
  );
};

const renderNotifications = ({clock, notifications}) =>
  [...notifications.scheduled.values()].flatMap(notification => {
    const {id, at, title, body, actionTitle} = notification;
    const status = at > clock.getNow() ? 'Due' : 'Shown';
    const emitEvent = type => notifications.emit({type, catId: id});
    return [
      createText(`${status} ${formatTime(at)}\n${title}\n${body}`),
      createButton('Open', () => emitEvent('open')),
      actionTitle ? createButton(actionTitle, () => emitEvent('logPee')) : '',
    ];
  });

const renderMail = async () => {
  try {
    const response = await fetch(`${serverUrl}/dev/mail`);
    const messages = await response.json();
    return messages
      .slice(0, SHOWN_MAIL_COUNT)
      .map(({to, subject, text}) =>
        createText(`To ${to}\n${subject}\n${text}`),
      );
  } catch {
    return [createText('The server does not answer. See the terminal.')];
  }
};

// Replacing unchanged content would drop a text selection or a click.
const updateOutput = (output, children) => {
  const content = children.length > 0 ? children : [createText('None.')];
  if (createElement('div', {}, ...content).innerHTML !== output.innerHTML) {
    output.replaceChildren(...content);
  }
};

export const createPanel = async phone => {
  const {clock, vibration} = phone.services;
  const timeOutput = createElement('div');
  const vibrationOutput = createElement('div');
  const mailOutput = createElement('div');
  const notificationOutput = createElement('div');

  return {
    sections: [
      createSampleSection(phone),
      createBillingSection(phone),
      createClockSection(phone, timeOutput),
      await createDeviceSection(phone, vibrationOutput),
      createSection('Mail', mailOutput),
      createSection('Notifications', notificationOutput),
    ],
    refresh: async () => {
      updateOutput(timeOutput, [createText(formatTime(clock.getNow()))]);
      updateOutput(vibrationOutput, [
        createText(`Vibrations: ${vibration.vibrationCount}`),
      ]);
      updateOutput(notificationOutput, renderNotifications(phone.services));
      updateOutput(mailOutput, await renderMail());
    },
  };
};
