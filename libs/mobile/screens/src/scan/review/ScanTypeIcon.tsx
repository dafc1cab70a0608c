import { getTemplate, type ScanTypeId } from '@holdall/domain';
import type { ReactElement } from 'react';
import { CardIcon } from '../../common/CardIcon';

export function ScanTypeIcon({
  typeId,
  size,
}: {
  typeId: ScanTypeId;
  size?: number;
}): ReactElement {
  const { categoryId, icon } = getTemplate(typeId);
  return <CardIcon categoryId={categoryId} iconName={icon} size={size} />;
}
