import type { ReactElement } from 'react';
import { RacketForm } from '../../../components/rackets/RacketForm';

export default function NewRacketScreen(): ReactElement {
  return <RacketForm />;
}
