import {StackActions, useNavigation} from '@react-navigation/native';
import {hasErrorCode} from '../api/ApiError';
import type {ParentDestination, Routes} from '../navigation/routes';

/** Returns an `onError` that reopens the parent gate when the parent token has expired. */
export function useParentGateRenewal(destination: ParentDestination) {
  const navigation = useNavigation();
  return (error: unknown) => {
    if (hasErrorCode(error, 'PARENT_GATE_REQUIRED')) {
      const params: Routes['ParentGate'] = {
        destination,
        reason: 'tokenExpired',
      };
      navigation.dispatch(StackActions.replace('ParentGate', params));
    }
  };
}
