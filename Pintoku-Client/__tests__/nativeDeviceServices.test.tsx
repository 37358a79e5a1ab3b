import {ENDPOINTS} from '@pintoku/common';
import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import {act, render, screen} from '@testing-library/react-native';
import {createRef} from 'react';
import {AppState, Platform} from 'react-native';
import {launchImageLibrary} from 'react-native-image-picker';
import {setGenericPassword} from 'react-native-keychain';
import {check, request} from 'react-native-permissions';
import {getDefaultCameraDevice} from 'react-native-vision-camera';
import {storeBilling} from '../services/billing/storeBilling';
import {nativeCamera} from '../services/camera/nativeCamera';
import {createNetInfoConnectivity} from '../services/connectivity/netInfoConnectivity';
import {nativePhotoLibrary} from '../services/photoLibrary/nativePhotoLibrary';
import {keychainTokenStore} from '../services/tokenStore/keychainTokenStore';
import NativeStoreBilling from '../specs/NativeStoreBilling';

const mockKeychain = new Map();

jest.mock('react-native-image-picker', () => ({launchImageLibrary: jest.fn()}));
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly'},
  STORAGE_TYPE: {},
  getGenericPassword: async ({service}) => mockKeychain.get(service) ?? false,
  resetGenericPassword: async ({service}) => mockKeychain.delete(service),
  setGenericPassword: jest.fn(async (_, password, {service, accessible}) =>
    mockKeychain.set(service, {password, accessible}),
  ),
}));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('react-native-vision-camera', () => ({
  Camera: 'Camera',
  getDefaultCameraDevice: jest.fn(),
  usePhotoOutput: () => ({
    capturePhotoToFile: async () => ({filePath: '/cache/photo.jpg'}),
  }),
}));
jest.mock('../specs/NativeStoreBilling', () => ({
  getProducts: jest.fn(),
  purchaseProduct: jest.fn(),
  restorePurchases: jest.fn(),
}));

describe('nativeCamera', () => {
  it.each([
    ['granted', {}, 'granted'],
    ['granted', undefined, 'unavailable'],
    ['denied', {}, 'denied'],
    ['blocked', {}, 'denied'],
    ['unavailable', {}, 'unavailable'],
  ])(
    'maps permission %s with device %j to %s',
    async (status, device, expected) => {
      request.mockResolvedValue(status);
      check.mockResolvedValue(status);
      getDefaultCameraDevice.mockResolvedValue(device);
      expect(await nativeCamera.requestAccess()).toBe(expected);
      expect(await nativeCamera.hasAccess()).toBe(status === 'granted');
    },
  );

  it('returns a photo as a file URI', async () => {
    const ref = createRef();
    render(<nativeCamera.Preview ref={ref} />);
    expect(await ref.current.takePhoto()).toBe('file:///cache/photo.jpg');
  });

  it('releases the camera in the background', () => {
    render(<nativeCamera.Preview />);
    const activeStates = ['background', 'active'].map(state => {
      AppState.currentState = state;
      act(() => AppState.addEventListener.mock.lastCall[1](state));
      return screen.UNSAFE_getByType('Camera').props.isActive;
    });
    expect(activeStates).toEqual([false, true]);
  });
});

describe('nativePhotoLibrary', () => {
  it.each([
    [{assets: [{uri: 'file:///cache/a.jpg'}]}, 'file:///cache/a.jpg'],
    [{didCancel: true}, null],
  ])('maps %j to %s', async (response, expected) => {
    launchImageLibrary.mockResolvedValue(response);
    expect(await nativePhotoLibrary.pickPhoto()).toBe(expected);
  });

  it('rejects when the picker resolves with an errorCode', async () => {
    launchImageLibrary.mockResolvedValue({errorCode: 'others'});
    await expect(nativePhotoLibrary.pickPhoto()).rejects.toThrow('others');
  });
});

describe('keychainTokenStore', () => {
  it('keeps a token on this device until it is cleared', async () => {
    await keychainTokenStore.setToken('secret');
    expect(await keychainTokenStore.getToken()).toBe('secret');
    expect([...mockKeychain.values()]).toMatchObject([
      {accessible: 'thisDeviceOnly'},
    ]);
    await keychainTokenStore.clearToken();
    expect(await keychainTokenStore.getToken()).toBeNull();
  });

  it('discards the token of an earlier installation', async () => {
    await keychainTokenStore.setToken('secret');
    await AsyncStorage.clear();
    expect(await keychainTokenStore.getToken()).toBeNull();
    expect(mockKeychain.size).toBe(0);
  });

  it('rejects when the keychain stores nothing', async () => {
    setGenericPassword.mockResolvedValueOnce(false);
    await expect(keychainTokenStore.setToken('secret')).rejects.toThrow(
      'setGenericPassword',
    );
  });
});

describe('netInfoConnectivity', () => {
  it.each([
    [false, null, [[false]]],
    [true, false, [[false]]],
    [true, true, [[true]]],
    [true, null, []],
  ])(
    'reports isConnected %s and isInternetReachable %s as %j',
    (isConnected, isInternetReachable, expected) => {
      const listener = jest.fn();
      createNetInfoConnectivity('https://pintoku.invalid').subscribe(listener);
      NetInfo.addEventListener.mock.lastCall[0]({
        isConnected,
        isInternetReachable,
      });
      expect(listener.mock.calls).toEqual(expected);
    },
  );
});

describe('storeBilling', () => {
  it('lists the plans that the store sells, in plan order', async () => {
    NativeStoreBilling.getProducts.mockResolvedValue([
      {productId: 'premium_monthly', displayPrice: '¥2,000'},
      {productId: 'standard_monthly', displayPrice: '¥1,000'},
    ]);
    expect(await storeBilling.getPlans()).toEqual([
      {planId: 'standard_monthly', displayPrice: '¥1,000'},
      {planId: 'premium_monthly', displayPrice: '¥2,000'},
    ]);
  });

  it('rejects when the store sells no plan', async () => {
    NativeStoreBilling.getProducts.mockResolvedValue([]);
    await expect(storeBilling.getPlans()).rejects.toThrow('standard_monthly');
  });

  it.each([
    ['ios', 'appStore', '2000000123456789'],
    ['android', 'googlePlay', 'abcdefgh.AO-J1Oz_example'],
  ])(
    'returns purchases on %s as the server expects them',
    async (platform, store, receipt) => {
      jest.replaceProperty(Platform, 'OS', platform);
      NativeStoreBilling.purchaseProduct.mockResolvedValue({
        status: 'purchased',
        receipt,
      });
      NativeStoreBilling.restorePurchases.mockResolvedValue([receipt]);
      const purchase = ENDPOINTS.submitPurchase.request.parse({store, receipt});

      expect(
        await storeBilling.purchase('standard_yearly', 'account-1'),
      ).toEqual({status: 'purchased', purchase});
      expect(NativeStoreBilling.purchaseProduct).toHaveBeenLastCalledWith(
        'standard_yearly',
        'account-1',
      );
      expect(await storeBilling.restore()).toEqual([purchase]);
    },
  );

  it.each(['pending', 'cancelled'])(
    'returns no purchase when it is %s',
    async status => {
      NativeStoreBilling.purchaseProduct.mockResolvedValue({status});
      expect(
        await storeBilling.purchase('standard_yearly', 'account-1'),
      ).toEqual({status});
    },
  );
});
