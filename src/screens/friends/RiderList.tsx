import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { FollowButton } from './FollowButton';
import { ModerationMenu } from './ModerationMenu';
import type { Rider } from '../../api/types';
import { IconButton } from '../../components/IconButton';
import { RemoteList } from '../../components/RemoteList';
import { RiderRow } from '../../components/RiderRow';
import type { PagedQuery } from '../../hooks/usePagedQuery';
import { SPACING } from '../../theme';

interface RiderListProps {
  query: PagedQuery<Rider>;
  emptyState: ReactElement;
}

export function RiderList({ query, emptyState }: RiderListProps): ReactElement {
  const { t } = useTranslation();
  const [menuRider, setMenuRider] = useState<Rider | null>(null);

  function openMenu(rider: Rider): void {
    // The keyboard of the search field would cover the sheet.
    Keyboard.dismiss();
    setMenuRider(rider);
  }

  return (
    <>
      <RemoteList
        query={query}
        getKey={(rider) => rider.uid}
        emptyState={emptyState}
        renderItem={(rider) => (
          <RiderRow rider={rider}>
            <View style={styles.actions}>
              <FollowButton rider={rider} />
              <IconButton
                icon="ellipsis-v"
                color="textMuted"
                label={t('friends.riderMenu', { name: rider.displayName })}
                onPress={() => openMenu(rider)}
              />
            </View>
          </RiderRow>
        )}
      />
      {menuRider && <ModerationMenu rider={menuRider} onClose={() => setMenuRider(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.md },
});
