import { useFreshUser } from '../api/account';
import { BackUpPhotos } from './BackUpPhotos';
import { KeepDrivesOffline } from './KeepDrivesOffline';
import { KeepMapsOffline } from './KeepMapsOffline';
import { KeepMealsOffline } from './KeepMealsOffline';
import { ReceiveAlerts } from './ReceiveAlerts';

/** What goes on for as long as someone is signed in, whichever screen is open. */
export function SignedInWork() {
  useFreshUser();
  return (
    <>
      <ReceiveAlerts />
      <KeepMapsOffline />
      <KeepMealsOffline />
      <KeepDrivesOffline />
      <BackUpPhotos />
    </>
  );
}
