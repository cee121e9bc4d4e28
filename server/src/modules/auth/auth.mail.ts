import type { MailLink } from '@rambla/core';
import type { Mail } from '../../mail/mailer';
import { renderMail } from '../../mail/renderMail';
import { RATE_LIMIT_WINDOW_MINUTES } from '../../security/rateLimits';

export const CODE_LIFETIME_MINUTES = 10;

/** While others have used up an address's code requests, its owner always has a valid link. */
export const LINK_LIFETIME_MINUTES = RATE_LIMIT_WINDOW_MINUTES;

const VALIDITY_NOTE = `Use the code within ${CODE_LIFETIME_MINUTES} minutes, or the link within ${LINK_LIFETIME_MINUTES}. They work once. Never share them.`;

/** Renders the e-mail that delivers a one-time code. */
type RenderCodeMail = (publicUrl: string, link: MailLink) => Mail;

export const renderSignInMail: RenderCodeMail = (publicUrl, link) =>
  renderMail({
    subject: `${link.code} is your Rambla sign-in code`,
    heading: 'Sign in to Rambla',
    introduction: 'Tap the button on your phone, and your favourites and plans will be waiting.',
    action: {
      label: 'Sign in',
      url: `${publicUrl}/auth/link?${new URLSearchParams(link)}`,
    },
    code: { label: 'Or type this code in the app', value: link.code },
    note: `${VALIDITY_NOTE} If you didn’t ask to sign in, you can ignore this e-mail.`,
  });

export const renderDeletionMail: RenderCodeMail = (publicUrl, link) =>
  renderMail({
    subject: `${link.code} is your code to delete your Rambla account`,
    heading: 'Delete your account?',
    introduction: 'You asked to delete your Rambla account. Nothing is deleted until you confirm.',
    action: {
      label: 'Review and confirm',
      url: `${publicUrl}/delete-account/confirm?${new URLSearchParams(link)}`,
    },
    code: { label: 'Or type this code on the page', value: link.code },
    note: `${VALIDITY_NOTE} If you didn’t ask for this, ignore this e-mail and your account stays as it is.`,
  });
