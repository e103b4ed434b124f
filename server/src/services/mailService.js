const nodemailer = require('nodemailer');
const {config} = require('../config/config');
const {logger} = require('../config/logger');
const {ApiError} = require('../utils/ApiError');

/** Shorter than the app's request timeout, so that a silent SMTP server gives MAIL_FAILED. */
const SMTP_TIMEOUT_MS = 8000;

const transport = nodemailer.createTransport({
  url: config.smtpUrl,
  dnsTimeout: SMTP_TIMEOUT_MS,
  connectionTimeout: SMTP_TIMEOUT_MS,
  greetingTimeout: SMTP_TIMEOUT_MS,
  socketTimeout: SMTP_TIMEOUT_MS,
});

async function sendSignInMail({email, code, lifetimeMinutes}) {
  try {
    await transport.sendMail({
      from: config.mailFrom,
      to: {address: email},
      subject: 'Your Cueline sign-in code',
      text: [
        `Your Cueline sign-in code is ${code}`,
        `It works once, within ${lifetimeMinutes} minutes.`,
        "If you didn't ask for it, you can ignore this e-mail.",
      ].join('\n\n'),
    });
  } catch (error) {
    // The message is left out because SMTP replies quote the recipient.
    logger.error({errorCode: error.code, responseCode: error.responseCode}, 'SMTP delivery failed');
    throw new ApiError('MAIL_FAILED', 'The SMTP server did not accept the sign-in mail');
  }
}

module.exports = {sendSignInMail};
