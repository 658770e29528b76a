import { useFreshUser } from '../api/account';
import { BackUpPhotos } from '../components/photos/BackUpPhotos';
import { KeepDrivesOffline } from '../offline/KeepDrivesOffline';
import { KeepMapsOffline } from '../offline/KeepMapsOffline';
import { KeepMealsOffline } from '../offline/KeepMealsOffline';
import { ReceiveAlerts } from '../components/events/ReceiveAlerts';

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
