import { profileInputSchema, profileSchema, pushRegistrationSchema } from '@evenhand/api';
import { createRouter, jsonBody, jsonReply } from '../../http/router';
import type { Services } from '../../services';
import { deleteAccount } from './delete-account';
import { exportAccount } from './export-account';
import { getProfile, saveProfile } from './profile';
import { registerForPush } from './register-for-push';

export const accountRoutes = (services: Services) =>
  createRouter()
    .openapi(
      {
        method: 'get',
        path: '/profile',
        responses: { 200: jsonReply(profileSchema, 'The profile') },
      },
      async (c) => c.json(await getProfile(services, c.var.tokenHash)),
    )
    .openapi(
      {
        method: 'put',
        path: '/profile',
        request: { body: jsonBody(profileInputSchema) },
        responses: { 200: jsonReply(profileSchema, 'The saved profile') },
      },
      async (c) => {
        await saveProfile(services, c.var.userId, c.req.valid('json'));
        return c.json(await getProfile(services, c.var.tokenHash));
      },
    )
    .openapi(
      {
        method: 'put',
        path: '/profile/push-token',
        request: { body: jsonBody(pushRegistrationSchema) },
        responses: { 204: { description: 'Saved for this session' } },
      },
      async (c) => {
        await registerForPush(services, c.var.tokenHash, c.req.valid('json'));
        return c.body(null, 204);
      },
    )
    .openapi(
      {
        method: 'get',
        path: '/account/export',
        responses: { 200: { description: 'A ZIP of every record, upload and PDF' } },
      },
      async (c) =>
        c.body(await exportAccount(services, c.var), 200, {
          'Content-Type': 'application/zip',
          'Content-Disposition': 'attachment; filename="evenhand-export.zip"',
        }),
    )
    .openapi(
      {
        method: 'delete',
        path: '/account',
        responses: { 204: { description: 'The account is deleted' } },
      },
      async (c) => {
        await deleteAccount(services, c.var.userId);
        return c.body(null, 204);
      },
    );
