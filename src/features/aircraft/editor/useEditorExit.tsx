import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';

import { DiscardDialog } from '../../../components/forms/DiscardDialog';

interface EditorExit {
  /** Asks before a back button or gesture discards unsaved changes. */
  readonly discardDialog: ReactNode;
  /** Leaves the screen without asking. */
  readonly closeEditor: () => void;
}

export function useEditorExit(hasUnsavedChanges: boolean): EditorExit {
  const navigation = useNavigation();
  const [isClosing, setIsClosing] = useState(false);
  const [preventedAction, setPreventedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedChanges && !isClosing, ({ data }) => setPreventedAction(data.action));
  useEffect(() => {
    if (isClosing) navigation.goBack();
  }, [isClosing, navigation]);

  function discardChanges(action: NavigationAction): void {
    setPreventedAction(null);
    navigation.dispatch(action);
  }

  return {
    closeEditor: () => setIsClosing(true),
    discardDialog: preventedAction && (
      <DiscardDialog onDiscard={() => discardChanges(preventedAction)} onCancel={() => setPreventedAction(null)} />
    ),
  };
}
