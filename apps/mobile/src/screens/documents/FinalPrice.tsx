import type { Entitlement, GeneratedDocument } from '@evenhand/api';
import { useQuery } from '@tanstack/react-query';
import { AppText } from '../../components';
import { useServices } from '../../services/useServices';
import { useEntitlement } from '../billing/useEntitlement';

type FinalPriceProps = Pick<GeneratedDocument, 'templateCode' | 'state'>;

const describePrice = (free?: boolean, entitlement?: Entitlement) => {
  if (free === undefined || !entitlement) return 'Only a draft has a watermark.';
  if (free) return 'The final of this worksheet is free.';
  const { pro, documentCredits } = entitlement;
  if (pro) return 'The final is included in Pro.';
  if (documentCredits === 0) return 'The final needs Pro or 1 document credit.';
  return documentCredits === 1
    ? 'The final uses your 1 document credit.'
    : `The final uses 1 of your ${documentCredits} document credits.`;
};

export const FinalPrice = ({ templateCode, state }: FinalPriceProps) => {
  const { api } = useServices();
  const { data: entitlement } = useEntitlement();
  // Only the server knows whether it holds the court's blank form, or gives a free worksheet.
  const { data: prices } = useQuery({
    queryKey: ['templatePrices', state],
    queryFn: () => api.documents.listPrices(state),
  });

  return (
    <AppText variant="caption" color="faint" align="center" maxFontSizeMultiplier={1.4}>
      {describePrice(prices?.find(({ code }) => code === templateCode)?.free, entitlement)}
    </AppText>
  );
};
