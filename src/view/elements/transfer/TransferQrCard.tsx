import { formatVnd } from '@tiemloc/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Column, createThemedStyles, paperColors, radius, spacing, Text } from '../../../design-system';
import type { Shop } from '../../../shared/api/generated';
import { buildVietQrPayload, formatTransferNote } from '../../../shared/bankTransfer/buildVietQrPayload';
import { formatBankAccount } from '../../../shared/bankTransfer/formatBankAccount';
import { QrCode } from '../QrCode';

const QR_SIZE = 200;

interface TransferQrCardProps {
  bankAccount: NonNullable<Shop['bankAccount']>;
  amountVnd: number;
  /** Becomes the transfer's description in the customer's banking app. */
  note: string;
}

/** A VietQR code, with the account in words for a customer who types the transfer. */
export function TransferQrCard({ bankAccount, amountVnd, note }: TransferQrCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Column align="center" gap="sm">
      <View
        accessible
        role="img"
        aria-label={t('bankAccount.qrLabel', { amount: formatVnd(amountVnd) })}
        style={styles.quietZone}
      >
        <QrCode value={buildVietQrPayload({ ...bankAccount, amountVnd, note })} size={QR_SIZE} />
      </View>
      <Column>
        <Text variant="subtitle" align="center" selectable>
          {formatBankAccount(bankAccount)}
        </Text>
        <Text color="textSecondary" align="center">
          {bankAccount.holderName}
        </Text>
        <Text color="textSecondary" align="center">
          {t('bankAccount.transferNote', { note: formatTransferNote(note) })}
        </Text>
      </Column>
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  quietZone: {
    backgroundColor: paperColors.paper,
    borderColor: colors.border,
    borderRadius: radius.card,
    borderWidth: 1,
    padding: spacing.lg + spacing.xs,
  },
}));
