import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';

import { IconButton } from '@/ui/IconButton';
import { Pill } from '@/ui/Pill';

export function SelectButton({ onPress }: { onPress(): void }): ReactElement {
  return (
    <Pill>
      <IconButton glyph={ListChecks} label="Select" onPress={onPress} />
    </Pill>
  );
}
