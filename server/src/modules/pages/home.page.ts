import type { Operator } from '../../config/settings';
import { createHtml } from '../../html/createHtml';
import { renderContactCard } from './contactCard';
import { renderIcon, type Page } from './pageLayout';

export function createHomePage(cityName: string, operator: Operator): Page {
  return {
    title: cityName,
    body: createHtml`<section class="card">
        ${renderIcon('phone')}
        <h1>Your city, <span>street by street.</span></h1>
        <p>
          Rambla is the phone guide to ${cityName}. See what’s open, find offers nearby, follow
          trails and play treasure hunts.
        </p>
      </section>
      ${renderContactCard(operator)}`,
  };
}
