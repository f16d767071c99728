import { useIsFocused, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { confirm, confirmDiscard } from '@/ui/overlay/dialogs';
import { useNavigator } from './routes';

function useQuestionOnLeaving(isAsked: boolean, mayLeave: () => Promise<boolean>): void {
  const navigator = useNavigator();
  usePreventRemove(isAsked, ({ data }) => {
    void mayLeave().then((leaves) => leaves && navigator.dispatch(data.action));
  });
}

/** Asks before leaving a screen whose changes are not saved, by any way back. */
export function useDiscardGuard(hasChanges: boolean): void {
  useQuestionOnLeaving(hasChanges, confirmDiscard);
}

/** Asks before leaving a screen that saves as it goes, while one of its fields holds text that cannot be saved. */
export function useProblemGuard(problem: string | null): void {
  useQuestionOnLeaving(problem !== null, () =>
    confirm({
      title: 'One field is not saved',
      message: `${problem} Everything else is saved.`,
      confirmLabel: 'Leave without it',
      cancelLabel: 'Keep editing',
      destructive: true,
    }),
  );
}

/** Goes back once the screen has nothing left to show, as when its workout is deleted. */
export function useLeaveWhen(isGone: boolean): void {
  const navigator = useNavigator();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isGone && isFocused && navigator.isFocused()) navigator.goBack();
  }, [isGone, isFocused, navigator]);
}
