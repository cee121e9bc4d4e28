import { addHours } from 'date-fns/addHours';
import { createToken, hashToken } from '../../security/tokens';

export const INVITATION_LIFETIME_DAYS = 7;
export const RESET_LIFETIME_HOURS = 1;

export interface PasswordLink {
  url: string;
  tokenHash: string;
  expiresAt: Date;
}

/** The token is in the fragment, which browsers send to no server and so to no access log. */
function createPasswordLink(publicUrl: string, lifetimeHours: number): PasswordLink {
  const token = createToken();
  return {
    url: `${publicUrl}/admin/set-password#${token}`,
    tokenHash: hashToken(token),
    expiresAt: addHours(new Date(), lifetimeHours),
  };
}

export function createInvitationLink(publicUrl: string): PasswordLink {
  return createPasswordLink(publicUrl, INVITATION_LIFETIME_DAYS * 24);
}

export function createResetLink(publicUrl: string): PasswordLink {
  return createPasswordLink(publicUrl, RESET_LIFETIME_HOURS);
}
