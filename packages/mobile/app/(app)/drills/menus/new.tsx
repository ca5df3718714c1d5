import type { ReactElement } from 'react';
import { MenuForm } from '../../../../components/drills/MenuForm';

export default function NewMenuScreen(): ReactElement {
  return <MenuForm />;
}
