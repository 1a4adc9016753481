import { CATEGORIES, CATEGORY_LABELS } from '@evenhand/api';
import { AppText, Badge, Column, Row } from '../../components';
import { CATEGORY_ICONS } from '../../constants/risk';

export const WhatWeCheck = ({ title }: { title: string }) => (
  <Column gap="sm">
    <AppText color="soft">{title}</AppText>
    <Row gap="sm" wrap>
      {CATEGORIES.filter((category) => category !== 'other').map((category) => (
        <Badge
          key={category}
          tone="brand"
          icon={CATEGORY_ICONS[category]}
          label={CATEGORY_LABELS[category]}
        />
      ))}
    </Row>
  </Column>
);
