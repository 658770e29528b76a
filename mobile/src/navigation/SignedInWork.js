import { useFreshUser } from '../api/account';
import { BackUpPhotos } from '../components/photos/BackUpPhotos';
import { KeepOwnVisits } from '../offline/KeepOwnVisits';
import { SaveTripsOffline } from '../offline/SaveTripsOffline';
import { ReceiveAlerts } from '../components/events/ReceiveAlerts';

/** What goes on for as long as someone is signed in, whichever screen is open. */
export function SignedInWork() {
  useFreshUser();
  return (
    <>
      <ReceiveAlerts />
      <SaveTripsOffline />
      <KeepOwnVisits />
      <BackUpPhotos />
    </>
  );
}
