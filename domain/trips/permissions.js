const ROLES_BY_ACTION = {
  read: ['owner', 'editor', 'viewer'],
  edit: ['owner', 'editor'],
  manage: ['owner'],
};

/** `edit` covers stops, days, notes and photos; `manage` covers people, title, dates, publishing and deletion. */
export const can = (role, action) => ROLES_BY_ACTION[action].includes(role);
