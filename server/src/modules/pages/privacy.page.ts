import type { Operator } from '../../config/settings';
import { createHtml } from '../../html/createHtml';
import { RATE_LIMIT_WINDOW_MINUTES } from '../../security/rateLimits';
import { CHANGE_ID_RETENTION_DAYS } from '../account/account.service';
import { LINK_LIFETIME_MINUTES } from '../auth/auth.mail';
import { SESSION_IDLE_DAYS } from '../auth/auth.service';
import { renderContactCard } from './contactCard';
import type { Page } from './pageLayout';

export function createPrivacyPage(operator: Operator): Page {
  return {
    title: 'Privacy',
    isWide: true,
    body: createHtml`<h1>Your privacy. <span>What we keep, and what we don’t.</span></h1>
      <p>Rambla has no adverts and no analytics, and we never sell your data.</p>
      <section class="card">
        <h2>Your location stays on your phone</h2>
        <p>
          If you allow it, the app uses your position to show distances and directions, and to check
          you in on trails and hunts. It does so only while it’s open, and
          <b>never sends your position to us</b>.
        </p>
        <p>
          The map is drawn by your phone’s own map software, from Apple or Google, which has its own
          privacy terms. So do the sites that host venues’ photos, and any website or maps app that
          you open from Rambla.
        </p>
      </section>
      <section class="card">
        <h2>As a guest</h2>
        <p>
          Your favourites, itineraries and progress are stored on your phone and never sent to us.
          The app asks our server for the latest venues, offers, trails and hunts.
        </p>
      </section>
      <section class="card">
        <h2>With an account</h2>
        <p>
          To sign you in and keep your phones in step, we store the following until you delete your
          account:
        </p>
        <ul>
          <li>
            <b>Your e-mail address</b>, and your name if you give one. We only e-mail you codes that
            you ask for, through our e-mail provider.
          </li>
          <li><b>Your password</b>, if you set one, in a form that nobody can read back.</li>
          <li><b>Your favourites and itineraries.</b></li>
          <li>
            <b>Your progress:</b> which stops and clues you’ve done, and when you started and
            finished.
          </li>
        </ul>
      </section>
      <section class="card">
        <h2>What we keep for a while</h2>
        <p>Each of these is erased within an hour of expiring.</p>
        <ul>
          <li>
            <b>A sign-in code and link</b>, and the address they went to: ${LINK_LIFETIME_MINUTES}
            minutes.
          </li>
          <li>
            <b>A count of sign-in attempts</b>, under a scrambled form of your e-mail and network
            addresses, to stop abuse: ${RATE_LIMIT_WINDOW_MINUTES} minutes.
          </li>
          <li><b>Each phone’s sign-in:</b> ${SESSION_IDLE_DAYS} days after its last use.</li>
          <li>
            <b>A random number for each change you sync</b>, so that none is applied twice:
            ${CHANGE_ID_RETENTION_DAYS} days.
          </li>
        </ul>
      </section>
      <section class="card">
        <h2>You’re in charge</h2>
        <ul>
          <li><b>Take a copy</b> with Export my data, on the Me tab.</li>
          <li>
            <b>Erase everything</b> with Delete my data, or
            <a href="/delete-account">delete your account on the web</a>. It takes effect at once.
            Only the count of sign-in attempts stays until it expires. Copies in our backups go when
            those backups are replaced.
          </li>
        </ul>
      </section>
      ${renderContactCard(operator)}`,
  };
}
