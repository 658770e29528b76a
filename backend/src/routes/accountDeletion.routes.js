import { accountDeletion } from '../../../domain/schemas/community.js';
import * as deletion from '../controllers/accountDeletion.controller.js';
import { passwordGuesses } from './me.routes.js';

export default [
  {
    method: 'get',
    path: '/me/deletion',
    summary:
      'What deleting the account would remove: `tripCount`, `publishedCount` and the `sharedTrips` others would lose.',
    handler: deletion.preview,
  },
  {
    method: 'delete',
    path: '/me',
    summary: 'Delete the account and everything that it owns. Gives the user as they were.',
    body: accountDeletion,
    limits: [passwordGuesses],
    transaction: false,
    handler: deletion.remove,
  },
];
