import {t} from '../../src/languages/i18n';

test.each(['<b>Tom & Jerry</b>', '$t(common.delete)', '$& $1', '{{name}}'])(
  'the name %s stays text in a message',
  name => {
    expect(t('home.logFor', {name})).toBe(`Log for ${name}`);
  },
);

test('a value that looks like a later placeholder stays text', () => {
  expect(t('home.tileDetail', {pee: '{{poop}}', poop: '3h'})).toBe(
    'Pee {{poop}} · Poop 3h',
  );
});
