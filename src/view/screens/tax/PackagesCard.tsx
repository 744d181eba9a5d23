import { useNavigation } from '@react-navigation/native';
import type { TaxServicePackage } from '@tiemloc/domain';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Divider, Text, Touchable } from '../../../design-system';
import { PackageRow } from './PackageRow';

export function PackagesCard({ packages }: { packages: TaxServicePackage[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card>
      <Text variant="subtitle" role="heading">
        {t('tax.packagesTitle')}
      </Text>
      {packages.map((servicePackage, index) => (
        <Fragment key={servicePackage.type}>
          {index > 0 && <Divider />}
          <Touchable onPress={() => navigation.navigate('TaxRequest', servicePackage)}>
            <PackageRow {...servicePackage} hasChevron />
          </Touchable>
        </Fragment>
      ))}
    </Card>
  );
}
