import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { PageChannel, PageEvent } from '@/core/pageMessages';
import { formatCount } from '@/features/shared/format';
import { usePageEvent } from '@/features/shared/page/usePage';
import { useBackButton } from '@/features/shared/useBackButton';
import { useServices } from '@/services';
import { IconButton } from '@/ui/IconButton';
import { Pill } from '@/ui/Pill';
import { SearchField } from '@/ui/SearchField';
import { Text } from '@/ui/Text';
import { CloseButton, TitleBar } from '@/ui/TitleBar';

interface Props {
  page: PageChannel;
  onClose(): void;
}

/** Takes the title bar's place, where the keyboard cannot cover it. */
export function FindBar({ page, onClose }: Props): ReactElement {
  const { diagnostics } = useServices();
  const [query, setQuery] = useState('');
  const [found, setFound] = useState<PageEvent<'found'>>();
  const hasQuery = query !== '';
  const hasMatches = hasQuery && Boolean(found?.count);

  useBackButton(true, onClose);
  usePageEvent(page, 'found', setFound);
  useEffect(() => {
    diagnostics.track('find_open', {});
    return () => page.send({ type: 'find', query: '' });
  }, [diagnostics, page]);

  function find(typed: string): void {
    setQuery(typed);
    page.send({ type: 'find', query: typed });
  }

  const stepBy = (step: 1 | -1) => () => page.send({ type: 'findStep', step });

  return (
    <TitleBar>
      <CloseButton onPress={onClose} />
      <SearchField
        label="Find"
        value={query}
        onChangeText={find}
        onSubmitEditing={stepBy(1)}
        trailing={
          <View aria-live="polite" collapsable={false}>
            {hasQuery && found && (
              <Text role="status" variant="detail" tone="faint" maxFontSizeMultiplier={1}>
                {formatCount(found.current)}/{formatCount(found.count)}
              </Text>
            )}
          </View>
        }
      />
      <Pill>
        <IconButton
          glyph={ChevronUp}
          label="Previous match"
          disabled={!hasMatches}
          onPress={stepBy(-1)}
        />
        <IconButton
          glyph={ChevronDown}
          label="Next match"
          disabled={!hasMatches}
          onPress={stepBy(1)}
        />
      </Pill>
    </TitleBar>
  );
}
