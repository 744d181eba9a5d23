import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, illustrations, Logo, StateMessage } from '../../../design-system';
import { useAppDispatch } from '../../../shared/redux/hooks';
import { restoreSession } from '../../../shared/redux/session/restoreSession';
import { Screen } from '../../elements/Screen';

export function StartupScreen({ status }: { status: 'loading' | 'unreadable' | 'unsupportedFormat' }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <Screen>
      {status === 'loading' ? (
        <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.center}>
          <Logo size={96} />
        </View>
      ) : (
        <StateMessage
          illustration={illustrations.toolbox}
          title={t('startup.failedTitle')}
          message={t(`startup.${status}`)}
        >
          <Button label={t('common.retry')} onPress={() => void dispatch(restoreSession())} />
        </StateMessage>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ center: { alignItems: 'center', flex: 1, justifyContent: 'center' } });
