import { useRequestCodeMutation } from '../../../shared/api/generated';
import { hasErrorCode } from '../../../shared/i18n/translateError';

/** Returns a function that resolves once a code is on its way to `phone`. */
export function useRequestCode(): (phone: string) => Promise<void> {
  const [requestCode] = useRequestCodeMutation();
  return async phone => {
    try {
      await requestCode({ codeRequest: { phone } }).unwrap();
    } catch (error) {
      // This error means that a code was sent moments ago, and that code is still valid.
      if (!hasErrorCode(error) || error.code !== 'code_resend_too_soon') {
        throw error;
      }
    }
  };
}
