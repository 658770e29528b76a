export default {
  not_saved: 'The connection dropped, and nothing was saved. Try again.',
  outcome_unknown:
    'The connection dropped, so we cannot tell yet whether this was saved. Try again when you are back online: nothing is saved twice.',
  already_saved: 'Your earlier try was saved after all, without your latest changes.',
  earlierInvite: {
    editor: 'Your earlier try made an invite for an editor after all. It is in the list, where you can revoke it.',
    viewer: 'Your earlier try made an invite for a viewer after all. It is in the list, where you can revoke it.',
  },
};
