// Ways back into an account, its devices and its export. They are kept out of account.js, which loads with the app.
import { useMutation, useQuery } from '@tanstack/react-query';
import { i18n } from '../i18n';
import { downloadFile } from '../services/download';
import { signOut, startSession } from '../store/account';
import { setUser, useSession } from '../store/session';
import { signIn, waitForServer } from './account';
import { api, RequestError, serverUrl } from './client';
import { isReplyLost } from './lostReplies';
import { queryClient } from './queryClient';

/** For a call that does no harm twice. */
const postAgainIfLost = (url, body) =>
  api.send('post', url, body).catch(async (error) => {
    if (!isReplyLost(error)) throw error;
    await waitForServer();
    return api.send('post', url, body);
  });

/** A lost reply may have ended the old code, and the user must not go on trusting it. */
export async function makeRecoveryCode(input) {
  const { user } = useSession.getState();
  const { code, createdAt } = await postAgainIfLost('/me/recovery-code', input).catch((error) => {
    if (!user.recoveryCodeAt || !(isReplyLost(error) || error.code === 'code_changed')) throw error;
    throw new RequestError(0, { code: 'outcome_unknown', message: i18n.t('account.recovery.unknown') });
  });
  await setUser({ ...user, recoveryCodeAt: createdAt });
  return code;
}

export const changeEmail = async (input) => setUser(await postAgainIfLost('/me/email', input));

/**
 * A code or link works once. If it was used and only the reply lost, now or on an earlier try, the new password is
 * already the account's, and signs in.
 */
async function setPassword(url, input, { email, usedUp }) {
  try {
    await startSession(await postAgainIfLost(url, input));
  } catch (error) {
    if (error.code !== usedUp && !isReplyLost(error)) throw error;
    await signIn({ email, password: input.password }).catch((signInError) => {
      if (!isReplyLost(error) && !isReplyLost(signInError)) throw error;
      throw new RequestError(0, { code: 'outcome_unknown', message: i18n.t('auth.recover.unknown') });
    });
  }
}

export const recoverAccount = (input) =>
  setPassword('/auth/recover', input, { email: input.email, usedUp: 'wrong_recovery_code' });

export async function resetPassword(email, input) {
  const { user } = useSession.getState();
  if (user && user.email !== email) await signOut();
  await setPassword('/auth/reset', input, { email, usedUp: 'link_ended' });
}

export const previewResetLink = (token) => api.send('post', '/auth/reset/preview', { token });

export const useOperatorContact = () =>
  useQuery({ queryKey: ['auth-help'], queryFn: () => api.get('/auth/help') }).data?.operatorContact;

export const useDevices = () => useQuery({ queryKey: ['devices'], queryFn: () => api.get('/me/devices'), gcTime: 0 });

export const useSignOutOthers = () =>
  useMutation({
    mutationFn: () => api.delete('/me/devices/others'),
    onSuccess: (devices) => queryClient.setQueryData(['devices'], devices),
  });

export async function downloadAccount() {
  const { path } = await postAgainIfLost('/me/export-link');
  const file = { url: serverUrl + path, name: 'gluten-free-trips.zip', mimeType: 'application/zip' };
  await downloadFile(file).catch(() => Promise.reject(new Error(i18n.t('account.export.failed'))));
}
