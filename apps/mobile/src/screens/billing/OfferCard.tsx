import type { Offer } from '@evenhand/api';
import { AppText, Badge, OptionCard, Row } from '../../components';
import { describePrice } from './offerText';

const ICONS = {
  pro_monthly: 'calendar-outline',
  pro_annual: 'ribbon-outline',
  document: 'document-text-outline',
} as const;

type OfferCardProps = {
  offer: Offer;
  percentSaved: number;
  selected: boolean;
  disabled: boolean;
  onPress: () => void;
};

export const OfferCard = ({ offer, percentSaved, ...card }: OfferCardProps) => (
  <OptionCard title={offer.name} icon={ICONS[offer.productId]} tone="violet" {...card}>
    <Row gap="sm" wrap>
      <AppText variant="cardTitle" color={card.disabled ? 'faint' : 'ink'}>
        {describePrice(offer)}
      </AppText>
      {percentSaved > 0 && <Badge label={`Save ${percentSaved}%`} tone="green" />}
    </Row>
    {!offer.period && (
      <AppText variant="caption" color="soft">
        One final document, with free corrections. Scans need Pro, not a document credit.
      </AppText>
    )}
  </OptionCard>
);
