import express from 'express';
import request from 'supertest';
import { readSettings } from '../settings';
import { createAppLinkRoutes } from './appLinkFiles';

const APPLE_PATH = '/.well-known/apple-app-site-association';
const ANDROID_PATH = '/.well-known/assetlinks.json';

const requiredSettings = {
  DATABASE_URL: 'postgres://localhost/unused',
  PUBLIC_URL: 'https://club.example',
  SIGNING_SECRET: '0123456789abcdef'.repeat(2),
  SMTP_URL: 'smtp://localhost',
  MAIL_FROM: 'club@club.example',
  MEDIA_DIR: 'media',
};

const buildFingerprint = (byte) => Array(32).fill(byte).join(':');

function getFile(path, settings) {
  const router = createAppLinkRoutes(readSettings({ ...requiredSettings, ...settings }));
  return request(express().use(router)).get(path);
}

test("Apple's file assigns invite paths to APPLE_TEAM_ID.APP_ID", async () => {
  const response = await getFile(APPLE_PATH, {
    APPLE_TEAM_ID: 'ABCDE12345',
    APP_ID: 'jp.example.club',
  });
  expect(response.type).toBe('application/json');
  expect(response.body.applinks.details).toEqual([
    {
      appIDs: ['ABCDE12345.jp.example.club'],
      components: expect.arrayContaining([{ '/': '/invite/*' }]),
    },
  ]);
});

test("Android's file lists every fingerprint in upper case", async () => {
  const response = await getFile(ANDROID_PATH, {
    ANDROID_CERT_FINGERPRINTS: `${buildFingerprint('ab')}, ${buildFingerprint('CD')}`,
  });
  expect(response.body[0].target).toEqual({
    namespace: 'android_app',
    package_name: 'app.hanekumi.club',
    sha256_cert_fingerprints: [buildFingerprint('AB'), buildFingerprint('CD')],
  });
});

test.each([APPLE_PATH, ANDROID_PATH])('%s is 404 without its setting', async (path) => {
  expect((await getFile(path, {})).status).toBe(404);
});

test('a fingerprint that is not SHA-256 is rejected at startup', () => {
  expect(() => readSettings({ ...requiredSettings, ANDROID_CERT_FINGERPRINTS: 'AB:CD' })).toThrow(
    /ANDROID_CERT_FINGERPRINTS.*SHA-256/,
  );
});
