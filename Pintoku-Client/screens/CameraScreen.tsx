import {useMutation} from '@tanstack/react-query';
import {useRef, useState} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import Button from '../components/Button';
import Icon from '../components/Icon';
import IconBadge from '../components/IconBadge';
import {layout} from '../components/layout';
import Notice from '../components/Notice';
import RubyText from '../components/RubyText';
import Screen from '../components/Screen';
import {StateView} from '../components/StateView';
import Touchable from '../components/Touchable';
import ViewfinderHint from '../components/ViewfinderHint';
import {radii, spacing} from '../config/theme';
import {useCameraAccess} from '../hooks/useCameraAccess';
import {useText} from '../hooks/useText';
import {createStyles, useTheme} from '../hooks/useTheme';
import type {RouteProps} from '../navigation/routes';
import type {CameraHandle} from '../services/camera/CameraService';
import {
  createBandSelection,
  FULL_SELECTION,
  type Size,
} from '../utils/cropGeometry';
import {useServices} from './Contexts/ServicesContext';

/** Of the preview's height. Crop starts a little outside the guide, since a hand moves at the shutter. */
const GUIDE_HEIGHT_RATIO = 0.56;
const SELECTION_HEIGHT_RATIO = 0.64;
const GUIDE_CORNERS = [
  {top: 0, left: 0},
  {top: 0, right: 0, transform: [{rotate: '90deg'}]},
  {bottom: 0, right: 0, transform: [{rotate: '180deg'}]},
  {bottom: 0, left: 0, transform: [{rotate: '270deg'}]},
];

const CameraScreen = ({navigation}: RouteProps<'Camera'>) => {
  const styles = useStyles();
  const t = useText('camera');
  const tErrors = useText('errors');
  const {colors} = useTheme();
  const {camera, files, imageEditor, photoLibrary} = useServices();
  const {access, requestAccess, reportFailure} = useCameraAccess();
  const cameraRef = useRef<CameraHandle>(null);
  const [isPreviewReady, setIsPreviewReady] = useState(false);
  const [previewSize, setPreviewSize] = useState<Size>();

  const photoImport = useMutation({
    async mutationFn(source: 'camera' | 'library') {
      const uri = await (source === 'camera'
        ? cameraRef.current?.takePhoto()
        : photoLibrary.pickPhoto());
      if (!uri) {
        return;
      }
      const photo = await imageEditor
        .normalizePhoto(uri)
        .finally(() => files.removeTemporaryFile(uri));
      if (navigation.isFocused()) {
        navigation.replace('Crop', {
          photo,
          initialSelection:
            source === 'camera' && previewSize
              ? createBandSelection(photo, previewSize, SELECTION_HEIGHT_RATIO)
              : FULL_SELECTION,
        });
      } else {
        await files.removeTemporaryFile(photo.uri);
      }
    },
  });
  const importFailure = photoImport.isError && (
    <Notice tone="error" message={tErrors('INVALID_IMAGE')} />
  );

  if (access === 'denied' || access === 'unavailable') {
    return (
      <Screen title={t('title')}>
        <StateView
          mood="thinking"
          title={t(`${access}.title`)}
          message={t(`${access}.message`)}>
          {importFailure}
          <Button
            icon="image-multiple"
            label={t('pickPhoto')}
            isLoading={photoImport.isPending}
            onPress={() => photoImport.mutate('library')}
          />
          <Button
            variant="outline"
            icon={access === 'denied' ? 'cog' : 'refresh'}
            label={t(`${access}.action`)}
            onPress={
              access === 'denied' ? () => camera.openSettings() : requestAccess
            }
          />
        </StateView>
      </Screen>
    );
  }

  const controls = (
    <>
      {importFailure || <ViewfinderHint>{t('hint')}</ViewfinderHint>}
      <View style={layout.row}>
        <Touchable
          label={t('pickPhoto')}
          disabled={photoImport.isPending}
          onPress={() => photoImport.mutate('library')}
          style={styles.libraryButton}>
          <IconBadge
            icon="image-multiple"
            size={48}
            background="viewfinderButton"
            color="onStrong"
          />
          <RubyText size="caption" color="onStrong" isBold>
            {t('library')}
          </RubyText>
        </Touchable>
        <Touchable
          label={t('shutter')}
          disabled={!isPreviewReady || photoImport.isPending}
          onPress={() => photoImport.mutate('camera')}
          style={styles.shutter}>
          {photoImport.isPending ? (
            <ActivityIndicator aria-hidden color={colors.onStrong} />
          ) : (
            <Icon name="camera" size={36} color="onStrong" />
          )}
        </Touchable>
        <View style={layout.fill} />
      </View>
    </>
  );

  return (
    <Screen
      tone="viewfinder"
      title={t('title')}
      bodyLayout="edgeToEdge"
      footer={controls}>
      {access === 'granted' && (
        <camera.Preview
          ref={cameraRef}
          onReady={() => setIsPreviewReady(true)}
          onError={reportFailure}
        />
      )}
      <View
        onLayout={({nativeEvent}) => setPreviewSize(nativeEvent.layout)}
        style={[StyleSheet.absoluteFill, styles.overlay]}>
        <View style={styles.guide}>
          {GUIDE_CORNERS.map((position, index) => (
            <View key={index} style={[styles.guideCorner, position]} />
          ))}
        </View>
      </View>
    </Screen>
  );
};

export default CameraScreen;

const useStyles = createStyles(colors => ({
  overlay: {justifyContent: 'center', pointerEvents: 'none'},
  guide: {height: `${GUIDE_HEIGHT_RATIO * 100}%`, marginHorizontal: spacing.xl},
  guideCorner: {
    position: 'absolute',
    width: 40,
    height: 40,
    borderTopWidth: 5,
    borderLeftWidth: 5,
    borderTopLeftRadius: radii.card,
    borderColor: colors.primary,
  },
  libraryButton: {flex: 1, alignItems: 'center', gap: 2},
  shutter: {
    width: 84,
    height: 84,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 5,
    borderColor: colors.onStrong,
    backgroundColor: colors.primaryStrong,
  },
}));
