import { StackActions, useNavigation } from '@react-navigation/native';

/** Returns a function that closes every stacked screen and shows the Home tab. */
export function useReturnHome(): () => void {
  const navigation = useNavigation();
  return () => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Home' }));
}
