import type { Operator } from '../../config/settings';
import { createHtml, type Html } from '../../html/createHtml';

export function renderContactCard({ name, postalAddress, email }: Operator): Html {
  return createHtml`<section class="card">
    <h2>Contact us</h2>
    ${name && createHtml`<p><b>${name}</b> runs Rambla and is responsible for your data.</p>`}
    ${postalAddress && createHtml`<p>${postalAddress}</p>`}
    <p>Ask us anything at <a href="mailto:${email}">${email}</a>.</p>
  </section>`;
}
