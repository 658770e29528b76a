import { notifyManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';

// Query results arrive on a timer, outside the `act` that React wants around each update.
notifyManager.setNotifyFunction((notify) => act(notify));
