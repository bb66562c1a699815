import { IconTile } from '@/components/icon-tile';
import { useTheme } from '@/theme';

import { TYPE_APPEARANCE } from '../appearance';

import type { InvoiceType } from '@shipiao/domain';
import type { ReactNode } from 'react';

interface TypeTileProps {
  type: InvoiceType;
  size?: number;
}

export function TypeTile({ type, size }: TypeTileProps): ReactNode {
  const { hues } = useTheme();
  const { icon, hue } = TYPE_APPEARANCE[type];
  return <IconTile icon={icon} colors={hues[hue]} size={size} />;
}
