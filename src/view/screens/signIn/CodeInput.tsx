import { signInRules } from '@tiemloc/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, TextInput, View } from 'react-native';
import { createThemedStyles, radius, Row, Text } from '../../../design-system';

interface CodeInputProps {
  code: string;
  hasError: boolean;
  onChange: (code: string) => void;
}

/** One input under six boxes, so that SMS autofill and pasting work. */
export function CodeInput({ code, hasError, onChange }: CodeInputProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View>
      <Row gap="sm" aria-hidden>
        {Array.from({ length: signInRules.codeLength }, (_, index) => (
          <View key={index} style={[styles.box, index === code.length && styles.active, hasError && styles.invalid]}>
            <Text variant="amount" maxFontSizeMultiplier={1.2}>
              {code[index]}
            </Text>
          </View>
        ))}
      </Row>
      <TextInput
        aria-label={t('signIn.code')}
        value={code}
        onChangeText={text => onChange(text.replace(/\D/g, '').slice(0, signInRules.codeLength))}
        autoComplete={Platform.OS === 'android' ? 'sms-otp' : 'one-time-code'}
        autoFocus
        caretHidden
        inputMode="numeric"
        style={styles.input}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: {
    alignItems: 'center',
    backgroundColor: colors.input,
    borderColor: colors.border,
    borderRadius: radius.control,
    borderWidth: 1.5,
    flex: 1,
    height: 60,
    justifyContent: 'center',
  },
  active: { borderColor: colors.link },
  invalid: { borderColor: colors.danger },
  // iOS ignores touches on a view whose opacity is 0.01 or less.
  input: { color: colors.transparent, opacity: 0.02, position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
}));
