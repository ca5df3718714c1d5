import type { Venue, VenuePin } from '@hanekumi/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../hooks/useApiQuery';
import { openLink } from '../../services/openLink';
import { directionsUrl } from '../../services/venues/directionsUrl';
import { QueryView } from '../data/QueryView';
import { Button, List, ListRow, ResponsiveRow, Row, Sheet, Tag, Text, type Action } from '../ui';
import { venueKindLooks } from './venueKindLooks';

function VenueFacts({ address, phone, url, note }: Venue): ReactElement {
  const { t } = useTranslation('venues');
  const phoneNumber = /0\d{9,10}/.exec(phone.normalize('NFKC').replace(/[-‐ー()]/g, ''))?.[0];
  return (
    <>
      {Boolean(address || phone || url) && (
        <List>
          {address !== '' && (
            <ListRow icon="map-marker-outline" tone="neutral" title={t('address')}>
              <Text selectable>{address}</Text>
            </ListRow>
          )}
          {phone !== '' && (
            <ListRow
              icon="phone-outline"
              tone="neutral"
              title={phone}
              onPress={phoneNumber ? () => openLink(`tel:${phoneNumber}`) : undefined}
            />
          )}
          {url !== null && (
            <ListRow icon="web" tone="neutral" title={t('website')} onPress={() => openLink(url)} />
          )}
        </List>
      )}
      {note !== '' && <Text selectable>{note}</Text>}
    </>
  );
}

function VenueDetails({ venueId }: { venueId: string }): ReactElement {
  const query = useApiQuery('getVenue', { params: { venueId } });
  return (
    <QueryView query={query} compact>
      {(venue) => <VenueFacts {...venue} />}
    </QueryView>
  );
}

interface VenueSheetProps {
  /** Null closes the sheet. */
  venue: VenuePin | null;
  onClose: () => void;
  onPick?: (venue: VenuePin) => void;
  onShowOnMap?: (venue: VenuePin) => void;
}

export function VenueSheet({ venue, onClose, onPick, onShowOnMap }: VenueSheetProps): ReactElement {
  const { t } = useTranslation('venues');
  const getMainAction = (shown: VenuePin): Action =>
    onPick
      ? { label: t('pick'), icon: 'check', onPress: () => onPick(shown) }
      : {
          label: t('directions'),
          icon: 'directions',
          onPress: () => openLink(directionsUrl(shown)),
        };
  return (
    <Sheet open={venue !== null} onClose={onClose} title={venue?.name ?? ''}>
      {venue && (
        <>
          <Row>
            <Tag {...venueKindLooks[venue.kind]} label={t(`kinds.${venue.kind}`)} />
          </Row>
          {/* The buttons come first, because a long note would push them off the screen. */}
          <ResponsiveRow align="stretch">
            <Button {...getMainAction(venue)} compact grow />
            {onShowOnMap && (
              <Button
                label={t('showOnMap')}
                variant="tinted"
                compact
                grow
                onPress={() => onShowOnMap(venue)}
              />
            )}
          </ResponsiveRow>
          <VenueDetails venueId={venue.id} />
        </>
      )}
    </Sheet>
  );
}
