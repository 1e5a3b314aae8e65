import nodemailer from 'nodemailer';

// Below the app's 15 s request timeout, so that the app can name the cause.
const SMTP_TIMEOUT_MS = 10_000;

export const createMailer = ({smtpUrl, mailFrom}) =>
  nodemailer.createTransport(
    {
      url: smtpUrl,
      dnsTimeout: SMTP_TIMEOUT_MS,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    },
    {from: mailFrom},
  );
