import type { ReactElement } from 'react';
import { CostForm } from '../../../components/costs/CostForm';

export default function NewCostScreen(): ReactElement {
  return <CostForm />;
}
