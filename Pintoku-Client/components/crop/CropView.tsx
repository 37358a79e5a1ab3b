import {Image} from 'expo-image';
import {useState} from 'react';
import {View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import {radii} from '../../config/theme';
import {useText} from '../../hooks/useText';
import {createStyles} from '../../hooks/useTheme';
import type {Photo} from '../../services/imageEditor/ImageEditor';
import {
  fitSize,
  rotateSize,
  type Corner,
  type Rotation,
  type Selection,
  type Size,
} from '../../utils/cropGeometry';
import {getPlainText} from '../text/plainText';
import {useSelectionGesture} from './useSelectionGesture';

const CORNERS: Corner[] = [
  ['left', 'top'],
  ['right', 'top'],
  ['right', 'bottom'],
  ['left', 'bottom'],
];
/** The touch target of a corner, in px. Half of it is kept free around the photo. */
const HANDLE_SIZE = 52;

interface CropViewProps {
  photo: Photo;
  rotation: Rotation;
  selection: SharedValue<Selection>;
}

interface CornerHandleProps {
  corner: Corner;
  selection: SharedValue<Selection>;
  displaySize: Size;
}

const CornerHandle = ({corner, selection, displaySize}: CornerHandleProps) => {
  const styles = useStyles();
  const position = useAnimatedStyle(() => ({
    left: selection.get()[corner[0]] * displaySize.width,
    top: selection.get()[corner[1]] * displaySize.height,
  }));
  return (
    <GestureDetector
      gesture={useSelectionGesture(selection, displaySize, corner)}>
      <Animated.View
        testID={`crop-${corner.join('-')}`}
        style={[styles.handle, position]}>
        <View style={styles.handleDot} />
      </Animated.View>
    </GestureDetector>
  );
};

const CropEditor = ({
  photo,
  rotation,
  selection,
  displaySize,
}: CropViewProps & {displaySize: Size}) => {
  const styles = useStyles();
  const t = useText('crop');
  // The mask's four borders dim the photo, and its content box is the rectangle.
  const maskBorders = useAnimatedStyle(() => {
    const {left, top, right, bottom} = selection.get();
    return {
      borderLeftWidth: left * displaySize.width,
      borderTopWidth: top * displaySize.height,
      borderRightWidth: Math.max(1 - right, 0) * displaySize.width,
      borderBottomWidth: Math.max(1 - bottom, 0) * displaySize.height,
    };
  });
  return (
    <View style={styles.editor}>
      <View style={[styles.photoFrame, displaySize]}>
        <Image
          source={{uri: photo.uri}}
          accessible
          accessibilityLabel={getPlainText(t('photo'))}
          contentFit="fill"
          cachePolicy="none"
          style={[
            rotateSize(displaySize, rotation),
            {transform: [{rotate: `${rotation}deg`}]},
          ]}
        />
        <GestureDetector gesture={useSelectionGesture(selection, displaySize)}>
          <Animated.View testID="crop-photo" style={[styles.mask, maskBorders]}>
            <View testID="crop-rectangle" style={styles.rectangle} />
          </Animated.View>
        </GestureDetector>
      </View>
      {CORNERS.map(corner => (
        <CornerHandle
          key={corner.join()}
          corner={corner}
          selection={selection}
          displaySize={displaySize}
        />
      ))}
    </View>
  );
};

/** The photo, as large as fits, under a rectangle that is dragged by its body and its corners. */
const CropView = (props: CropViewProps) => {
  const styles = useStyles();
  const [bounds, setBounds] = useState<Size>();
  return (
    <View
      style={styles.container}
      onLayout={({nativeEvent: {layout}}) =>
        setBounds({
          width: layout.width - HANDLE_SIZE,
          height: layout.height - HANDLE_SIZE,
        })
      }>
      {bounds && bounds.height > 0 && (
        <CropEditor
          {...props}
          displaySize={fitSize(rotateSize(props.photo, props.rotation), bounds)}
        />
      )}
    </View>
  );
};

export default CropView;

const useStyles = createStyles(colors => ({
  container: {flex: 1, alignItems: 'center', justifyContent: 'center'},
  editor: {position: 'absolute', padding: HANDLE_SIZE / 2},
  photoFrame: {alignItems: 'center', justifyContent: 'center'},
  mask: {position: 'absolute', inset: 0, borderColor: colors.scrim},
  rectangle: {
    flex: 1,
    outlineStyle: 'solid',
    outlineWidth: 3,
    outlineColor: colors.onStrong,
  },
  handle: {
    position: 'absolute',
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    cursor: 'pointer',
  },
  handleDot: {
    width: 26,
    height: 26,
    borderRadius: radii.round,
    borderWidth: 3,
    borderColor: colors.onStrong,
    backgroundColor: colors.primary,
  },
}));
