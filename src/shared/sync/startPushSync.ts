import type { AppThunk } from '../redux/AppThunk';
import { synchronize } from './synchronize';

/** Pulls after every push message, until the returned function is called. */
export function startPushSync(): AppThunk<() => void> {
  return (dispatch, _getState, { dependencies: { pushGateway }, apiClient }) => {
    let isStopped = false;

    function registerCurrentToken(): void {
      const token = apiClient.getAccessToken();
      if (token !== undefined && !isStopped) {
        pushGateway.register(token);
      }
    }

    // The pull refreshes an expired token, which the gateway then needs too.
    const removeHandler = pushGateway.onMessage(() => void dispatch(synchronize()).then(registerCurrentToken));
    registerCurrentToken();
    return () => {
      isStopped = true;
      removeHandler();
      pushGateway.unregister();
    };
  };
}
