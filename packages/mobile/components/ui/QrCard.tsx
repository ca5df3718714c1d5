import type { ReactElement } from 'react';
import QRCode from 'react-native-qrcode-svg';
import { fixedColors } from '../../constants/palettes';
import { Card } from './Card';

interface QrCardProps {
  value: string;
  label: string;
  size?: number;
}

export function QrCard({ value, label, size = 232 }: QrCardProps): ReactElement {
  return (
    <Card
      accessible
      role="img"
      aria-label={label}
      padding="xxl"
      style={{ alignSelf: 'center', backgroundColor: fixedColors.white }}
    >
      <QRCode value={value} size={size} color={fixedColors.ink} />
    </Card>
  );
}
