import { formatInteger } from '@tiemloc/domain';
import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, RowGroup } from '../../../design-system';

const PAGE_SIZE = 20;

interface PagedRowGroupProps<Value> {
  values: readonly Value[];
  renderRow: (value: Value) => ReactElement;
}

/** Shows the first rows of a long list, and more on request. */
export function PagedRowGroup<Value>({ values, renderRow }: PagedRowGroupProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  return (
    <>
      <RowGroup>
        {values.slice(0, visibleCount).map((value, index) => (
          <Fragment key={index}>{renderRow(value)}</Fragment>
        ))}
      </RowGroup>
      {values.length > visibleCount && (
        <Button
          label={t('spreadsheets.showMore', { total: formatInteger(values.length - visibleCount) })}
          variant="tonal"
          size="medium"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
