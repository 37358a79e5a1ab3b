import {createNavigationContainerRef} from '@react-navigation/native';
import type {Routes} from './routes';

export const navigationRef = createNavigationContainerRef<Routes>();

export function isExplanationOnScreen(explanationId: string): boolean {
  const params = navigationRef.getCurrentRoute()?.params;
  return (
    !!params &&
    'explanationId' in params &&
    params.explanationId === explanationId
  );
}
