import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { askToConfirm } from '../stores/dialogStore';

/** Asks before a screen with unsaved input closes. Call the returned function once it is saved. */
export const useDiscardGuard = (hasUnsavedInput: boolean) => {
  const navigation = useNavigation();
  const mayLeave = useRef(false);

  usePreventRemove(hasUnsavedInput, ({ data }) => {
    if (mayLeave.current) return navigation.dispatch(data.action);
    void askToConfirm({
      title: 'Discard changes?',
      message: 'What you entered here has not been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      destructive: true,
    }).then((discard) => {
      if (discard) navigation.dispatch(data.action);
    });
  });

  return () => {
    mayLeave.current = true;
  };
};
