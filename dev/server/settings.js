import { readSettings } from '@kinbite/server/settings.js';

/** The server's settings on a developer's computer, for development and tests. */
export const localSettings = ({ PORT, ...others }) => ({
  PORT: String(PORT),
  PUBLIC_URL: `http://localhost:${PORT}`,
  MAIL_FROM: 'Kinbite <hello@kinbite.example>',
  CONTACT_EMAIL: 'hello@kinbite.example',
  SESSION_SECRET: 'known to all, so good for development only',
  LOG_LEVEL: 'warn',
  ...others,
});

export const readLocalSettings = (given) => readSettings(localSettings(given));
