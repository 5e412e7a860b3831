import { useNavigation } from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';

import type { RootStackParamList, TabParamList } from './routes';

export function useRootNavigation(): StackNavigationProp<RootStackParamList> {
  return useNavigation<StackNavigationProp<RootStackParamList>>();
}

/** Returns a function that closes every stacked screen and selects a tab. */
export function useOpenTab(): (screen: keyof TabParamList) => void {
  const navigation = useRootNavigation();
  return (screen) => navigation.navigate('Tabs', { screen }, { pop: true });
}
