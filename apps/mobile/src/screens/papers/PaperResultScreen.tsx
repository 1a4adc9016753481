import { PlainHeader } from '../../components';
import type { ScreenProps } from '../../navigation/routes';
import { PaperReport } from './PaperReport';

export const PaperResultScreen = ({ route }: ScreenProps<'PaperResult'>) => (
  <PaperReport {...route.params} header={<PlainHeader title="Your papers" />} />
);
