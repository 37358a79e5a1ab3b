import path from 'node:path';
import {pipeline} from 'node:stream/promises';
import {ENDPOINTS, ERROR_STATUSES} from '@pintoku/common';
import express, {Router} from 'express';
import {z} from 'zod';
import {
  renderAccountDeletedPage,
  renderAccountDeletionForm,
} from '../pages/accountDeletionPage';
import {renderExpiredLinkPage} from '../pages/layout';
import {renderWorksheetPage} from '../pages/worksheetPage';
import {authenticateCredentials} from '../services/accounts/passwords';
import type {Context} from '../services/context';
import {deleteAccount} from '../services/deletion';
import {createExportArchive} from '../services/family/dataExport';
import {MAX_BODY_BYTES} from '../services/limits';
import {DAY_MS} from '../utils/time';
import {parseInput} from './EndpointRouter';
import {reportError} from './errors';

const ASSET_DIRECTORIES = {
  '/assets': path.join(__dirname, '../pages/assets'),
  '/assets/katex': path.dirname(require.resolve('katex')),
  '/assets/fonts': path.dirname(
    require.resolve('@expo-google-fonts/zen-maru-gothic'),
  ),
};

const deletionFormSchema = ENDPOINTS.signIn.request.extend({
  confirmation: z.literal('yes'),
});

/** What a parent opens in a browser, without the app's bearer token. */
export function createPageRouter(context: Context): Router {
  const router = Router();
  for (const [mountPath, directory] of Object.entries(ASSET_DIRECTORIES)) {
    router.use(
      mountPath,
      express.static(directory, {
        maxAge: DAY_MS,
        setHeaders: response => response.removeHeader('Cache-Control'),
      }),
    );
  }

  router.get('/worksheets/:token', (request, response) => {
    const page = context.worksheetPages.get(request.params.token);
    response
      .status(page ? 200 : 404)
      .send(page ? renderWorksheetPage(page) : renderExpiredLinkPage());
  });

  router.get('/exports/:token', async (request, response) => {
    const archive = await createExportArchive(context, request.params.token);
    if (!archive) {
      response.status(404).send(renderExpiredLinkPage());
      return;
    }
    await pipeline(archive, response.attachment('pintoku-data.zip')).catch(
      err => context.logger.warn({err}, 'export was not completed'),
    );
  });

  router
    .route('/account-deletion')
    .get((_request, response) => {
      response.send(renderAccountDeletionForm());
    })
    .post(
      express.urlencoded({limit: MAX_BODY_BYTES}),
      async (request, response) => {
        try {
          const form = parseInput(deletionFormSchema, request.body);
          const {id} = await authenticateCredentials(
            context,
            form,
            String(request.ip),
          );
          await deleteAccount(context, id);
          response.send(renderAccountDeletedPage());
        } catch (error) {
          const {code} = reportError(context, error);
          const email = z.string().catch('').parse(request.body?.email);
          response
            .status(ERROR_STATUSES[code])
            .send(renderAccountDeletionForm({code, email}));
        }
      },
    );
  return router;
}
