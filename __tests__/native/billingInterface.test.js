import {PRODUCT_IDS} from '@pawtally/records';
import {buildStatus} from '../services/billing/appStoreMock';
import {buildPurchase, buildResult} from '../services/billing/playMock';
import {listMatches, readText} from './projectFiles';

const JS_DIRECTORY = 'src/services/billing';
const KOTLIN_DIRECTORY = 'android/app/src/main/java/com/pawtally';
const KOTLIN_MODULE = `${KOTLIN_DIRECTORY}/billing/BillingModule.kt`;
const KOTLIN_SERIALIZATION = `${KOTLIN_DIRECTORY}/billing/BillingSerialization.kt`;
const SWIFT_MODULE = 'ios/Pawtally/BillingModule.swift';
const SWIFT_SERIALIZATION = 'ios/Pawtally/BillingSerialization.swift';
const OBJC_EXPORTS = 'ios/Pawtally/BillingExports.m';

const listNativeCalls = file =>
  listMatches(`${JS_DIRECTORY}/${file}`, /nativeBilling\s*\.(\w+)\(/g);

test.each([
  [`${JS_DIRECTORY}/billing.js`, /NativeModules\.(\w+)/g],
  [KOTLIN_MODULE, /NAME = "(\w+)"/g],
  [SWIFT_MODULE, /@objc\((\w+)\)\nfinal class/g],
  [OBJC_EXPORTS, /RCT_EXTERN_MODULE\((\w+),/g],
])('%s names the module Billing', (file, pattern) => {
  expect(listMatches(file, pattern)).toEqual(['Billing']);
});

test.each([
  [`${JS_DIRECTORY}/purchaseEvents.js`, /_EVENT = '(\w+)'/g],
  [KOTLIN_MODULE, /_EVENT = "(\w+)"/g],
  [SWIFT_MODULE, /Event = "(\w+)"/g],
])('%s names the event billingPurchasesUpdated', (file, pattern) => {
  expect(listMatches(file, pattern)).toEqual(['billingPurchasesUpdated']);
});

test('MainApplication registers the Kotlin module', () => {
  expect(readText(`${KOTLIN_DIRECTORY}/MainApplication.kt`)).toContain(
    'add(BillingPackage())',
  );
});

test('Kotlin exports exactly the methods that JavaScript calls', () => {
  expect(listMatches(KOTLIN_MODULE, /@ReactMethod\s+fun (\w+)/g)).toEqual(
    [
      ...listNativeCalls('playClient.js'),
      'addListener',
      'removeListeners',
    ].sort(),
  );
});

test('Kotlin maps exactly the replacement modes that JavaScript sends', () => {
  expect(
    listMatches(KOTLIN_SERIALIZATION, /"(\w+)" to ReplacementMode\.\1/g),
  ).toEqual(
    listMatches(
      `${JS_DIRECTORY}/playBilling.js`,
      /(?:monthly|yearly): '(\w+)'/g,
    ),
  );
});

test('Kotlin serializes every field of the mocked purchase result', () => {
  expect(listMatches(KOTLIN_SERIALIZATION, /"(\w+)" to /g)).toEqual(
    expect.arrayContaining(
      [buildResult(), buildPurchase()].flatMap(Object.keys),
    ),
  );
});

test('Objective-C exports exactly the methods that JavaScript calls', () => {
  expect(listMatches(OBJC_EXPORTS, /RCT_EXTERN_METHOD\((\w+)/g)).toEqual(
    listNativeCalls('appStoreBilling.js'),
  );
});

test('Swift implements exactly the selectors that Objective-C exports', () => {
  const exportedSelectors = listMatches(
    OBJC_EXPORTS,
    /RCT_EXTERN_METHOD\((.+?)\)$/gms,
  ).map(signature => signature.match(/\w+:/g).join(''));

  expect(listMatches(SWIFT_MODULE, /@objc\(([\w:]+:)\)/g)).toEqual(
    exportedSelectors,
  );
});

test('Swift serializes every field of the mocked subscription status', () => {
  const status = buildStatus();

  expect(listMatches(SWIFT_SERIALIZATION, /"(\w+)":/g)).toEqual(
    expect.arrayContaining(
      [status, status.transaction, status.renewalInfo].flatMap(Object.keys),
    ),
  );
});

test('the StoreKit configuration has both plans in one group', () => {
  const {subscriptionGroups} = JSON.parse(
    readText('ios/Pawtally/Pawtally.storekit'),
  );

  expect(subscriptionGroups).toMatchObject([
    {
      subscriptions: [
        {productID: PRODUCT_IDS.yearly, recurringSubscriptionPeriod: 'P1Y'},
        {productID: PRODUCT_IDS.monthly, recurringSubscriptionPeriod: 'P1M'},
      ],
    },
  ]);
});
