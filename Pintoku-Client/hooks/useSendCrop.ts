import {useMutation} from '@tanstack/react-query';
import {useRef, useState} from 'react';
import {ApiError} from '../api/ApiError';
import {useAccount} from '../screens/Contexts/AccountContext';
import {useServices} from '../screens/Contexts/ServicesContext';
import {useSession} from '../screens/Contexts/SessionContext';
import type {CropRequest, Photo} from '../services/imageEditor/ImageEditor';
import {useGenerationCallbacks} from './useExplanation';

/** Crops, uploads and queues. Nothing is uploaded when the quota is used up. */
export function useSendCrop(photo: Photo) {
  const {files, imageEditor} = useServices();
  const {api} = useSession();
  const {activeProfile} = useAccount();
  const [isUploading, setIsUploading] = useState(false);
  // Resending one imageId is idempotent, so a retry after a timeout cannot use quota twice.
  const imageIdByCrop = useRef(new Map<string, string>()).current;

  async function assertQuotaAvailable() {
    const {entitlement, usage} = await api.request('getAccount');
    if (usage.used + usage.reserved >= entitlement.monthlyQuota) {
      throw new ApiError(
        'QUOTA_EXCEEDED',
        `monthlyQuota ${entitlement.monthlyQuota} is used up`,
      );
    }
  }

  async function uploadCrop(request: CropRequest) {
    const cropping = imageEditor.cropPhoto(photo, request);
    try {
      const [jpegUri] = await Promise.all([cropping, assertQuotaAvailable()]);
      setIsUploading(true);
      return await api.uploadImage(await files.createUploadPart(jpegUri));
    } finally {
      await files.removeTemporaryFile(await cropping);
    }
  }

  const {mutate, isPending, error} = useMutation({
    ...useGenerationCallbacks(),
    async mutationFn(request: CropRequest) {
      setIsUploading(false);
      const cropKey = JSON.stringify(request);
      const imageId = imageIdByCrop.get(cropKey) ?? (await uploadCrop(request));
      imageIdByCrop.set(cropKey, imageId);
      return api.request('createExplanation', {
        body: {imageId, profileId: activeProfile.id},
      });
    },
  });

  return {
    sendCrop: mutate,
    isPending,
    isUploading: isUploading && !error,
    error,
  };
}
