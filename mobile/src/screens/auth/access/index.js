// These screens are fetched as one file. What separately fetched screens share is loaded when the web app starts.
export { ChangeEmailScreen } from './ChangeEmailScreen';
export { DevicesScreen } from './DevicesScreen';
export { DownloadDataScreen } from './DownloadDataScreen';
export { RecoverScreen } from './RecoverScreen';
export { RecoveryCodeScreen } from './RecoveryCodeScreen';
export { ResetPasswordScreen } from './ResetPasswordScreen';
