import { CommonActions, useNavigation } from '@react-navigation/native';

const STEPS = ['BookTime', 'BookOptions', 'BookSummary', 'Payment'];

/** Replaces the booking steps on the stack with the first, which Book again had skipped. */
export function useReturnToTimeStep(venueId: string) {
  const navigation = useNavigation();
  return () =>
    navigation.dispatch((state) => {
      const before = state.routes.filter(({ name }) => !STEPS.includes(name)) as { name: string }[];
      return CommonActions.reset({
        index: before.length,
        routes: [...before, { name: 'BookTime', params: { venueId } }],
      });
    });
}
