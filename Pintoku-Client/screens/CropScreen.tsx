import {useEffect, useState} from 'react';
import {View} from 'react-native';
import {useSharedValue} from 'react-native-reanimated';
import {hasErrorCode} from '../api/ApiError';
import Button from '../components/Button';
import CropView from '../components/crop/CropView';
import ErrorNotice from '../components/ErrorNotice';
import GenerationSteps from '../components/generation/GenerationSteps';
import {layout} from '../components/layout';
import Screen from '../components/Screen';
import ViewfinderHint from '../components/ViewfinderHint';
import {useIsOnline} from '../hooks/useIsOnline';
import {useSendCrop} from '../hooks/useSendCrop';
import {useText} from '../hooks/useText';
import type {RouteProps} from '../navigation/routes';
import {
  createCropRequest,
  getNextRotation,
  rotateSelection,
  type Rotation,
} from '../utils/cropGeometry';
import {useServices} from './Contexts/ServicesContext';

const CropScreen = ({navigation, route}: RouteProps<'Crop'>) => {
  const t = useText('crop');
  const tGenerating = useText('generating');
  const {files} = useServices();
  const isOnline = useIsOnline();
  const {photo, initialSelection} = route.params;
  const selection = useSharedValue(initialSelection);
  const [rotation, setRotation] = useState<Rotation>(0);
  const {sendCrop, isPending, isUploading, error} = useSendCrop(photo);

  useEffect(
    () => () => {
      files.removeTemporaryFile(photo.uri);
    },
    [files, photo.uri],
  );

  if (isUploading) {
    return (
      <Screen title={tGenerating('title')}>
        <GenerationSteps currentStep="uploading" />
      </Screen>
    );
  }

  const rotatePhoto = () => {
    selection.set(rotateSelection(selection.get()));
    setRotation(getNextRotation(rotation));
  };

  const controls = (
    <>
      {error && !hasErrorCode(error, 'QUOTA_EXCEEDED') ? (
        <ErrorNotice error={error} />
      ) : (
        <ViewfinderHint>{t('hint')}</ViewfinderHint>
      )}
      <View style={layout.row}>
        <Button
          variant="viewfinder"
          icon="camera-retake"
          label={t('retake')}
          isDisabled={isPending}
          onPress={() => navigation.replace('Camera')}
          style={layout.fill}
        />
        <Button
          variant="viewfinder"
          icon="rotate-right"
          label={t('rotate')}
          isDisabled={isPending}
          onPress={rotatePhoto}
          style={layout.fill}
        />
      </View>
      <Button
        icon="send"
        label={t('send')}
        isDisabled={!isOnline}
        isLoading={isPending}
        onPress={() =>
          sendCrop(createCropRequest(photo, selection.get(), rotation))
        }
      />
    </>
  );

  return (
    <Screen
      tone="viewfinder"
      title={t('title')}
      bodyLayout="edgeToEdge"
      footer={controls}>
      <CropView photo={photo} rotation={rotation} selection={selection} />
    </Screen>
  );
};

export default CropScreen;
