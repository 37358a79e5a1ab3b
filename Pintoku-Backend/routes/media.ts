import {promisify} from 'node:util';
import {ENDPOINTS} from '@pintoku/common';
import {partial} from 'es-toolkit';
import type {Request, Response, Router} from 'express';
import multer, {MulterError} from 'multer';
import type {Context} from '../services/context';
import {getImage, saveUpload} from '../services/images';
import {MAX_BODY_BYTES, MAX_UPLOAD_BYTES} from '../services/limits';
import {
  getProblemSpeech,
  getRejectionSpeech,
  getReplySpeech,
  getSlideSpeech,
} from '../services/speech';
import {ApiError} from '../utils/ApiError';
import {authenticateRequest, EndpointRouter} from './EndpointRouter';

type MediaKeyResolver = (
  context: Context,
  accountId: string,
  id: string,
) => Promise<string>;

const MEDIA_ROUTES: Record<string, MediaKeyResolver> = {
  '/images/:id': async (...owner) => (await getImage(...owner)).storageKey,
  '/images/:id/thumbnail': async (...owner) =>
    (await getImage(...owner)).thumbnailKey,
  '/audio/slides/:id.mp3': getSlideSpeech,
  '/audio/chat/:id.mp3': getReplySpeech,
  '/audio/rejections/:id.mp3': getRejectionSpeech,
  '/audio/similar/:id/prompt.mp3': partial(getProblemSpeech, 'prompt'),
  '/audio/similar/:id/hint-:version.mp3': partial(getProblemSpeech, 'hint'),
  '/audio/similar/:id/solution.mp3': partial(getProblemSpeech, 'solution'),
};

const parseMultipartBody = promisify(
  multer({
    limits: {fileSize: MAX_UPLOAD_BYTES, fieldSize: MAX_BODY_BYTES, parts: 10},
  }).single('image'),
);

async function readUploadedImage(
  request: Request,
  response: Response,
): Promise<Buffer> {
  await parseMultipartBody(request, response).catch(error => {
    throw error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE'
      ? new ApiError(
          'PAYLOAD_TOO_LARGE',
          `image exceeds ${MAX_UPLOAD_BYTES} bytes`,
        )
      : new ApiError('VALIDATION_FAILED', `multipart body: ${error.message}`);
  });
  if (!request.file) {
    throw new ApiError(
      'VALIDATION_FAILED',
      'image: expected a file in a multipart body',
    );
  }
  return request.file.buffer;
}

export function createMediaRouter(context: Context): Router {
  const {router} = new EndpointRouter(context).addRoute(
    ENDPOINTS.uploadImage,
    async ({accountId, request, response}) => {
      await context.rateLimiter.consumePoints('uploads', accountId);
      const bytes = await readUploadedImage(request, response);
      return {imageId: await saveUpload(context, accountId, bytes)};
    },
  );
  for (const [path, resolveKey] of Object.entries(MEDIA_ROUTES)) {
    router.get<{id: string}>(path, async (request, response) => {
      const {accountId} = await authenticateRequest(context, request);
      const key = await resolveKey(context, accountId, request.params.id);
      response.sendFile(key, {root: context.media.rootDirectory});
    });
  }
  return router;
}
