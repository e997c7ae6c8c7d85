import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Heading, layoutStyles } from '../../components';
import { COMMON_STRINGS, PLAN_STRINGS, SPACING } from '../../constants';
import type { UnlistedEntry } from '../../domain';
import { DeletableRow } from './DeletableRow';

interface UnlistedFavoritesProps {
  entries: UnlistedEntry[];
  onDelete: (offeringId: string, itemName: string) => void;
}

export function UnlistedFavorites({
  entries,
  onDelete,
}: UnlistedFavoritesProps): ReactElement {
  return (
    <View testID="unlisted-favorites" style={styles.group}>
      <Heading>{COMMON_STRINGS.noLongerListed}</Heading>
      {entries.map(({ offeringId, retired }) => {
        const itemName = retired?.itemName ?? PLAN_STRINGS.unknownItem;
        const boothName =
          retired?.boothNumber &&
          COMMON_STRINGS.formatBooth(retired.boothNumber);
        return (
          <DeletableRow
            key={offeringId}
            itemName={itemName}
            onDelete={() => onDelete(offeringId, itemName)}
          >
            <View style={layoutStyles.fill}>
              <AppText variant="rowTitle" color="textSecondary">
                {itemName}
              </AppText>
              <AppText variant="caption" color="textSecondary">
                {[boothName, retired?.orgName].filter(Boolean).join(' · ')}
              </AppText>
            </View>
          </DeletableRow>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { paddingLeft: SPACING.gutter, paddingTop: SPACING.lg },
});
