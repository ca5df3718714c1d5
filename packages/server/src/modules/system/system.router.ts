import { ApiError, type systemEndpoints } from '@hanekumi/shared';
import type { Router } from '../../http/router';

export const systemRouter: Router<typeof systemEndpoints> = {
  getHealth: ({ db }) =>
    db.execute('select 1').then(
      () => ({ status: 'ok' }),
      () => Promise.reject(new ApiError('unavailable')),
    ),
  getConfig: ({ settings: { MAP_TILE_URL: url, MAP_TILE_ATTRIBUTION: attribution } }) => ({
    mapTiles: url ? { url, attribution } : null,
  }),
  reportCrash: ({ logger }, { body }) => {
    logger.warn('App crashed', { crash: body });
  },
};
