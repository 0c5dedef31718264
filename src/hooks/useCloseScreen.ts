import {
  StackActions,
  useNavigation,
  useRoute,
} from '@react-navigation/native';

/**
 * Returns the function that removes the calling screen from the stack. Use it
 * after an `await`: `goBack` removes the top screen, which by then can be the
 * Raid screen, and so stops its alarm.
 */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();
  const route = useRoute();

  return () => {
    const stack = navigation.getState();
    if (stack?.routes.some(({ key }) => key === route.key)) {
      navigation.dispatch({
        ...StackActions.pop(),
        source: route.key,
        target: stack.key,
      });
    }
  };
}
