import { venueKinds, type Venue } from '@hanekumi/shared';
import type { ReactElement } from 'react';
import { SelectField, useTexts, type Option } from '../ui';
import { venueTexts } from './venueTexts';

export function venueOption({ id, name, address }: Venue): Option {
  return { value: id, label: address ? `${name} (${address})` : name };
}

/** Posts `venueId`. `venues` are the first choices; typing searches all of them. */
export function VenueField({
  venues,
  optional,
}: {
  venues: Venue[];
  optional?: boolean;
}): ReactElement {
  const t = useTexts(venueTexts);
  return (
    <SelectField
      name="venueId"
      label={t.venue}
      optional={optional}
      options={venues.map(venueOption)}
      search={{ from: '/admin/venues/options', label: t.search }}
    />
  );
}

export function VenueKindField({ hint }: { hint?: string }): ReactElement {
  const t = useTexts(venueTexts);
  const options = venueKinds.map((kind) => ({ value: kind, label: t.kinds[kind] }));
  return <SelectField name="kind" label={t.kind} hint={hint} options={options} />;
}
