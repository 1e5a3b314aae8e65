import '@shopify/flash-list/jestSetup';

// React Native defines this global on a phone, and libraries read it at import.
global.navigator = {product: 'ReactNative'};
