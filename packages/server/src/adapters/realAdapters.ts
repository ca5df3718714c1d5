import type { Adapters } from '../dependencies';
import type { Settings } from '../settings';
import { createOidcProvider } from './identityProvider';
import { createSmtpMailer } from './mailer';
import { createHttpWeather } from './weather';

export function realAdapters(settings: Settings): Adapters {
  return {
    identityProviders: settings.OIDC_PROVIDERS.map(createOidcProvider),
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    paymentGateway: null,
    weather: settings.WEATHER_URL ? createHttpWeather(settings.WEATHER_URL) : null,
  };
}
