import { useEffect, type ReactElement } from 'react';
import { useAppDispatch, useAppSelector } from '../../../shared/redux/hooks';
import { selectLatestSignatureRequest } from '../../../shared/redux/invoices/invoiceSelectors';
import { synchronize } from '../../../shared/sync/synchronize';
import { SignatureForm } from './SignatureForm';
import { SignatureStatusView } from './SignatureStatusView';

/** The shop's latest request, or the form while it has none. */
export function SignatureScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const request = useAppSelector(selectLatestSignatureRequest);

  useEffect(() => void dispatch(synchronize()), [dispatch]);

  return request ? <SignatureStatusView request={request} /> : <SignatureForm isFirstRegistration />;
}

/** A renewal, or a new request after a rejection. */
export function SignatureFormScreen(): ReactElement {
  return <SignatureForm isFirstRegistration={false} />;
}
