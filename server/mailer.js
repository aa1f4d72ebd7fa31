import nodemailer from 'nodemailer';

const TIMEOUT_MS = 8000;

export function createMailer({ SMTP_URL, MAIL_FROM }) {
  const transport = nodemailer.createTransport(
    { url: SMTP_URL, connectionTimeout: TIMEOUT_MS, greetingTimeout: TIMEOUT_MS, socketTimeout: TIMEOUT_MS },
    { from: MAIL_FROM },
  );
  return { send: (mail) => transport.sendMail(mail) };
}
