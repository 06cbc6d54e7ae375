import { ActionList, type Action } from './ActionList';
import { present } from './overlays';
import { Sheet } from './Sheet';

/** The menu of something that was held, which has no button to hang from. */
export async function showActionSheet(title: string, actions: readonly Action[]): Promise<void> {
  const action = await present<Action>((overlay) => (
    <Sheet overlay={overlay} title={title}>
      <ActionList actions={actions} onChoose={overlay.close} />
    </Sheet>
  ));
  action?.onPress();
}
