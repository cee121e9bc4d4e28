import type { Mail } from '../../mail/mailer';
import { renderMail } from '../../mail/renderMail';

export const CODE_LIFETIME_MINUTES = 10;

/** Renders the e-mail that delivers a one-time code. */
export type RenderCodeMail = (details: { publicUrl: string; email: string; code: string }) => Mail;

export const renderSignInMail: RenderCodeMail = ({ publicUrl, email, code }) =>
  renderMail({
    subject: `${code} is your Rambla sign-in code`,
    heading: 'Sign in to Rambla',
    introduction: 'Tap the button on your phone, and your favourites and plans will be waiting.',
    action: {
      label: 'Sign in',
      url: `${publicUrl}/auth/link?${new URLSearchParams({ email, code })}`,
    },
    code: { label: 'Or type this code in the app', value: code },
    note: `The link and the code work once, for ${CODE_LIFETIME_MINUTES} minutes. Never share them. If you didn’t ask to sign in, you can ignore this e-mail.`,
  });

export const renderDeletionMail: RenderCodeMail = ({ publicUrl, email, code }) =>
  renderMail({
    subject: `${code} is your code to delete your Rambla account`,
    heading: 'Delete your account?',
    introduction: 'You asked to delete your Rambla account. Nothing is deleted until you confirm.',
    action: {
      label: 'Review and confirm',
      url: `${publicUrl}/delete-account/confirm?${new URLSearchParams({ email, code })}`,
    },
    code: { label: 'Or type this code on the page', value: code },
    note: `The link and the code work once, for ${CODE_LIFETIME_MINUTES} minutes. Never share them. If you didn’t ask for this, ignore this e-mail and your account stays as it is.`,
  });
