import { useQuery } from '@tanstack/react-query';
import { refreshUser } from '../store/account';
import { BackUpPhotos } from './BackUpPhotos';
import { KeepDrivesOffline } from './KeepDrivesOffline';
import { KeepMapsOffline } from './KeepMapsOffline';
import { KeepMealsOffline } from './KeepMealsOffline';
import { ReceiveAlerts } from './ReceiveAlerts';

/** What goes on for as long as someone is signed in, whichever screen is open. */
export function SignedInWork() {
  useQuery({ queryKey: ['me'], queryFn: () => refreshUser().then(() => null) });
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
