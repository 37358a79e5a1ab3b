import {TurboModuleRegistry, type TurboModule} from 'react-native';

export interface Spec extends TurboModule {
  /** Returns the APNs device token in hexadecimal. Stays pending while the device is offline. */
  requestToken(): Promise<string>;
}

/** Null on Android. */
export default TurboModuleRegistry.get<Spec>('PushTokenIOS');
