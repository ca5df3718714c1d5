import { APP_LINK_PATH_PREFIXES } from '@hanekumi/shared';
import express from 'express';
import type { Settings } from '../settings';

function buildAppleAssociation(teamId: string, appId: string): object {
  const components = APP_LINK_PATH_PREFIXES.map((prefix) => ({ '/': `${prefix}*` }));
  return { applinks: { details: [{ appIDs: [`${teamId}.${appId}`], components }] } };
}

function buildAssetLinks(fingerprints: string[], appId: string): object[] {
  return [
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: appId,
        sha256_cert_fingerprints: fingerprints,
      },
    },
  ];
}

/** Serves the association file of each platform whose signing identity is in `settings`. */
export function createAppLinkRoutes(settings: Settings): express.Router {
  const { APP_ID, APPLE_TEAM_ID, ANDROID_CERT_FINGERPRINTS } = settings;
  const router = express.Router();
  if (APPLE_TEAM_ID) {
    router.get('/.well-known/apple-app-site-association', (_request, response) => {
      response.json(buildAppleAssociation(APPLE_TEAM_ID, APP_ID));
    });
  }
  if (ANDROID_CERT_FINGERPRINTS) {
    router.get('/.well-known/assetlinks.json', (_request, response) => {
      response.json(buildAssetLinks(ANDROID_CERT_FINGERPRINTS, APP_ID));
    });
  }
  return router;
}
