import { ItemEditorScreen } from './ItemEditorScreen';
import { ListEditorScreen } from './ListEditorScreen';
import { ListScreen } from './ListScreen';
import { ListsScreen, useListsSummary } from './ListsScreen';

import type { Feature } from '@/lib/feature';

declare module '@/lib/navigation' {
  interface ScreenParams {
    Lists: undefined;
    List: { listId: string };
    ListEditor: { listId?: string };
    ItemEditor: { itemId: string };
  }
}

export const listsFeature: Feature = {
  screens: { Lists: ListsScreen, List: ListScreen },
  editors: { ListEditor: ListEditorScreen, ItemEditor: ItemEditorScreen },
  tile: {
    labelKey: 'lists.title',
    icon: 'cart-outline',
    accent: 'lists',
    destination: { name: 'Lists', params: undefined },
    useSummary: useListsSummary,
  },
};
