import {registerRootComponent} from 'expo';
import {createElement} from 'react';
import App from './App';
import {storeBilling} from './services/billing/storeBilling';
import {createNativeServices} from './services/createNativeServices';
import {createNotifeePush} from './services/push/notifeePush';

const services = createNativeServices({
  apiBaseUrl: process.env.EXPO_PUBLIC_API_BASE_URL,
  billing: storeBilling,
  push: createNotifeePush(),
});

registerRootComponent(() => createElement(App, {services}));
