import { formatPhone } from '@tiemloc/domain';
import { useMemo } from 'react';
import { selectCustomerAccounts, type CustomerAccount } from '../../../shared/redux/customers/customerSelectors';
import { useAppSelector } from '../../../shared/redux/hooks';
import { createSearchIndex } from '../../../shared/search/createSearchIndex';

function getSearchText({ name, phone }: CustomerAccount): string {
  const phoneText = formatPhone(phone ?? '');
  return `${name} ${phoneText} ${phoneText.replace(/ /g, '')}`;
}

/** Matches names without accents, and phone numbers. An empty query matches every customer. */
export function useCustomerSearch(query: string): readonly CustomerAccount[] {
  const accounts = useAppSelector(selectCustomerAccounts);
  const index = useMemo(() => createSearchIndex(accounts, getSearchText), [accounts]);
  return index.search(query);
}
