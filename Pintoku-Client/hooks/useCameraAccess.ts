import {useCallback, useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {useServices} from '../screens/Contexts/ServicesContext';
import type {CameraAccess} from '../services/camera/CameraService';

/** Asks once on mount, and notices a permission granted in the system settings. `access` is undefined until answered. */
export function useCameraAccess() {
  const {camera} = useServices();
  const [access, setAccess] = useState<CameraAccess>();
  const reportFailure = useCallback(() => setAccess('unavailable'), []);
  const requestAccess = useCallback(
    () => camera.requestAccess().then(setAccess, reportFailure),
    [camera, reportFailure],
  );

  useEffect(() => {
    requestAccess();
    const subscription = AppState.addEventListener('change', async state => {
      if (state === 'active' && (await camera.hasAccess())) {
        requestAccess();
      }
    });
    return () => subscription.remove();
  }, [camera, requestAccess]);

  return {access, requestAccess, reportFailure};
}
