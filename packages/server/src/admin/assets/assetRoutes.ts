import express from 'express';
import { hashToken } from '../../utils/secrets';
import { componentStyles } from './componentStyles';
import { layoutStyles } from './layoutStyles';
import { mark } from './mark';
import { script } from './script';
import { themeStyles } from './themeStyles';

export function assetRoutes(sectionStyles: string[]): express.Router {
  const assets = {
    'console.css': [themeStyles, layoutStyles, componentStyles, ...sectionStyles].join(''),
    'console.js': script,
    'mark.svg': mark,
  };
  const router = express.Router();
  for (const [name, content] of Object.entries(assets)) {
    const headers = { 'Cache-Control': 'no-cache', ETag: `"${hashToken(content)}"` };
    router.get(`/admin/assets/${name}`, (_request, response) => {
      response.type(name).set(headers).send(content);
    });
  }
  return router;
}
