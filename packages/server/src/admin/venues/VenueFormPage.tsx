import type { Venue } from '@hanekumi/shared';
import type { ReactElement } from 'react';
import type { FormState } from '../readForm';
import { commonTexts } from '../texts';
import {
  ActionButton,
  Button,
  Card,
  Columns,
  Form,
  Page,
  Row,
  TextArea,
  TextField,
  useTexts,
} from '../ui';
import { VenueKindField } from './VenueField';
import { venueTexts } from './venueTexts';

export function VenueFormPage({ venue, form }: { venue?: Venue; form?: FormState }): ReactElement {
  const t = useTexts(venueTexts);
  const common = useTexts(commonTexts);
  const path = `/admin/venues/${venue?.id ?? 'new'}`;
  const values = venue && { ...venue, position: `${venue.lat}, ${venue.lng}` };
  const remove = venue && (
    <ActionButton action={`${path}/delete`} variant="danger" confirm={t.confirmDelete}>
      {common.delete}
    </ActionButton>
  );
  return (
    <Page
      title={venue?.name ?? t.add}
      back={{ href: '/admin/venues', label: t.title }}
      actions={remove}
    >
      <Card>
        <Form action={path} state={form ?? { values }}>
          <TextField name="name" label={t.name} />
          <VenueKindField />
          <TextField name="position" label={t.position} hint={t.positionHint} />
          <TextField name="address" label={t.address} optional />
          <Columns>
            <TextField name="phone" type="tel" label={t.phone} optional />
            <TextField name="url" type="url" label={t.url} optional />
          </Columns>
          <TextArea name="note" label={t.note} hint={t.noteHint} optional />
          <Row>
            <Button>{common.save}</Button>
          </Row>
        </Form>
      </Card>
    </Page>
  );
}
