import { router } from 'expo-router';
import { useNavigation } from 'expo-router/react-navigation';

export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/**
 * Returns a function that shows the Calculator: the one that is already in the stack, so that it
 * keeps its position, or else a new one.
 */
export function useShowCalculator(): () => void {
  const navigation = useNavigation();
  return () => {
    const currentRoute = navigation.getState()?.routes.at(-1);
    if (currentRoute?.name === 'index') router.push('/calculator');
    else if (currentRoute?.name !== 'calculator') router.dismissTo('/calculator');
  };
}
