import type { Drone } from '@remote-drone/rest-contract/client';
import { useState, type ReactElement } from 'react';
import {
  FlatList,
  Platform,
  StyleSheet,
  useWindowDimensions,
  View,
  type RefreshControlProps,
} from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useIsWide } from '@/hooks/useIsWide';
import { useNow } from '@/hooks/useNow';
import { usePageInsets } from '@/hooks/usePageInsets';
import { useTheme } from '@/hooks/useTheme';
import { findByName } from '@/utils/findByName';
import { DroneCard } from './DroneCard';
import { SearchField } from './SearchField';

interface Props {
  drones: Drone[];
  /** False when the list is a saved one, whose statuses may no longer hold. */
  current: boolean;
  refreshControl?: ReactElement<RefreshControlProps>;
}

export function DroneList({ drones, current, refreshControl }: Props): ReactElement {
  const { colors } = useTheme();
  const page = usePageInsets();
  const wide = useIsWide();
  const now = useNow(30_000);
  const [search, setSearch] = useState('');
  const { width } = useWindowDimensions();
  const columns = width >= 1320 ? 3 : width >= 720 ? 2 : 1;

  const onlineCount = drones.filter((drone) => drone.online).length;
  const tools = (
    <View style={[styles.tools, columns > 1 && styles.toolsInRow]}>
      <SearchField value={search} onChange={setSearch} style={columns > 1 && styles.shortSearch} />
      {current && (
        <Text variant="detail" color={colors.textMuted}>
          {`${onlineCount} of ${drones.length} online`}
        </Text>
      )}
    </View>
  );
  const empty =
    drones.length === 0 ? (
      <EmptyState
        icon="drone"
        title="No drones yet."
        message="Connect a drone from the controller app and enable remote operation."
      />
    ) : (
      <EmptyState
        icon="search"
        title="No drone has that name."
        action={{ label: 'Show all drones', onPress: () => setSearch('') }}
      />
    );

  return (
    <FlatList
      // A list cannot change its number of columns once mounted.
      key={columns}
      testID="drone-list"
      data={findByName(drones, search)}
      numColumns={columns}
      keyExtractor={(drone) => drone.id}
      renderItem={({ item }) => (
        <View
          style={[styles.cell, columns > 1 && [styles.gridCell, { width: `${100 / columns}%` }]]}
        >
          <DroneCard drone={item} current={current} nowMs={now} />
        </View>
      )}
      ListHeaderComponent={drones.length > 0 ? tools : null}
      ListEmptyComponent={empty}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      automaticallyAdjustKeyboardInsets
      windowSize={7}
      contentContainerStyle={[styles.content, wide && styles.wideContent, page]}
      columnWrapperStyle={columns > 1 ? styles.row : undefined}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingVertical: space.lg },
  wideContent: { paddingVertical: space.xl },
  tools: { gap: space.md, marginBottom: space.md },
  toolsInRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  shortSearch: { width: 344 },
  row: { marginHorizontal: -space.md / 2 },
  cell: { paddingBottom: space.md },
  gridCell: { paddingHorizontal: space.md / 2 },
});
