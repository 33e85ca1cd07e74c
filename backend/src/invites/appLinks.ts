import { JOIN_PATH } from '@fairpenny/core/api/invites';
import { AppError } from '@fairpenny/core/errors';
import { SIGNED_OUT } from '../http/authentication';
import type { Routes } from '../services';

const ANDROID_PACKAGE = 'app.fairpenny';

/** The files by which a phone learns that it may open this server's invite links in the app. */
export const appLinkRoutes: Routes = (app, { settings: { appleAppIds, androidCertFingerprints } }) => {
  app.get(
    '/.well-known/apple-app-site-association',
    { config: SIGNED_OUT, schema: { summary: 'Name the iOS apps that open invite links' } },
    async () => {
      if (appleAppIds.length === 0) throw new AppError('not_found');
      return { applinks: { details: [{ appIDs: appleAppIds, components: [{ '/': `${JOIN_PATH}*` }] }] } };
    },
  );

  app.get(
    '/.well-known/assetlinks.json',
    { config: SIGNED_OUT, schema: { summary: 'Name the Android app that opens invite links' } },
    async () => {
      if (androidCertFingerprints.length === 0) throw new AppError('not_found');
      const target = {
        namespace: 'android_app',
        package_name: ANDROID_PACKAGE,
        sha256_cert_fingerprints: androidCertFingerprints,
      };
      return [{ relation: ['delegate_permission/common.handle_all_urls'], target }];
    },
  );
};
