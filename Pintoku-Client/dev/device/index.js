import {registerRootComponent} from 'expo';
import {createElement} from 'react';
import {Alert} from 'react-native';
import App from '../../App';
import {createNativeServices} from '../../services/createNativeServices';
import {FakeBilling} from '../FakeBilling';
import {FakePush} from '../FakePush';
import {createNotificationPresenter} from './notificationPresenter';

const services = createNativeServices({
  apiBaseUrl: process.env.EXPO_PUBLIC_API_BASE_URL,
  billing: new FakeBilling(message => Alert.alert(message)),
  push: new FakePush(createNotificationPresenter()),
});

registerRootComponent(() => createElement(App, {services}));
