import type { Adapters } from '../dependencies';
import type { Settings } from '../settings';
import { createFfmpegCutter } from '../video/ffmpegCutter';
import { createOidcProvider } from './identityProvider';
import { createSmtpMailer } from './mailer';
import { createMediaStore } from './mediaStore';
import { createHttpWeather } from './weather';

export function realAdapters(settings: Settings): Adapters {
  return {
    identityProviders: settings.OIDC_PROVIDERS.map(createOidcProvider),
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    mediaStore: createMediaStore(settings.MEDIA_DIR),
    paymentGateway: null,
    videoCutter: createFfmpegCutter(settings.FFMPEG_PATH),
    weather: settings.WEATHER_URL ? createHttpWeather(settings.WEATHER_URL) : null,
  };
}
