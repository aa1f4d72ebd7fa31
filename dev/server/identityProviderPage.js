import { TEST_LOGINS } from './testLogins.js';

const choice = ({ email, label }) => `<button name="login" value="${email}">${label} <small>${email}</small></button>`;

export const IDENTITY_PROVIDER_PAGE = `<!doctype html>
  <html lang="en">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>Test logins</title>
  <style>
    body { margin: 0; padding: 32px 16px; background: #eaf7f7; font: 16px/1.5 system-ui }
    form { display: grid; gap: 12px; max-width: 320px; margin: auto; padding: 24px; border-radius: 18px; background: #fff }
    h1, p { margin: 0; color: #185a9d }
    button { padding: 12px; border: 2px solid #185a9d; border-radius: 8px; background: none; color: #185a9d; font: bold 1em system-ui }
    button[name] { background: #185a9d; color: #fff }
    small { display: block; font-weight: normal }
  </style>
  <form method="post">
    <h1>Test logins</h1>
    <p>This provider runs in development only. Sign in as:</p>
    ${TEST_LOGINS.map(choice).join('')}
    <button>Cancel</button>
  </form>`;
