import type { Patient } from '@/domain/types';

import { type Content, isolateText, markup, type Markup } from './markup';

/**
 * A section is never split, so every page starts with a heading and has the patient ID. WebKit
 * offers no other way: it lacks page margin boxes, repeated table heads and `break-after: avoid`.
 */
export function renderSection(patient: Patient, title: Content, body: Content): Markup {
  return markup`<section>
<div class="heading"><h2>${title}</h2> <p class="patient-id">${isolateText(patient.id)}</p></div>
${body}
</section>`;
}

export function renderDetails(details: Content): Content {
  return details === null ? null : markup`<p class="details">${details}</p>`;
}
