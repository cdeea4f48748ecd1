import { formatPhone, limits, type PhotoKind } from '@pots/contract';
import { html } from 'hono/html';
import type { IdentityCase, Submission } from '../onboarding/review.ts';
import type { Form } from './forms.ts';
import { field, notice, time, type Html } from './html.ts';
import type { Page } from './page.ts';

const countryNames = new Intl.DisplayNames('en', { type: 'region' });
const longDate = new Intl.DateTimeFormat('en-GB', { dateStyle: 'long', timeZone: 'UTC' });

export function queuePage(queue: Submission[], justDecided: IdentityCase | undefined): Page {
  return {
    title: 'Identity checks',
    body: html`<h1>Identity checks</h1>
      ${notice('good', justDecided && decisionOf(justDecided))}
      ${queue.length > 0 ? queueTable(queue) : html`<p class="card empty">Nobody is waiting.</p>`}`,
  };
}

export function casePage(identityCase: IdentityCase, form: Form): Page {
  return {
    title: nameOf(identityCase),
    body: html`<h1>${nameOf(identityCase)} ${attemptBadge(identityCase)}</h1>
      ${notice('warning', decisionOf(identityCase))}
      <div class="side-by-side">
        ${photo(identityCase, 'document', 'Identity document')}
        ${photo(identityCase, 'selfie', 'Selfie')} ${detailsCard(identityCase)}
      </div>
      ${!identityCase.decision && decisionForms(identityCase, form)}`,
  };
}

function queueTable(queue: Submission[]): Html {
  const rows = queue.map(
    (submission) =>
      html`<tr>
        <td>
          <a href="/admin/identity/${submission.id}">${nameOf(submission)}</a>
          ${attemptBadge(submission)}
        </td>
        <td>${submission.details.city}</td>
        <td>${time(submission.submittedAt)}</td>
      </tr>`,
  );

  return html`<table class="card">
    <thead>
      <tr>
        <th>Name</th>
        <th>Town</th>
        <th>Waiting since, oldest first</th>
      </tr>
    </thead>
    <tbody>
      ${rows}
    </tbody>
  </table>`;
}

function photo({ id }: Submission, kind: PhotoKind, title: string): Html {
  const address = `/admin/identity/${id}/photos/${kind}`;

  return html`<section class="card stack">
    <h2>${title}</h2>
    <a href="${address}"><img src="${address}" alt="${title}" /></a>
  </section>`;
}

function detailsCard({ details, email, submittedAt, termsVersion }: IdentityCase): Html {
  const facts = {
    'First name': details.firstName,
    'Last name': details.lastName,
    Born: longDate.format(new Date(details.birthDate)),
    Address: `${details.street}, ${details.postcode} ${details.city}, ${countryNames.of(details.country)}`,
    Phone: formatPhone(details.phone),
    'E-mail': email,
    'Lives in': countryNames.of(details.residencyCountry),
    'Pays tax in': countryNames.of(details.taxCountry),
    Submitted: time(submittedAt),
    Terms: termsVersion,
  };

  return html`<section class="card stack">
    <h2>Details</h2>
    <dl>
      ${Object.entries(facts).map(
        ([name, value]) =>
          html`<dt>${name}</dt>
            <dd>${value}</dd>`,
      )}
    </dl>
  </section>`;
}

function decisionForms({ attempt }: Submission, form: Form): Html {
  const isLastAttempt = attempt >= limits.identitySubmissions;

  return html`<div class="side-by-side">
    <form class="card stack" method="post">
      <h2>Do the photos and details match?</h2>
      <p class="muted grow">Approving opens the account and e-mails the customer.</p>
      ${form.csrf}
      <button name="decision" value="approved">Approve</button>
    </form>
    <form class="card stack" method="post">
      <h2>Is something wrong?</h2>
      <p class="muted">
        The customer reads your reason.
        ${isLastAttempt ? 'This rejection is final.' : 'They can try once more.'}
      </p>
      ${form.csrf} ${field({ ...form.of('rejectionReason'), label: 'Reason' })}
      <button class="danger" name="decision" value="rejected">Reject</button>
    </form>
  </div>`;
}

function attemptBadge({ attempt }: Submission): Html | undefined {
  return attempt > 1 ? html`<span class="badge warning">Second try</span>` : undefined;
}

function nameOf({ details }: Submission): string {
  return `${details.firstName} ${details.lastName}`;
}

function decisionOf(identityCase: IdentityCase): string | undefined {
  const { decision, operatorName } = identityCase;

  return decision ? `${operatorName} ${decision} ${nameOf(identityCase)}.` : undefined;
}
