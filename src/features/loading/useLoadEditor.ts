import { useTranslation } from 'react-i18next';

import { useShowToast } from '../../components/overlays/ToastProvider';
import { listLoadStops } from '../../domain/loading/loadStops';
import { removeLoadItem, saveLoadItem } from '../../domain/mission/loadEdits';
import type { LoadItem, Mission } from '../../domain/mission/mission';
import { useMissionEditor } from '../missionEditor';
import type { LoadContext } from './item/loadItemForm';

interface LoadEditor extends LoadContext {
  readonly mission: Mission;
  readonly isReadOnly: boolean;
  /** Adds or replaces the items, as one undo step. */
  readonly saveItems: (items: readonly LoadItem[]) => void;
  readonly removeItem: (item: Pick<LoadItem, 'id' | 'name'>) => void;
}

export function useLoadEditor(): LoadEditor {
  const { t } = useTranslation(['loading', 'common']);
  const { mission, plan, isReadOnly, editMission } = useMissionEditor();
  const showToast = useShowToast();
  const saveItems: LoadEditor['saveItems'] = (items) => editMission((current) => items.reduce(saveLoadItem, current));

  return {
    mission,
    model: plan.model,
    stops: listLoadStops(mission),
    isReadOnly,
    saveItems,
    removeItem({ id, name }) {
      const removedItems = mission.loadItems.filter((item) => item.id === id);
      editMission((current) => removeLoadItem(current, id));
      showToast({
        message: t('list.removed', { name }),
        action: { label: t('common:undo'), onPress: () => saveItems(removedItems) },
      });
    },
  };
}
