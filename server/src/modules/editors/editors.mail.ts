import type { Mail } from '../../mail/mailer';
import { renderMail } from '../../mail/renderMail';
import { INVITATION_LIFETIME_DAYS, RESET_LIFETIME_HOURS } from './editorLinks';

export function renderInvitationMail(url: string, inviterEmail: string, cityName: string): Mail {
  return renderMail({
    subject: `You’re invited to edit Rambla ${cityName}`,
    heading: 'Join the editors',
    introduction: `${inviterEmail} has invited you to look after ${cityName}’s venues, offers, trails and hunts in Rambla.`,
    action: { label: 'Accept the invitation', url },
    note: `The link works once, for ${INVITATION_LIFETIME_DAYS} days. If you weren’t expecting it, you can ignore this e-mail.`,
  });
}

export function renderPasswordResetMail(url: string): Mail {
  return renderMail({
    subject: 'Reset your Rambla back office password',
    heading: 'Forgotten your password?',
    introduction: 'Choose a new one, and you’ll be back in the back office straight away.',
    action: { label: 'Choose a new password', url },
    note: `The link works once, for ${RESET_LIFETIME_HOURS} hour. If you didn’t ask for it, ignore this e-mail and your password stays as it is.`,
  });
}
