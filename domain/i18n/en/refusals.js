// The server's refusals. It answers with this English and names the key, so that the app can use its own language.
export default {
  // For a refusal that names no sentence of its own.
  codes: {
    invalid_input: 'That was not accepted. Check what you entered.',
    not_found: 'We could not find that. It may have been deleted or hidden.',
    forbidden: 'You are not allowed to do this.',
    limit_reached: 'That would go past a limit. Remove something first.',
    too_large: 'That is too large to send.',
    too_fast: 'Too many tries. Wait a while and try again.',
    no_session: 'Please sign in again.',
    stale_write: 'Someone else changed this after you did.',
    overloaded: 'The server is very busy. Try again shortly.',
    unavailable: 'The server cannot reach its storage right now. Try again shortly.',
    server_error: 'Something went wrong on our side. Try again.',
  },
  ownerNotMember: 'Choose another member who has joined this trip.',
  ownerSuspended: 'That member cannot sign in at present. Choose another.',
  waitAMinute: 'Too many tries. Wait a minute and try again.',
  waitMinutes: 'Too many tries. Wait {{minutes}} minutes and try again.',
};
