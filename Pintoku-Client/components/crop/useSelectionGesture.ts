import {Gesture} from 'react-native-gesture-handler';
import {useSharedValue, type SharedValue} from 'react-native-reanimated';
import {
  dragCorner,
  dragOnPhoto,
  FULL_SELECTION,
  type Corner,
  type Selection,
  type Size,
} from '../../utils/cropGeometry';

const MIN_SELECTION_PX = 28;

/** The drag of one corner or, without `corner`, a drag on the photo itself. */
export function useSelectionGesture(
  selection: SharedValue<Selection>,
  {width, height}: Size,
  corner?: Corner,
) {
  const dragStart = useSharedValue({
    selection: FULL_SELECTION,
    x: 0,
    y: 0,
    absoluteX: 0,
    absoluteY: 0,
  });
  const minSize = {
    width: MIN_SELECTION_PX / width,
    height: MIN_SELECTION_PX / height,
  };
  return Gesture.Pan()
    .minDistance(0)
    .maxPointers(1)
    .onBegin(({x, y, absoluteX, absoluteY}) => {
      dragStart.set({selection: selection.get(), x, y, absoluteX, absoluteY});
    })
    .onUpdate(({absoluteX, absoluteY}) => {
      const start = dragStart.get();
      // The event's translation leaves out the distance moved before activation.
      const offset = {
        x: (absoluteX - start.absoluteX) / width,
        y: (absoluteY - start.absoluteY) / height,
      };
      const origin = {x: start.x / width, y: start.y / height};
      selection.set(
        corner
          ? dragCorner(start.selection, corner, offset, minSize)
          : dragOnPhoto(start.selection, origin, offset, minSize),
      );
    });
}
