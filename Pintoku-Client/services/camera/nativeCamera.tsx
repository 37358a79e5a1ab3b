import {useImperativeHandle, useSyncExternalStore} from 'react';
import {AppState, Platform, StyleSheet} from 'react-native';
import {
  check,
  openSettings,
  PERMISSIONS,
  request,
  RESULTS,
} from 'react-native-permissions';
import {
  Camera,
  getDefaultCameraDevice,
  usePhotoOutput,
} from 'react-native-vision-camera';
import type {CameraPreviewProps, CameraService} from './CameraService';

const CAMERA_PERMISSION =
  Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA;

function subscribeToAppState(listener: () => void) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

const Preview = ({ref, onReady, onError}: CameraPreviewProps) => {
  const photoOutput = usePhotoOutput({containerFormat: 'jpeg'});
  const isInForeground = useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState !== 'background',
  );

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const {filePath} = await photoOutput.capturePhotoToFile({}, {});
      return `file://${filePath}`;
    },
  }));

  return (
    <Camera
      device="back"
      outputs={[photoOutput]}
      isActive={isInForeground}
      // The accelerometer cannot tell the orientation of a phone held flat over a desk.
      orientationSource="interface"
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      onStarted={onReady}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
};

export const nativeCamera: CameraService = {
  Preview,

  async requestAccess() {
    const status = await request(CAMERA_PERMISSION);
    if (status === RESULTS.DENIED || status === RESULTS.BLOCKED) {
      return 'denied';
    }
    return status === RESULTS.GRANTED && (await getDefaultCameraDevice('back'))
      ? 'granted'
      : 'unavailable';
  },

  hasAccess: async () => (await check(CAMERA_PERMISSION)) === RESULTS.GRANTED,

  openSettings: () => openSettings('application'),
};
