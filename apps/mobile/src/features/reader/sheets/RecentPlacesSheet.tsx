import { shortCitation } from '@avregs/edition/citations';
import { View } from 'react-native';

import { RECENT_PLACE_COUNT, type RecentPlace } from '../../../db/recentPlaceRepository';
import type { ReaderParams } from '../../../navigation/routes';
import { AppSheet } from '../../../ui/AppSheet';
import { AppText } from '../../../ui/AppText';
import { useRecentPlaces } from '../recent/recentPlaces';
import { SheetRow } from './SheetRow';

interface Props {
  here: Pick<RecentPlace, 'id' | 'path'>;
  onPick(place: ReaderParams): void;
  onClose(): void;
}

export function RecentPlacesSheet({ here, onPick, onClose }: Props) {
  const places = useRecentPlaces()
    ?.filter(({ id, path }) => id !== here.id || path !== here.path)
    .slice(0, RECENT_PLACE_COUNT);
  if (!places) return null;

  return (
    <AppSheet title="Recent places" onClose={onClose}>
      {places.length === 0 && (
        <AppText tone="muted">
          Open another rule or AIM paragraph, and this one will be here to come back to.
        </AppText>
      )}
      <View>
        {places.map((place) => {
          const { id, path, offset, heading, openingWords } = place;
          const citation = shortCitation(place, path);
          return (
            <SheetRow
              key={id + path}
              label={`${citation}, ${heading}`}
              onPress={() =>
                onPick({ id, ...(path && { path }), ...(offset !== null && { offset }) })
              }
            >
              <AppText kind="small" tone="muted" numberOfLines={1}>
                <AppText kind="strong" tone="accent">
                  {citation}
                </AppText>
                {!!openingWords && `  ${heading}`}
              </AppText>
              <AppText numberOfLines={1}>{openingWords || heading}</AppText>
            </SheetRow>
          );
        })}
      </View>
    </AppSheet>
  );
}
