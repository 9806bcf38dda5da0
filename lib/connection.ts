import NetInfo from '@react-native-community/netinfo';
import { createStore, type StoreApi } from 'zustand/vanilla';

export type Connection = StoreApi<{ online: boolean }>;

export function watchConnection(): Connection {
  const connection = createStore(() => ({ online: true }));
  // The link's own state is enough, and NetInfo's probe would call a third party.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => {
    const online = isConnected !== false;
    if (online !== connection.getState().online) connection.setState({ online });
  });
  return connection;
}
