import { useNavigation } from '@react-navigation/native';

export function useOpenSourceTab(): () => void {
  const navigation = useNavigation();
  return () => navigation.navigate('Tabs', { screen: 'Source' }, { pop: true });
}
