import { difference, union, xor } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  BarHeader,
  Button,
  CardGap,
  KeepAwake,
  ListRow,
  playSelectionHaptic,
  Screen,
  useIsLargeText,
  useSearch,
  VirtualList,
} from '../../../components';
import type { CommissioningActions } from '../../../control';
import { SelectionBar } from '../../devices/SelectionBar';
import { CandidateCard } from './CandidateCard';
import { EmptyScan } from './EmptyScan';
import { ScanIndicator } from './ScanIndicator';
import type { Candidate, CandidateSelection } from './useCandidates';

interface ScanStepProps {
  title: string;
  /** Shown until a device is found. */
  scanMessage: string;
  /** Shown above the devices. */
  hint: string;
  submitLabel: string;
  isMultiple: boolean;
  selection: CandidateSelection;
  onBlink: CommissioningActions['blink'];
  onSubmit: () => void;
}

export function ScanStep({
  title,
  scanMessage,
  hint,
  submitLabel,
  isMultiple,
  selection: { candidates, selected, setSelected },
  onBlink,
  onSubmit,
}: ScanStepProps): ReactElement {
  const { t } = useTranslation('commissioning');
  const isLargeText = useIsLargeText();
  const { matches, isSearching, searchField, noMatchesMessage } = useSearch(
    candidates,
    t('scan.search'),
  );
  const header = <BarHeader title={title} />;

  function toggleCandidate(candidate: Candidate): void {
    playSelectionHaptic();
    setSelected(isMultiple ? xor(selected, [candidate]) : [candidate]);
  }

  if (candidates.length === 0) {
    return (
      <Screen header={header}>
        <KeepAwake />
        <EmptyScan message={scanMessage} />
      </Screen>
    );
  }
  return (
    <Screen
      isScrollable={false}
      header={header}
      footer={<Button label={submitLabel} isDisabled={selected.length === 0} onPress={onSubmit} />}
    >
      <KeepAwake />
      <VirtualList
        data={matches}
        keyExtractor={({ uuid }) => uuid}
        renderItem={({ item }) => (
          <CandidateCard
            candidate={item}
            isMultiple={isMultiple}
            selectionIndex={selected.indexOf(item)}
            onPress={() => toggleCandidate(item)}
            onBlink={onBlink}
          />
        )}
        ItemSeparatorComponent={CardGap}
        ListHeaderComponent={
          <View className={`gap-1 ${isMultiple ? '' : 'pb-3'}`}>
            {!isSearching && (
              <View className="pb-1">
                <ListRow
                  leading={!isLargeText && <ScanIndicator size={60} />}
                  title={t('scan.found', { count: candidates.length })}
                  subtitle={hint}
                />
              </View>
            )}
            {searchField}
            {isMultiple && (
              <SelectionBar
                selectedCount={selected.length}
                selectableCount={matches.length}
                areAllSelected={difference(matches, selected).length === 0}
                onChange={(areAllSelected) =>
                  setSelected(
                    areAllSelected ? union(selected, matches) : difference(selected, matches),
                  )
                }
              />
            )}
          </View>
        }
        ListEmptyComponent={noMatchesMessage}
      />
    </Screen>
  );
}
