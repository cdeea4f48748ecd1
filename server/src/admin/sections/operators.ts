import { html } from 'hono/html';
import { inviteOperator } from '../../operators/invitations.ts';
import { allOperators, disableOperator } from '../../operators/operators.ts';
import { actionButton, badge, table, time } from '../parts.ts';
import { noFields, type Draw, type Section } from '../section.ts';

export const operatorsSection: Section = (routes) => {
  const button = { schema: noFields, page: listPage };

  routes.page('/operators', listPage);

  routes.form('/operators', button, async ({ desk }) => ({
    title: 'Invitation',
    body: html`<section class="card narrow stack">
      <h1>Pass this link on</h1>
      <p class="muted">It makes one operator, within 24 hours. You see it only now.</p>
      <input readonly aria-label="Invitation link" value="${await inviteOperator(desk)}" />
      <a class="button" href="/admin/operators">Done</a>
    </section>`,
  }));

  routes.form('/operators/:id/disable', button, async ({ desk, id }) => {
    await disableOperator(desk, id);
    return '/admin/operators';
  });
};

const listPage: Draw = async ({ desk, form: { csrf } }) => ({
  title: 'Operators',
  body: html`<div class="row">
      <h1 class="grow">Operators</h1>
      ${actionButton(csrf, '/admin/operators', 'Invite an operator')}
    </div>
    ${table(await allOperators(desk), '', {
      Name: ({ name, email }) => html`${name} <small>${email}</small>`,
      Joined: ({ createdAt }) => time(createdAt),
      Access({ id, disabledAt }) {
        if (disabledAt) return badge('neutral', 'Disabled');
        if (id === desk.operatorId) return badge('good', 'You');

        return actionButton(csrf, `/admin/operators/${id}/disable`, 'Disable', 'danger');
      },
    })}`,
});
