import * as billing from '../controllers/billing.controller.js';

export default [
  {
    method: 'get',
    path: '/billing',
    summary: 'The `plan` in force, and how Plus is sold here: `mode` is `local` (no money is charged) or `off`.',
    handler: billing.offer,
  },
  {
    method: 'post',
    path: '/billing/purchase',
    summary: 'Turn Plus on for a year, without charge. Gives the user; 403 when billing is off.',
    handler: billing.purchase,
  },
  {
    method: 'post',
    path: '/billing/restore',
    summary: 'Gives the user, with any Plus that the account holds.',
    handler: billing.restore,
  },
];
