import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { Card, useToast } from '../../../design-system';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import type { RootScreenProps } from '../../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../../shared/redux/hooks';
import { countStock, saveItem } from '../../../shared/redux/items/itemOperations';
import { selectItem, selectItemCategories } from '../../../shared/redux/items/itemSelectors';
import { readQuantity } from '../../elements/form/fieldSchemas';
import { FormPriceField } from '../../elements/form/FormPriceField';
import { FormQuantityField } from '../../elements/form/FormQuantityField';
import { FormScreen } from '../../elements/form/FormScreen';
import { FormTextField } from '../../elements/form/FormTextField';
import { SuggestionChips } from '../../elements/form/SuggestionChips';
import { BarcodesField } from './BarcodesField';
import { DeleteProductButton } from './DeleteProductButton';
import { PictureField } from './PictureField';
import { convertToItemInput } from './ProductFormValues';
import { SellingUnitsField } from './SellingUnitsField';
import { StockCard } from './StockCard';
import { useProductForm } from './useProductForm';
import { VatRateField } from './VatRateField';

export function ProductFormScreen({ route: { params } }: RootScreenProps<'ProductForm'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  // A retry after a failed save reuses the id, so it cannot create a second item.
  const [itemId] = useState(() => params.itemId ?? createUuid());
  const item = useAppSelector(state => (params.itemId ? selectItem(state, params.itemId) : undefined));
  const categories = useAppSelector(selectItemCategories);
  const { control, handleSubmit, formState } = useProductForm(itemId, item, params);
  const [isDone, setIsDone] = useState(false);

  const submit = useAsyncAction<[]>(
    handleSubmit(async values => {
      await dispatch(saveItem(itemId, convertToItemInput(values)));
      if (!item) {
        await dispatch(countStock({ id: itemId, name: values.name }, readQuantity(values.openingStock)));
      }
      showToast(t('products.saved', { name: values.name }));
      setIsDone(true);
    }),
  );

  return (
    <FormScreen
      title={item ? t('products.editTitle') : t('products.addTitle')}
      subtitle={item?.name}
      actions={item && <DeleteProductButton item={item} onDeleted={() => setIsDone(true)} />}
      submitLabel={t('products.save')}
      submit={submit}
      isDirty={formState.isDirty}
      isDone={isDone}
    >
      {item && <StockCard item={item} />}
      <Card>
        <FormTextField
          control={control}
          name="name"
          label={t('products.name')}
          placeholder={t('products.namePlaceholder')}
          autoFocus={!item && !params.name}
        />
        <FormPriceField
          control={control}
          name="price"
          label={t('products.price')}
          autoFocus={item ? item.needsPrice : Boolean(params.name)}
        />
        <FormTextField control={control} name="unit" label={t('products.unit')} autoCapitalize="none" />
        <SuggestionChips control={control} name="unit" suggestions={t('products.commonUnits').split(', ')} />
        {!item && <FormQuantityField control={control} name="openingStock" label={t('products.openingStock')} />}
        <BarcodesField
          control={control}
          name="barcodes"
          label={t('products.barcodes')}
          hint={t('products.barcodesHint')}
        />
      </Card>
      <SellingUnitsField control={control} />
      <Card>
        <PictureField control={control} />
        <FormTextField
          control={control}
          name="category"
          label={t('products.category')}
          placeholder={t('products.categoryPlaceholder')}
        />
        <SuggestionChips control={control} name="category" suggestions={categories} />
        <VatRateField control={control} />
      </Card>
    </FormScreen>
  );
}
